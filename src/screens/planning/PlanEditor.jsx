import {planSchema, TABLE_COUNT} from '@tablemoot/rules/planning';
import {useQueryClient} from '@tanstack/react-query';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Button from '../../components/Button';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StepperField from '../../components/StepperField';
import TextField from '../../components/TextField';
import {useAccount} from '../../hooks/useAccount';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useServerForm} from '../../hooks/useServerForm';
import {
  groupPlansQuery,
  openPlan,
  planQuery,
  updatePlan,
} from '../../services/planning';
import AddDate from './AddDate';
import HostField from './HostField';
import {useDateName} from './useDateName';

function DatesField({value: dates, onChange, error}) {
  const nameDate = useDateName();
  return (
    <Field
      label="Dates to vote on"
      hint="You can add more later, along with games."
      error={error}>
      {dates.map(date => (
        <ListRow
          key={date}
          title={nameDate(date)}
          trailing={
            <IconButton
              plain
              icon={XMarkIcon}
              label={`Remove ${nameDate(date)}`}
              onPress={() => onChange(dates.filter(other => other !== date))}
            />
          }
        />
      ))}
      <AddDate
        dates={dates}
        onAdd={date => onChange([...dates, date].sort())}
      />
    </Field>
  );
}

/** Opens a plan in a group or, given the `id` of one on screen, edits its title and host. */
export default function PlanEditor({navigation, route}) {
  const {groupId, id} = route.params;
  const queryClient = useQueryClient();
  const account = useAccount();
  const plan = id && queryClient.getQueryData(planQuery(id).queryKey);
  const {id: hostId, displayName} = plan?.host ?? account;

  const form = useServerForm({
    schema: planSchema,
    initialValues: {
      title: plan?.title ?? '',
      host: {id: hostId, displayName},
      ...(!id && {dates: [], tableCount: TABLE_COUNT.min}),
    },
    send({host, ...values}) {
      const fields = {...values, hostId: host.id};
      return id ? updatePlan(id, fields) : openPlan(groupId, fields);
    },
    refreshes: [groupPlansQuery(groupId).queryKey],
    onSuccess(saved) {
      queryClient.setQueryData(planQuery(saved.id).queryKey, saved);
      if (id) navigation.goBack();
      else navigation.replace('Plan', {id: saved.id});
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      surface="navy"
      title={id ? 'Edit plan' : 'Plan a night'}
      footer={
        <Button
          needsServer
          title={id ? 'Save plan' : 'Start voting'}
          busy={form.isSaving}
          onPress={form.submit}
        />
      }>
      <ScrollBody gap="lg">
        <TextField
          label="Title"
          placeholder="Next game night"
          {...form.field('title')}
        />
        <HostField groupId={groupId} {...form.field('host')} />
        {!id && <DatesField {...form.field('dates')} />}
        {!id && (
          <StepperField
            label="Tables"
            hint="Each runs its own game."
            {...TABLE_COUNT}
            {...form.field('tableCount')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
