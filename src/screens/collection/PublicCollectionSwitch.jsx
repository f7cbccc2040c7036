import SwitchRow from '../../components/SwitchRow';
import {useAccountSetting} from '../../hooks/useAccountSetting';

export default function PublicCollectionSwitch(row) {
  const [isPublic, setPublic] = useAccountSetting('collectionPublic');
  return (
    <SwitchRow
      needsServer
      title="Public collection"
      subtitle={isPublic ? 'Other players can see it' : 'Hidden from players'}
      value={isPublic}
      onChange={setPublic}
      {...row}
    />
  );
}
