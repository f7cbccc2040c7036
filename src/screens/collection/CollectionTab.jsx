import TabScreen from '../../components/TabScreen';

export default function CollectionTab() {
  return <TabScreen />;
}
