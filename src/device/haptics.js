import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  tick: () => trigger('selection'),
  tap: () => trigger('impactLight'),
  success: () => trigger('notificationSuccess'),
};
