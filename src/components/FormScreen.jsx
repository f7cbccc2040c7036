import {useDiscardGuard} from '../hooks/useDiscardGuard';
import Banner from './Banner';
import Button from './Button';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

/** The navy editor around a `useServerForm`. `action` names its pinned button. */
export default function FormScreen({form, title, action, children}) {
  useDiscardGuard(form);
  return (
    <Screen
      surface="navy"
      title={title}
      footer={
        <>
          {/* The fields at fault may be scrolled out of sight. */}
          {form.submitCount > 0 && Object.keys(form.errors).length > 0 && (
            <Banner tone="error" text="Check the marked fields above." />
          )}
          <Button
            needsServer
            title={action}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </>
      }>
      <ScrollBody gap="lg">{children}</ScrollBody>
    </Screen>
  );
}
