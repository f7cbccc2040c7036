import {profileSchema} from '@tablemoot/rules/accounts';
import Button from '../../components/Button';
import ProfileFields from '../../components/ProfileFields';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useAccount, useSaveAccount} from '../../hooks/useAccount';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useServerForm} from '../../hooks/useServerForm';
import PhotoEditor from './PhotoEditor';

export default function EditProfile({navigation}) {
  const {displayName, homeCity, homeLat, homeLon} = useAccount();
  const form = useServerForm({
    schema: profileSchema,
    initialValues: {displayName, homeCity, homeLat, homeLon},
    send: useSaveAccount(),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });
  useDiscardGuard(form);

  return (
    <Screen
      surface="navy"
      title="Edit profile"
      footer={
        <Button
          needsServer
          title="Save"
          busy={form.isSaving}
          onPress={form.submit}
        />
      }>
      <ScrollBody gap="lg">
        <PhotoEditor />
        <ProfileFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
