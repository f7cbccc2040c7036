import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const keepAwake = {start: activateKeepAwake, stop: deactivateKeepAwake};
