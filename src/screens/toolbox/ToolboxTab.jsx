import TabScreen from '../../components/TabScreen';
import ToolTiles from './tiles/ToolTiles';

export default function ToolboxTab() {
  return (
    <TabScreen worksOffline title="Toolbox">
      <ToolTiles />
    </TabScreen>
  );
}
