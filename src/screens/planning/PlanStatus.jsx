import Tag from '../../components/Tag';
import {tones} from '../../theme';

const TAGS = {
  open: {text: 'Voting', tone: tones.warning},
  finalized: {text: 'Finalized', tone: tones.success},
  cancelled: {text: 'Cancelled', tone: tones.error},
};

export default function PlanStatus({plan}) {
  return <Tag {...TAGS[plan.status]} />;
}
