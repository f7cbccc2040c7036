import Badges from './badges/Badges';
import BlockedPlayers from './BlockedPlayers';
import DeleteAccount from './DeleteAccount';
import EditProfile from './EditProfile';
import InfoPage from './info/InfoPage';
import NoticeSettings from './NoticeSettings';
import Player from './Player';
import Settings from './Settings';
import Upgrade from './upgrade/Upgrade';

export default [
  {name: 'Badges', component: Badges},
  {name: 'Player', component: Player},
  {name: 'Upgrade', component: Upgrade},
  {name: 'Settings', component: Settings},
  {name: 'EditProfile', component: EditProfile},
  {name: 'NoticeSettings', component: NoticeSettings},
  {name: 'BlockedPlayers', component: BlockedPlayers},
  {name: 'DeleteAccount', component: DeleteAccount},
  {name: 'InfoPage', component: InfoPage, stage: 'any'},
];
