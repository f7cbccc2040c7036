import DrawHistory from './DrawHistory';
import FingerChooser from './fingers/FingerChooser';
import FirstPlayer from './FirstPlayer';
import GuestToolbox from './GuestToolbox';
import OrderPicker from './order/OrderPicker';
import RoundCounter from './plain/RoundCounter';
import ScoreKeeper from './plain/ScoreKeeper';
import TurnTracker from './plain/TurnTracker';
import Roster from './roster/Roster';
import SpinPicker from './spin/SpinPicker';
import YoungestPicker from './youngest/YoungestPicker';

// A finger near the edge, or a flick of the wheel, must not close the screen.
const NO_SWIPE_BACK = {gestureEnabled: false};

export default [
  {name: 'GuestToolbox', component: GuestToolbox},
  {name: 'FirstPlayer', component: FirstPlayer},
  {
    name: 'FingerChooser',
    component: FingerChooser,
    path: 'toolbox/fingers',
    options: NO_SWIPE_BACK,
  },
  {
    name: 'SpinPicker',
    component: SpinPicker,
    path: 'toolbox/spin',
    options: NO_SWIPE_BACK,
  },
  {name: 'YoungestPicker', component: YoungestPicker, path: 'toolbox/youngest'},
  {name: 'OrderPicker', component: OrderPicker, path: 'toolbox/order'},
  {name: 'ToolboxRoster', component: Roster},
  {name: 'DrawHistory', component: DrawHistory},
  {name: 'RoundCounter', component: RoundCounter},
  {name: 'TurnTracker', component: TurnTracker},
  {name: 'ScoreKeeper', component: ScoreKeeper},
].map(route => ({...route, stage: 'any'}));
