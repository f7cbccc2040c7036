import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Sheets and sortable lists find their scroll view by its native tag, and Jest's views have none.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const tags = new WeakMap();
  let lastTag = 0;
  return {
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
    findNodeHandle(view) {
      if (typeof view !== 'object' || !view) return view ?? null;
      if (!tags.has(view)) tags.set(view, ++lastTag);
      return tags.get(view);
    },
  };
});

// Libraries that also run on the web give Reanimated's hooks dependency lists, which
// it ignores on a phone and warns of. The same warning about our own code still shows.
const {warn} = console;
console.warn = (message, ...details) => {
  const caller = new Error().stack
    .split('\n')
    .slice(2)
    .find(frame => !frame.includes('react-native-reanimated'));
  const isHarmless =
    /Dependencies should only be used on the web/.test(message) &&
    caller?.includes('node_modules');
  if (!isHarmless) warn(message, ...details);
};

setUpTests();
configure({asyncUtilTimeout: 30_000});
beforeEach(() => AsyncStorage.clear());
