const preset = require('@react-native/jest-preset');

const SHIPPED_AS_SOURCE = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  '@sayem314',
  '@notifee',
  'immer',
  'react-redux',
  'standard-navigation',
];

const asPlatform = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro bundles its source too. The compiled copy's worklets capture all of React Native.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(asPlatform),
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 120_000,
  // Each file loads the whole app. A worker that grows too large is slow to exit.
  workerIdleMemoryLimit: '700MB',
};
