import {profileSchema} from '@tablemoot/rules/accounts';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ProfileFields from '../../components/ProfileFields';
import {useSession} from '../../context/SessionContext';
import {useSaveAccount} from '../../hooks/useAccount';
import {useServerForm} from '../../hooks/useServerForm';
import AuthStep from './AuthStep';

export default function ChooseName() {
  const {signOut} = useSession();
  const form = useServerForm({
    schema: profileSchema,
    initialValues: {displayName: '', homeCity: null},
    send: useSaveAccount(),
  });

  return (
    <AuthStep
      heading="Pull up a chair"
      lead="Tell the table what to call you."
      left={<IconButton icon={XMarkIcon} label="Sign out" onPress={signOut} />}
      footer={
        <Button
          needsServer
          title="Continue"
          busy={form.isSaving}
          onPress={form.submit}
        />
      }>
      <ProfileFields form={form} />
    </AuthStep>
  );
}
