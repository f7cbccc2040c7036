import {useQuery} from '@tanstack/react-query';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useLiveRecord} from '../../hooks/useLiveRecord';
import {cancelPlan, planQuery} from '../../services/planning';
import DatesCard from './DatesCard';
import GamesCard from './GamesCard';
import PlanSummary from './PlanSummary';
import {canEdit, upcomingDates} from './standing';
import TablesCard from './TablesCard';
import {usePlanAction} from './usePlanAction';

const CANCEL_QUESTION = {
  title: 'Cancel this plan?',
  message: 'Voting ends for good, and the group is told.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep it',
};

function PlanCards({plan}) {
  const cancel = usePlanAction(plan, cancelPlan);
  return (
    <>
      <PlanSummary plan={plan} />
      <DatesCard plan={plan} />
      <GamesCard plan={plan} />
      <TablesCard plan={plan} />
      {plan.canCancel && (
        <ListRow
          needsServer
          icon={NoSymbolIcon}
          tone="error"
          title="Cancel plan"
          trailing={null}
          disabled={cancel.isPending}
          onPress={() => cancel.runAfter(CANCEL_QUESTION)}
        />
      )}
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
