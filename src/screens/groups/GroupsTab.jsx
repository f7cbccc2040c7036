import TabScreen from '../../components/TabScreen';

export default function GroupsTab() {
  return <TabScreen />;
}
