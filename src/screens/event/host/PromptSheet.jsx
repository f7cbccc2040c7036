import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import {showToast} from '../../../components/Toast';
import {useUnsent} from '../../../hooks/useUnsent';
import {useEventForm} from '../useEventAction';

function PromptForm({
  event,
  schema,
  send,
  message,
  field,
  button,
  done,
  staysOpen,
  unsent,
  onClose,
}) {
  const [name] = Object.keys(schema.fields);
  const blank = {[name]: ''};
  const form = useEventForm(event, {
    schema,
    send,
    unsent,
    initialValues: blank,
    onSuccess() {
      showToast(done);
      if (staysOpen) form.resetForm({values: blank});
      else onClose();
    },
  });
  return (
    <>
      <Text variant="small" tone="quiet">
        {message}
      </Text>
      <TextField
        {...field}
        {...form.field(name)}
        {...(!field.multiline && {
          submitBehavior: 'submit',
          onSubmitEditing: form.submit,
        })}
      />
      <Button
        needsServer
        {...button}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}

/** Asks for the one text field of `schema` and sends it. `staysOpen` suits entering several. */
export default function PromptSheet({title, visible, ...form}) {
  const unsent = useUnsent();
  return (
    <Sheet title={title} visible={visible} onClose={form.onClose}>
      <PromptForm unsent={unsent} {...form} />
    </Sheet>
  );
}
