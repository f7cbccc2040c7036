import {useQuery} from '@tanstack/react-query';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useLiveRecord} from '../../hooks/useLiveRecord';
import {planQuery} from '../../services/planning';
import DatesCard from './DatesCard';
import GamesCard from './GamesCard';
import PlanSummary from './PlanSummary';
import {canEdit, upcomingDates} from './standing';
import TablesCard from './TablesCard';

function PlanCards({plan}) {
  return (
    <>
      <PlanSummary plan={plan} />
      <DatesCard plan={plan} />
      <GamesCard plan={plan} />
      <TablesCard plan={plan} />
    </>
  );
}

function mainActionOf(plan, navigation) {
  if (plan.eventId) {
    const onPress = () => navigation.navigate('Event', {id: plan.eventId});
    return {title: 'Open event', onPress};
  }
  const hasDate = upcomingDates(plan).length > 0;
  return (
    canEdit(plan) && {
      title: hasDate ? 'Finalize' : 'Add a date to finalize',
      disabled: !hasDate,
      needsServer: true,
      onPress: () => navigation.navigate('FinalizePlan', {id: plan.id}),
    }
  );
}

export default function Plan({navigation, route}) {
  const {id} = route.params;
  const query = useQuery(planQuery(id));
  useLiveRecord('plan', id);
  const plan = query.data;
  const mainAction = plan && mainActionOf(plan, navigation);
  const openChat = () =>
    navigation.navigate('Chat', {kind: 'planning', id, title: plan.title});

  return (
    <Screen
      title="Planning"
      right={
        plan && (
          <IconButton
            icon={ChatBubbleLeftRightIcon}
            label="Plan chat"
            onPress={openChat}
          />
        )
      }
      footer={mainAction && <Button {...mainAction} />}>
      <ScrollBody>
        {plan ? <PlanCards plan={plan} /> : <QueryFallback query={query} />}
      </ScrollBody>
    </Screen>
  );
}
