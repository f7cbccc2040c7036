import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../../App';
import Desk from './Desk';
import {services} from './services';

const DESK_WIDTH = 820;

// The bottom sheet's input calls this, and react-native-web only has its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const isDesk = window.top === window && window.innerWidth >= DESK_WIDTH;
createRoot(document.getElementById('root')).render(
  isDesk ? <Desk /> : <App services={services} />,
);
