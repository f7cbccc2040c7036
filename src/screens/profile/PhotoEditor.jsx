import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {useServerAction} from '../../hooks/useServerAction';
import {accountQuery} from '../../services/account';
import {removePhoto, uploadPhoto} from '../../services/profile';

const refreshes = [accountQuery.queryKey];

/** A photo is saved as soon as it is chosen. */
export default function PhotoEditor() {
  const account = useAccount();
  const {photoPicker} = useServices();
  const choose = useServerAction(
    async () => {
      const file = await photoPicker.pick();
      if (file) await uploadPhoto(file);
    },
    {refreshes},
  );
  const remove = useServerAction(removePhoto, {refreshes});

  return (
    <Column centred gap="md">
      <Avatar person={account} size={104} />
      <Row wrap>
        <Button
          needsServer
          variant="secondary"
          title={account.photoId ? 'Change photo' : 'Add a photo'}
          busy={choose.isPending}
          onPress={choose.run}
        />
        {account.photoId && (
          <Button
            needsServer
            variant="quiet"
            title="Remove"
            label="Remove photo"
            busy={remove.isPending}
            onPress={remove.run}
          />
        )}
      </Row>
    </Column>
  );
}
