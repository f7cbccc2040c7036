import {isAdmin} from '@tablemoot/rules/groups';
import {useQuery} from '@tanstack/react-query';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import QueryFallback from '../../../components/QueryFallback';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import {usePaidScreen} from '../../../hooks/usePaidScreen';
import {recurrencesQuery} from '../../../services/groups';
import RecurrenceRow from './RecurrenceRow';

export default function ScheduleCard({group}) {
  const {open} = usePaidScreen('recurrence', 'A recurring night');
  const query = useQuery(recurrencesQuery(group.id));
  const recurrences = query.data;
  const mayManage = isAdmin(group.myRole);

  return (
    <Card title="Recurring nights">
      {!recurrences && (
        <QueryFallback query={query} skeleton={<Skeleton count={1} />} />
      )}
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
        <Button
          variant="secondary"
          icon={PlusIcon}
          title="Add a recurring night"
          onPress={() => open('RecurrenceEditor', {groupId: group.id})}
        />
      )}
    </Card>
  );
}
