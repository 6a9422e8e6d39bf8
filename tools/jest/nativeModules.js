// The stand-ins that each library ships for its native half.
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

// The app's own native module has no stand-in, and its browser twin does nothing.
jest.mock('../../src/platform/glance', () =>
  require('../../src/platform/glance.web'),
);
