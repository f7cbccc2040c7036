import NetInfo from '@react-native-community/netinfo';

export function createNetwork(serverUrl) {
  // By default NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
