import TabScreen from '../../components/TabScreen';

export default function ToolboxTab() {
  return <TabScreen />;
}
