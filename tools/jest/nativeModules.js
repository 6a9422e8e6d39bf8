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
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

// The app's own summary module has no stand-in, and its browser twin does nothing.
jest.mock('../../src/platform/surfaces', () =>
  require('../../src/platform/surfaces.web'),
);

// A test presses a key by calling the listener that `onKey` was last given.
jest.mock('../../src/platform/specs/NativeKeys', () => ({
  NativeKeys: { setKeys: jest.fn(), onKey: jest.fn(() => ({ remove() {} })) },
}));

// Stand-ins of our own.
jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_RESTRICTED: 0,
  STATUS_DENIED: 1,
  configure: jest.fn(async () => 2),
  status: jest.fn(async () => 2),
  start: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
