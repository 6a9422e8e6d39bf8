import NetInfo from '@react-native-community/netinfo';
import { network } from '../../src/platform/network';

test("NetInfo's call to a third party is switched off", () => {
  const [[settings]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true, { online: true, wifi: true }],
  ['cellular', true, { online: true, wifi: false }],
  ['none', false, { online: false, wifi: false }],
  ['unknown', null, { online: true, wifi: false }],
  ['unknown', false, { online: true, wifi: false }],
])(
  'reads a connection of type %s (connected: %s)',
  async (type, isConnected, expected) => {
    jest
      .mocked(NetInfo.refresh)
      .mockResolvedValueOnce({ type, isConnected, isInternetReachable: false });
    expect(await network.current()).toEqual(expected);
  },
);
