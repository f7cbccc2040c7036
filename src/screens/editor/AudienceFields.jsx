import {VisibilityField} from '../../components/EventChoices';
import TextField from '../../components/TextField';
import GroupField from '../groups/GroupField';

export default function AudienceFields({form}) {
  const {groupId, location} = form.values;
  return (
    <>
      <VisibilityField
        hasGroup={Boolean(groupId)}
        location={location}
        {...form.field('visibility')}
      />
      <GroupField {...form.field('groupId')} />
      <TextField
        multiline
        label="Notes"
        placeholder="Food, parking, what to bring"
        hint="Everyone who can see the event can read these."
        {...form.field('notes')}
      />
    </>
  );
}
