import TabScreen from '../../components/TabScreen';

export default function ProfileTab() {
  return <TabScreen />;
}
