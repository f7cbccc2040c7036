import {Linking} from 'react-native';

export const links = {
  initialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
