import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. The app asks its own server instead.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
