import {StyleSheet} from 'react-native';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import ScrollBody from '../../../components/ScrollBody';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import {spacing} from '../../../theme';
import PlayerToken from '../PlayerToken';
import {nameOf} from '../wording';

function AgeRow({player, ages, showsErrors}) {
  const text = ages.textOf(player);
  const isWrong = showsErrors && Boolean(text) && !ages.rangeOf(player);
  return (
    <Column gap="xs">
      <ListRow
        bare
        leading={<PlayerToken player={player} />}
        title={nameOf(player)}
        trailing={
          <TextField
            aria-label={`Age or birthday of ${nameOf(player)}`}
            placeholder="Age"
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            onChange={typed => ages.type(player, typed)}
            style={styles.input}
          />
        }
      />
      {isWrong && (
        <Text role="alert" variant="small" tone="error" align="right">
          Give an age, or a birthday like 2015-03-14.
        </Text>
      )}
    </Column>
  );
}

export default function AgeForm({players, ages, showsErrors}) {
  return (
    <ScrollBody contentStyle={styles.body}>
      <Text variant="small" tone="quiet">
        Type an age, or a birthday as year, month, day. Skip anyone who is
        clearly out of the running.
      </Text>
      <Column gap="sm">
        {players.map(player => (
          <AgeRow key={player.id} {...{player, ages, showsErrors}} />
        ))}
      </Column>
      <SwitchRow
        title="Remember ages"
        subtitle="They stay on this phone."
        value={ages.remembers}
        onChange={ages.setRemembers}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.sm},
  input: {width: 128, textAlign: 'center', fontWeight: '600'},
});
