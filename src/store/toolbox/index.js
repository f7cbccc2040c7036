import ages from './ages';
import history from './history';
import pickerSettings from './pickerSettings';
import promptDeck from './promptDeck';
import roster from './roster';
import roundCounter from './roundCounter';
import scoreKeeper from './scoreKeeper';
import turnTracker from './turnTracker';

export default [
  ages,
  history,
  pickerSettings,
  promptDeck,
  roster,
  roundCounter,
  scoreKeeper,
  turnTracker,
];
