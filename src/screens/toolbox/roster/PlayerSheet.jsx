import {MAX_NAME_LENGTH, tidyName} from '@tablemoot/rules/lineup';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import Touchable from '../../../components/Touchable';
import {canLeave} from '../../../store/toolbox/roster';
import {colors, radii} from '../../../theme';
import {playerColors} from '../../../themeToolbox';
import PlayerToken from '../PlayerToken';
import {MoveButtons} from '../SortablePlayers';
import {nameOf} from '../wording';

function PlayerForm({player, players, onEdit, onReorder, onRemove, onClose}) {
  const [name, setName] = useState(player.name);
  const {color} = player;
  const seat = players.findIndex(({id}) => id === player.id) + 1;

  function rename(typed) {
    setName(typed);
    onEdit({...player, name: tidyName(typed)});
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder={nameOf({color})}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChange={rename}
      />
      <Field label="Colour" hint="Taking someone's colour gives them yours.">
        <Row wrap gap="xs" role="radiogroup" aria-label="Colour">
          {playerColors.map((paint, index) => (
            <Touchable
              key={paint.name}
              role="radio"
              label={`${paint.name} ${index + 1}`}
              aria-checked={index === color}
              onPress={() => onEdit({...player, color: index})}
              style={[styles.swatch, index === color && styles.chosen]}>
              <PlayerToken player={{color: index}} size={34} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <ListRow
        bare
        title={`Seat ${seat} of ${players.length}`}
        trailing={<MoveButtons {...{players, player, onReorder}} />}
      />
      <Row>
        <Button
          fill
          variant="secondary"
          title="Remove"
          disabled={!canLeave(players, player)}
          onPress={() => onRemove(player)}
        />
        <Button fill title="Done" onPress={onClose} />
      </Row>
    </>
  );
}

export default function PlayerSheet({visible, onClose, ...form}) {
  return (
    <Sheet surface="navy" title="Edit player" {...{visible, onClose}}>
      <PlayerForm onClose={onClose} {...form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.clear,
    borderRadius: radii.pill,
  },
  chosen: {borderColor: colors.white},
});
