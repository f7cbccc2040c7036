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

function PlayerForm({player, players, onSave, onReorder, onRemove}) {
  const [name, setName] = useState(player.name);
  const [color, setColor] = useState(player.color);
  const seat = players.findIndex(({id}) => id === player.id) + 1;
  const save = () => onSave({id: player.id, name: tidyName(name), color});

  return (
    <>
      <TextField
        label="Name"
        placeholder={nameOf({color})}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChange={setName}
        onSubmitEditing={save}
      />
      <Field label="Colour" hint="Taking someone's colour gives them yours.">
        <Row wrap gap="xs" role="radiogroup" aria-label="Colour">
          {playerColors.map((paint, index) => (
            <Touchable
              key={paint.name}
              role="radio"
              label={`${paint.name} ${index + 1}`}
              aria-checked={index === color}
              onPress={() => setColor(index)}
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
        <Button fill title="Save" onPress={save} />
      </Row>
    </>
  );
}

export default function PlayerSheet({visible, onClose, ...form}) {
  return (
    <Sheet surface="navy" title="Edit player" {...{visible, onClose}}>
      <PlayerForm {...form} />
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
