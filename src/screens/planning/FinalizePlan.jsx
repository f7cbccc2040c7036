import {PLAYER_LIMIT} from '@tablemoot/rules/events';
import {finalizeSchema, suggestPlayerLimit} from '@tablemoot/rules/planning';
import {countOf} from '@tablemoot/rules/text';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import Button from '../../components/Button';
import Column from '../../components/Column';
import {DifficultyField, GameSystemField} from '../../components/EventChoices';
import Field from '../../components/Field';
import LocationField from '../../components/LocationField';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StepperField from '../../components/StepperField';
import TimeField from '../../components/TimeField';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useServerForm} from '../../hooks/useServerForm';
import {finalizePlan, planQuery} from '../../services/planning';
import OptionRow from './OptionRow';
import {upcomingDates} from './standing';
import TablesCard from './TablesCard';
import {useDateName} from './useDateName';

const TITLE = 'Finalize plan';
const USUAL_HOURS = 3;

function usualEnd({localStart}) {
  const hour = (Number(localStart.slice(-5, -3)) + USUAL_HOURS) % 24;
  return String(hour).padStart(2, '0') + localStart.slice(-3);
}

function prefill(plan) {
  const [best] = upcomingDates(plan);
  const {gameSystem, difficulty} = finalizeSchema.getDefault();
  return {
    dateOptionId: best?.id ?? null,
    endTime: best ? usualEnd(best) : null,
    location: plan.usualLocation,
    playerLimit: suggestPlayerLimit(plan),
    gameSystem,
    difficulty,
  };
}

function FinalizeForm({plan, navigation}) {
  const queryClient = useQueryClient();
  const nameDate = useDateName();
  const {queryKey} = planQuery(plan.id);
  const form = useServerForm({
    schema: finalizeSchema,
    initialValues: prefill(plan),
    send: details => finalizePlan(plan.id, details),
    refreshes: [queryKey, ['group', plan.group.id], ['event']],
    onSuccess(finalized) {
      queryClient.setQueryData(queryKey, finalized);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const {values} = form;
  const chosen = plan.dates.find(date => date.id === values.dateOptionId);
  const endsNextDay = values.endTime < chosen?.localStart.slice(-5);

  // The end follows the date until it has been set by hand.
  function chooseDate(date) {
    const isEndSet = chosen && values.endTime !== usualEnd(chosen);
    const endTime = isEndSet ? values.endTime : usualEnd(date);
    form.setValues({...values, dateOptionId: date.id, endTime});
  }

  return (
    <Screen
      surface="navy"
      title={TITLE}
      footer={
        <Field
          error={
            form.submitCount > 0 &&
            !form.isValid &&
            'Check the marked fields above.'
          }>
          <Button
            needsServer
            title="Create the event"
            busy={form.isSaving}
            onPress={form.submit}
          />
        </Field>
      }>
      <ScrollBody gap="lg">
        <Field label="Date" error={form.field('dateOptionId').error}>
          <Column gap="sm" role="radiogroup" aria-label="Date">
            {upcomingDates(plan).map(date => (
              <OptionRow
                key={date.id}
                title={nameDate(date.localStart)}
                subtitle={countOf(date.score, 'point')}
                selected={date === chosen}
                onPress={() => chooseDate(date)}
              />
            ))}
          </Column>
        </Field>
        <LocationField label="Place" {...form.field('location')} />
        <TimeField
          label="Ends"
          hint={endsNextDay && 'On the next day.'}
          {...form.field('endTime')}
        />
        <TablesCard plan={plan} />
        <StepperField
          label="Player limit"
          {...PLAYER_LIMIT}
          {...form.field('playerLimit')}
        />
        <GameSystemField {...form.field('gameSystem')} />
        <DifficultyField {...form.field('difficulty')} />
      </ScrollBody>
    </Screen>
  );
}

export default function FinalizePlan({navigation, route}) {
  const query = useQuery(planQuery(route.params.id));
  return query.data ? (
    <FinalizeForm plan={query.data} navigation={navigation} />
  ) : (
    <Screen surface="navy" title={TITLE}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
