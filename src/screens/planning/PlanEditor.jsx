import {planSchema, TABLE_COUNT} from '@tablemoot/rules/planning';
import {useQueryClient} from '@tanstack/react-query';
import FormScreen from '../../components/FormScreen';
import StepperField from '../../components/StepperField';
import TextField from '../../components/TextField';
import {useAccount} from '../../hooks/useAccount';
import {useExit} from '../../hooks/useExit';
import {useServerForm} from '../../hooks/useServerForm';
import {
  groupPlansQuery,
  openPlan,
  planQuery,
  updatePlan,
} from '../../services/planning';
import DatesField from './DatesField';
import HostField from './HostField';

/** Opens a plan in a group or, given the `id` of one on screen, edits its title and host. */
export default function PlanEditor({route}) {
  const {groupId, id} = route.params;
  const queryClient = useQueryClient();
  const account = useAccount();
  const exit = useExit();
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
      if (id) exit.back();
      else exit.to('Plan', {id: saved.id});
    },
  });

  return (
    <FormScreen
      form={form}
      title={id ? 'Edit plan' : 'Plan a night'}
      action={id ? 'Save' : 'Start voting'}>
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
    </FormScreen>
  );
}
