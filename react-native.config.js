module.exports = {
  dependencies: {
    // Only the development entry shows notifications.
    '@notifee/react-native': {platforms: {ios: {configurations: ['Debug']}}},
  },
};
