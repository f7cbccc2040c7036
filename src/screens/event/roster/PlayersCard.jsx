import {useNavigation} from '@react-navigation/native';
import {seatsOf} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import {DieIcon} from '../../../components/Glyphs';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import FoldedList from '../FoldedList';
import {usePhase} from '../usePhase';
import {namesOfPlayers} from '../wording';
import HostShortcut from './HostShortcut';
import PartyRow from './PartyRow';

function HostSummary({attendees, isLastDay}) {
  const marked = mark => attendees.filter(party => party[mark]);
  const lacking = marked('lacksAddress').length;
  return (
    <>
      {isLastDay && (
        <Text variant="small" tone="quiet">
          {`${seatsOf(...marked('confirmed'))} confirmed · ${seatsOf(...marked('checkedIn'))} checked in`}
        </Text>
      )}
      {lacking > 0 && (
        <Banner
          tone="warning"
          icon={HomeIcon}
          text={`${countOf(lacking, 'player still needs', 'players still need')} the address.`}
        />
      )}
    </>
  );
}

export default function PlayersCard({event, sheets}) {
  const navigation = useNavigation();
  const {isScheduled, isOpen, isLastDay} = usePhase(event);
  const {attendees, myRegistration: mine} = event;
  const isManaging = event.isHost && isScheduled;
  const isTakingPart = event.isHost || mine?.status === 'going';

  return (
    <Card
      title={isScheduled ? 'Going' : 'Players'}
      aside={<Tag text={`${event.goingCount} / ${event.playerLimit}`} />}>
      {isManaging && <HostSummary {...{attendees, isLastDay}} />}
      {attendees.length === 0 ? (
        <Text variant="small" tone="quiet">
          {isManaging
            ? 'Nobody yet. Share the event to fill it.'
            : 'Nobody has taken a seat.'}
        </Text>
      ) : (
        <FoldedList
          items={attendees}
          plural="players"
          renderItem={party => (
            <PartyRow {...{event, party, sheets}}>
              {isManaging && (party.lacksAddress || isLastDay) && (
                <HostShortcut {...{event, party}} />
              )}
            </PartyRow>
          )}
        />
      )}
      {isOpen && mine && event.maxGuests + mine.guests > 0 && (
        <Button
          needsServer
          variant="secondary"
          title={mine.guests > 0 ? 'Change guests' : 'Bring a guest'}
          onPress={() => sheets.open('guests')}
        />
      )}
      {isScheduled && isTakingPart && event.goingCount > 1 && (
        <Button
          variant="secondary"
          icon={DieIcon}
          title="Who goes first?"
          onPress={() =>
            navigation.navigate('FirstPlayer', {
              players: namesOfPlayers(attendees),
            })
          }
        />
      )}
    </Card>
  );
}
