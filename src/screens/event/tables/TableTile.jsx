import {useNavigation} from '@react-navigation/native';
import {seatsOf} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import GameCover from '../../../components/GameCover';
import {DieIcon} from '../../../components/Glyphs';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import {updateMySeat} from '../../../services/events';
import {colors, radii, tones} from '../../../theme';
import {useEventAction} from '../useEventAction';
import {nameOfParty, nameOfTable, namesOfPlayers} from '../wording';
import {canJoinTable, partiesAt} from './occupancy';

const withGuests = party =>
  party.guests > 0
    ? `${nameOfParty(party)} +${party.guests}`
    : nameOfParty(party);

export default function TableTile({event, table, onEdit}) {
  const navigation = useNavigation();
  const move = useEventAction(event, updateMySeat);
  const parties = partiesAt(event, table.id);
  const players = namesOfPlayers(parties);
  const name = `table ${table.index + 1}`;
  const isMine = event.myRegistration?.tableId === table.id;
  const canMove =
    event.status === 'scheduled' &&
    (isMine || canJoinTable(event, table, event.myRegistration));

  return (
    <Column gap="sm" style={styles.tile}>
      <ListRow
        bare
        leading={table.game && <GameCover game={table.game} />}
        title={nameOfTable(table)}
        subtitle={parties.map(withGuests).join(', ') || 'Empty'}
        trailing={
          <Tag
            text={`${seatsOf(...parties)} / ${table.seatLimit}`}
            tone={isMine ? tones.highlight : tones.neutral}
          />
        }
      />
      {(canMove || onEdit) && (
        <Row wrap style={styles.actions}>
          {onEdit && (
            <IconButton
              needsServer
              icon={PencilIcon}
              label={`Edit ${name}`}
              onPress={onEdit}
            />
          )}
          {(isMine || onEdit) && players.length > 1 && (
            <IconButton
              icon={DieIcon}
              label={`Who goes first at ${name}?`}
              onPress={() => navigation.navigate('FirstPlayer', {players})}
            />
          )}
          {canMove && (
            <Chip
              needsServer
              text={isMine ? 'Get up' : 'Sit here'}
              label={isMine ? `Get up from ${name}` : `Sit here, at ${name}`}
              disabled={move.isPending}
              onPress={() => move.run({tableId: isMine ? null : table.id})}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {padding: 10, borderRadius: radii.md, backgroundColor: colors.page},
  actions: {justifyContent: 'flex-end'},
});
