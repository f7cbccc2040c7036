import {groupSchema, JOIN_POLICIES} from '@tablemoot/rules/groups';
import ChoiceField, {optionsOf} from '../../components/ChoiceField';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import {useExit} from '../../hooks/useExit';
import {useServerForm} from '../../hooks/useServerForm';
import {ALL_GROUPS, createGroup, updateGroup} from '../../services/groups';

/** Edits `params.group`, or makes a new one. */
export default function GroupEditor({route}) {
  const group = route.params?.group;
  const exit = useExit();
  const form = useServerForm({
    schema: groupSchema,
    initialValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      joinPolicy: group?.joinPolicy ?? 'invite',
    },
    send: fields =>
      group ? updateGroup(group.id, fields) : createGroup(fields),
    refreshes: [ALL_GROUPS],
    onSuccess: ({id}) => (group ? exit.back() : exit.to('Group', {id})),
  });

  return (
    <FormScreen
      form={form}
      title={group ? 'Edit group' : 'New group'}
      action="Save">
      <TextField
        label="Name"
        placeholder="Thursday Crew"
        autoCapitalize="words"
        autoFocus={!group}
        {...form.field('name')}
      />
      <TextField
        multiline
        label="Description"
        placeholder="What you play, where, and who is welcome"
        hint="Optional. Search looks here too, so name your town."
        {...form.field('description')}
      />
      <ChoiceField
        label="Who can join"
        options={optionsOf(JOIN_POLICIES)}
        hint={JOIN_POLICIES[form.values.joinPolicy].meaning}
        {...form.field('joinPolicy')}
      />
    </FormScreen>
  );
}
