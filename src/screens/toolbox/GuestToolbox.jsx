import Screen from '../../components/Screen';
import ToolTiles from './tiles/ToolTiles';

export default function GuestToolbox() {
  return (
    <Screen worksOffline title="Toolbox">
      <ToolTiles />
    </Screen>
  );
}
