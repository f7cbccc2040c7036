import {groupSchema, JOIN_POLICIES} from '@tablemoot/rules/groups';
import Button from '../../components/Button';
import ChoiceField, {optionsOf} from '../../components/ChoiceField';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TextField from '../../components/TextField';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useServerForm} from '../../hooks/useServerForm';
import {ALL_GROUPS, createGroup, updateGroup} from '../../services/groups';

/** Edits `params.group`, or makes a new one. */
export default function GroupEditor({navigation, route}) {
  const group = route.params?.group;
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
    onSuccess: ({id}) =>
      group ? navigation.goBack() : navigation.replace('Group', {id}),
  });
  useDiscardGuard(form);

  return (
    <Screen
      surface="navy"
      title={group ? 'Edit group' : 'New group'}
      footer={
        <Button
          needsServer
          title="Save group"
          busy={form.isSaving}
          onPress={form.submit}
        />
      }>
      <ScrollBody gap="lg">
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
      </ScrollBody>
    </Screen>
  );
}
