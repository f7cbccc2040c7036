import {useNavigation} from '@react-navigation/native';
import {MAX_PLAYERS, splitNames} from '@tablemoot/rules/lineup';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import Row from '../../../components/Row';
import TextField from '../../../components/TextField';
import {namesAdded, namesOf} from '../../../store/toolbox/roster';

export default function NameEntry({players}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const room = MAX_PLAYERS - namesOf(players).length;
  const names = splitNames(typed);

  // Names that do not fit stay in the field.
  function add() {
    if (names.length === 0) return;
    dispatch(namesAdded(names.slice(0, room)));
    setTyped(names.slice(room).join(', '));
  }

  // Going back adds a name that was typed, rather than losing it.
  useEffect(() => navigation.addListener('beforeRemove', add));

  return (
    <Field
      label="Add names"
      error={
        room === 0 &&
        names.length > 0 &&
        `The roster holds ${MAX_PLAYERS} players. Remove someone first.`
      }>
      <Row>
        <TextField
          fill
          aria-label="Add names"
          placeholder="Ada, Bo, Cleo"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={add}
        />
        <Button
          title="Add"
          disabled={names.length === 0 || room === 0}
          onPress={add}
          style={styles.add}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  add: {minWidth: 72},
});
