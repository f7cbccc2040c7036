import {Platform} from 'react-native';

// Both are written in when the app is built.
export const hasMapsKey = () =>
  Boolean(
    Platform.OS === 'android'
      ? process.env.GOOGLE_MAPS_ANDROID_KEY
      : process.env.GOOGLE_MAPS_IOS_KEY,
  );
