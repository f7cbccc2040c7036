import Card from '../../components/Card';
import Text from '../../components/Text';
import {addDate} from '../../services/planning';
import AddDate from './AddDate';
import DateOption from './DateOption';
import RankedList from './RankedList';
import {canEdit} from './standing';
import {usePlanAction} from './usePlanAction';

export default function DatesCard({plan}) {
  const add = usePlanAction(plan, addDate);
  const hasDates = plan.dates.length > 0;
  return (
    <Card title="Dates">
      <Text variant="small" tone="quiet">
        {hasDates
          ? 'A yes scores 2 points and a maybe scores 1. The earlier date wins a tie.'
          : 'No dates have been offered.'}
      </Text>
      {hasDates && (
        <RankedList
          label="Dates"
          items={plan.dates}
          keyOf={date => date.id}
          renderItem={(date, rank) => <DateOption {...{plan, date, rank}} />}
        />
      )}
      {canEdit(plan) && (
        <AddDate
          needsServer
          dates={plan.dates.map(date => date.localStart)}
          busy={add.isPending}
          onAdd={add.run}
        />
      )}
    </Card>
  );
}
