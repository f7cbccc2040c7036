import {useNavigation} from '@react-navigation/native';
import {isAdmin} from '@tablemoot/rules/groups';
import {countOf} from '@tablemoot/rules/text';
import {useQuery} from '@tanstack/react-query';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Card from '../../components/Card';
import CardFallback from '../../components/CardFallback';
import ListRow from '../../components/ListRow';
import ShowMore from '../../components/ShowMore';
import Text from '../../components/Text';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {groupQuery} from '../../services/groups';
import {groupPlansQuery} from '../../services/planning';
import {joinFacts} from '../../utils/wording';
import PaidButton from '../groups/PaidButton';
import PlanStatus from './PlanStatus';
import {useDateName} from './useDateName';

export default function GroupPlans({groupId}) {
  const navigation = useNavigation();
  const nameDate = useDateName();
  const mayOpen = isAdmin(useQuery(groupQuery(groupId)).data?.myRole);
  const plans = usePagedQuery(groupPlansQuery(groupId));

  const summarize = ({finalStart, dateCount, gameCount}) =>
    finalStart
      ? nameDate(finalStart)
      : joinFacts(countOf(dateCount, 'date'), countOf(gameCount, 'game'));

  return (
    <Card title="Planning">
      {!plans.data && <CardFallback query={plans} />}
      {plans.data?.length === 0 && (
        <Text variant="small" tone="quiet">
          {mayOpen
            ? 'Offer a few dates and games, and let the group vote.'
            : 'When an admin opens a plan, you vote on its dates and games here.'}
        </Text>
      )}
      {plans.data?.map(plan => (
        <ListRow
          bare
          key={plan.id}
          title={plan.title}
          subtitle={summarize(plan)}
          trailing={<PlanStatus plan={plan} />}
          onPress={() => navigation.navigate('Plan', {id: plan.id})}
        />
      ))}
      <ShowMore query={plans} title="More plans" />
      {mayOpen && (
        <PaidButton
          perk="planning"
          subject="A planning session"
          to="PlanEditor"
          params={{groupId}}
          icon={PlusIcon}
          title="Plan a night"
        />
      )}
    </Card>
  );
}
