import {PLAYER_LIMIT} from '@tablemoot/rules/events';
import {finalizeSchema, suggestPlayerLimit} from '@tablemoot/rules/planning';
import {countOf} from '@tablemoot/rules/text';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import Column from '../../components/Column';
import {DifficultyField, GameSystemField} from '../../components/EventChoices';
import Field from '../../components/Field';
import FormScreen from '../../components/FormScreen';
import LocationField from '../../components/LocationField';
import OptionRow from '../../components/OptionRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StepperField from '../../components/StepperField';
import TimeField from '../../components/TimeField';
import {useExit} from '../../hooks/useExit';
import {useServerForm} from '../../hooks/useServerForm';
import {finalizePlan, planQuery} from '../../services/planning';
import {minutesAfter} from '../../utils/wallClock';
import {upcomingDates} from './standing';
import TablesCard from './TablesCard';
import {useDateName} from './useDateName';

const TITLE = 'Finalize plan';
const USUAL_MINUTES = 180;

const startOf = date => date.localStart.slice(-5);
const usualEnd = date => minutesAfter(startOf(date), USUAL_MINUTES);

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

function FinalizeForm({plan}) {
  const exit = useExit();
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
      exit.back();
    },
  });
  const {values} = form;
  const chosen = plan.dates.find(date => date.id === values.dateOptionId);
  const endsNextDay = chosen && values.endTime < startOf(chosen);

  // The end follows the date until it has been set by hand.
  function chooseDate(date) {
    const isEndSet = chosen && values.endTime !== usualEnd(chosen);
    const endTime = isEndSet ? values.endTime : usualEnd(date);
    form.setValues({...values, dateOptionId: date.id, endTime});
  }

  return (
    <FormScreen form={form} title={TITLE} action="Create the event">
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
        hint={endsNextDay && 'The next day'}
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
    </FormScreen>
  );
}

export default function FinalizePlan({route}) {
  const query = useQuery(planQuery(route.params.id));
  return query.data ? (
    <FinalizeForm plan={query.data} />
  ) : (
    <Screen surface="navy" title={TITLE}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
