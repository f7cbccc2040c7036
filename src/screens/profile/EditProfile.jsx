import {profileSchema} from '@tablemoot/rules/accounts';
import FormScreen from '../../components/FormScreen';
import ProfileFields from '../../components/ProfileFields';
import {useAccount, useSaveAccount} from '../../hooks/useAccount';
import {useExit} from '../../hooks/useExit';
import {useServerForm} from '../../hooks/useServerForm';
import PhotoEditor from './PhotoEditor';

export default function EditProfile() {
  const exit = useExit();
  const {displayName, homeCity, homeLat, homeLon} = useAccount();
  const form = useServerForm({
    schema: profileSchema,
    initialValues: {displayName, homeCity, homeLat, homeLon},
    send: useSaveAccount(),
    onSuccess: exit.back,
  });

  return (
    <FormScreen form={form} title="Edit profile" action="Save">
      <PhotoEditor />
      <ProfileFields form={form} />
    </FormScreen>
  );
}
