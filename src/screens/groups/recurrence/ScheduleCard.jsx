import {isAdmin} from '@tablemoot/rules/groups';
import {useQuery} from '@tanstack/react-query';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Card from '../../../components/Card';
import CardFallback from '../../../components/CardFallback';
import Text from '../../../components/Text';
import {recurrencesQuery} from '../../../services/groups';
import PaidButton from '../PaidButton';
import RecurrenceRow from './RecurrenceRow';

export default function ScheduleCard({group}) {
  const query = useQuery(recurrencesQuery(group.id));
  const recurrences = query.data;
  const mayManage = isAdmin(group.myRole);

  return (
    <Card title="Recurring nights">
      {!recurrences && <CardFallback query={query} />}
      {recurrences?.length === 0 && (
        <Text variant="small" tone="quiet">
          {mayManage
            ? 'Set a weekly or monthly night once, and its events make themselves.'
            : 'None yet. An admin can set up a weekly or monthly night.'}
        </Text>
      )}
      {recurrences?.map(recurrence => (
        <RecurrenceRow
          key={recurrence.id}
          recurrence={recurrence}
          mayManage={mayManage}
        />
      ))}
      {mayManage && (
        <PaidButton
          perk="recurrence"
          subject="A recurring night"
          to="RecurrenceEditor"
          params={{groupId: group.id}}
          icon={PlusIcon}
          title="Add a recurring night"
        />
      )}
    </Card>
  );
}
