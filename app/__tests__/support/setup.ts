// These libraries call their native halves on import, and each ships its own mock for that.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest reports React Native as version 1000.0, which Modalize takes for one older than 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  ...jest.requireActual('react-native-modalize/lib/utils/libraries'),
  isBelowRN65: false,
}));
