import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import PlanMenu from './PlanMenu';
import PlanStatus from './PlanStatus';
import {isOpen} from './standing';
import {useDateName} from './useDateName';

function describeStage(plan, nameDate) {
  const chosen = plan.dates.find(date => date.id === plan.finalDateOptionId);
  if (chosen)
    return `It's on for ${nameDate(chosen.localStart)}. Voting holds no seat, so players register on the event.`;
  if (!isOpen(plan)) return 'This plan ended without an event.';
  return plan.isCreator
    ? 'Once the group has voted, finalize the plan to create the event.'
    : `Vote below. ${plan.creator.displayName} makes the final choice.`;
}

export default function PlanSummary({plan}) {
  return (
    <Card title={plan.title} aside={plan.canCancel && <PlanMenu plan={plan} />}>
      <Row wrap>
        <PlanStatus plan={plan} />
        <Tag icon={UserGroupIcon} text={plan.group.name} />
        {plan.host && (
          <Tag
            icon={HomeIcon}
            text={plan.isHost ? 'You host' : `${plan.host.displayName} hosts`}
          />
        )}
      </Row>
      <Text variant="small" tone="quiet">
        {describeStage(plan, useDateName())}
      </Text>
    </Card>
  );
}
