import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {letBack} from '../../../services/events';
import FoldedList from '../FoldedList';
import RowWithAction from '../RowWithAction';
import {useEventAction} from '../useEventAction';
import {nameOfParty} from '../wording';

export default function RemovedCard({event}) {
  const pardon = useEventAction(event, letBack, () =>
    showToast('They can register again'),
  );
  if (event.status !== 'scheduled' || !event.removed?.length) return null;
  return (
    <Card title="Removed">
      <Text variant="small" tone="quiet">
        Only you see this list.
      </Text>
      <FoldedList
        items={event.removed}
        plural="removed"
        renderItem={party => (
          <RowWithAction
            leading={<Avatar person={party.user} />}
            title={nameOfParty(party)}>
            <Chip
              needsServer
              text="Let back"
              label={`Let back ${nameOfParty(party)}`}
              disabled={pardon.isPending}
              onPress={() => pardon.run(party.id)}
            />
          </RowWithAction>
        )}
      />
    </Card>
  );
}
