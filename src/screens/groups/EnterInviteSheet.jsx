import {groupInviteSchema} from '@tablemoot/rules/groups';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import {useServerForm} from '../../hooks/useServerForm';
import {ALL_GROUPS, joinByInvite} from '../../services/groups';

export default function EnterInviteSheet({visible, onClose, onJoined}) {
  const form = useServerForm({
    schema: groupInviteSchema,
    initialValues: {inviteCode: ''},
    send: joinByInvite,
    refreshes: [ALL_GROUPS],
    onSuccess({groupId}) {
      form.resetForm();
      onClose();
      onJoined(groupId);
    },
    onError(error) {
      if (error.isRefusal) form.setFieldError('inviteCode', error.message);
      return error.isRefusal;
    },
  });

  return (
    <Sheet title="Join with an invite" visible={visible} onClose={onClose}>
      <TextField
        autoFocus
        label="Invite link or code"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('inviteCode')}
      />
      <Button
        needsServer
        title="Join"
        busy={form.isSaving}
        onPress={form.submit}
      />
    </Sheet>
  );
}
