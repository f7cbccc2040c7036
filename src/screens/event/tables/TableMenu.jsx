import {useNavigation} from '@react-navigation/native';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ActionSheet from '../../../components/ActionSheet';
import {DieIcon} from '../../../components/Glyphs';
import {updateMySeat} from '../../../services/events';
import {useEventAction} from '../useEventAction';
import {nameOfTable, namesOfPlayers} from '../wording';
import {partiesAt} from './occupancy';

export default function TableMenu({event, sheets}) {
  const navigation = useNavigation();
  const move = useEventAction(event, updateMySeat);
  const {subject: table, ...sheet} = sheets.propsOf('tableMenu');
  if (!table) return null;

  const players = namesOfPlayers(partiesAt(event, table.id));
  const isScheduled = event.status === 'scheduled';
  const isMine = event.myRegistration?.tableId === table.id;
  return (
    <ActionSheet
      {...sheet}
      title={nameOfTable(table)}
      actions={[
        players.length > 1 && {
          icon: DieIcon,
          title: 'Who goes first?',
          onPress: () => navigation.navigate('FirstPlayer', {players}),
        },
        table.game && {
          icon: InformationCircleIcon,
          title: 'About this game',
          onPress: () => navigation.navigate('Game', {id: table.game.id}),
        },
        isScheduled &&
          isMine && {
            icon: ArrowRightStartOnRectangleIcon,
            title: 'Get up from this table',
            needsServer: true,
            onPress: () => move.run({tableId: null}),
          },
        isScheduled &&
          event.isHost && {
            icon: PencilIcon,
            title: 'Edit table',
            needsServer: true,
            onPress: () => sheets.open('table', table),
          },
      ]}
    />
  );
}
