import {showToast} from '../../components/Toast';

export const offerUndo = (message, onPress) =>
  showToast(message, {action: {label: 'Undo', onPress}});
