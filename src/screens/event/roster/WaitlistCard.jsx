import Card from '../../../components/Card';
import Text from '../../../components/Text';
import FoldedList from '../FoldedList';
import {usePhase} from '../usePhase';
import PartyRow from './PartyRow';

export default function WaitlistCard({event, sheets}) {
  const {isScheduled, isOpen} = usePhase(event);
  if (!isScheduled || event.waitlist.length === 0) return null;
  return (
    <Card title="Waitlist">
      <Text variant="small" tone="quiet">
        {isOpen
          ? 'A freed seat goes to the first in line whose party fits.'
          : 'The waitlist stopped moving when the event started.'}
      </Text>
      <FoldedList
        items={event.waitlist}
        plural="waiting"
        renderItem={party => <PartyRow {...{event, party, sheets}} />}
      />
    </Card>
  );
}
