import {usePreventRemove} from '@react-navigation/native';
import {profileSchema} from '@tablemoot/rules/accounts';
import {useEffect, useState} from 'react';
import Button from '../../components/Button';
import ProfileFields from '../../components/ProfileFields';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useConfirm} from '../../context/ConfirmContext';
import {useAccount, useSaveAccount} from '../../hooks/useAccount';
import {useServerForm} from '../../hooks/useServerForm';
import PhotoEditor from './PhotoEditor';

export default function EditProfile({navigation}) {
  const {displayName, homeCity, homeLat, homeLon} = useAccount();
  const confirm = useConfirm();
  const [isSaved, setSaved] = useState(false);
  const form = useServerForm({
    schema: profileSchema,
    initialValues: {displayName, homeCity, homeLat, homeLon},
    send: useSaveAccount(),
    onSuccess: () => setSaved(true),
  });

  usePreventRemove(form.dirty && !isSaved, async ({data}) => {
    const isSure = await confirm({
      title: 'Discard your changes?',
      message: 'Your name and home city stay as they were.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isSure) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
