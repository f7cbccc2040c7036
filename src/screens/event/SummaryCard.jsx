import {useNavigation} from '@react-navigation/native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Avatar from '../../components/Avatar';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {useServerAction} from '../../hooks/useServerAction';
import {fetchCalendarFile} from '../../services/events';
import EventFacts from './EventFacts';
import {usePhase} from './usePhase';

export default function SummaryCard({event, invite, sheets}) {
  const navigation = useNavigation();
  const {share} = useServices();
  const {host, group} = event;
  const {isOpen} = usePhase(event);
  const isHostAlone =
    event.isHost &&
    event.attendees.every(party => party.user?.id === event.hostId);
  const addToCalendar = useServerAction(async () =>
    share.file({
      name: 'game-night.ics',
      type: 'text/calendar',
      content: await fetchCalendarFile(event.id, invite),
    }),
  );

  return (
    <Card>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
      {event.status === 'cancelled' && (
        <Banner
          tone="error"
          icon={NoSymbolIcon}
          text={['This event was cancelled.', event.cancelReason]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      <EventFacts event={event} />
      <Column>
        {host && (
          <ListRow
            bare
            leading={<Avatar person={host} size={32} />}
            title={`Hosted by ${event.isHost ? 'you' : host.displayName}`}
            onPress={() => navigation.navigate('Player', {id: host.id})}
          />
        )}
        {group && (
          <ListRow
            bare
            leading={<IconDisc icon={UserGroupIcon} size={32} />}
            title={group.name}
            onPress={() => navigation.navigate('Group', {id: group.id})}
          />
        )}
      </Column>
      {isOpen && isHostAlone && (
        <Button
          icon={ShareIcon}
          title="Invite players"
          onPress={() => sheets.open('share')}
        />
      )}
      {event.status === 'scheduled' && (
        <Button
          needsServer
          variant="secondary"
          icon={CalendarIcon}
          title="Add to calendar"
          busy={addToCalendar.isPending}
          onPress={addToCalendar.run}
        />
      )}
    </Card>
  );
}
