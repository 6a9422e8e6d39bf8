import * as keychain from 'react-native-keychain';
import { secrets } from '../../src/platform/secrets';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  setGenericPassword: jest.fn(async (_, password, options) =>
    mockEntries.set(options.service, { password, ...options }),
  ),
  getGenericPassword: jest.fn(
    async ({ service }) => mockEntries.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  getAllGenericPasswordServices: async () => [...mockEntries.keys()],
}));

beforeEach(() => mockEntries.clear());

test('each reference has its own token', async () => {
  await secrets.set('a', 'first');
  await secrets.set('b', 'second');
  await secrets.remove('a');
  expect([await secrets.get('a'), await secrets.get('b')]).toEqual([
    null,
    'second',
  ]);
});

test('a token stays on this device, readable in the background', async () => {
  await secrets.set('a', 'first');
  expect([...mockEntries.values()]).toMatchObject([
    { accessible: 'after first unlock, this device', storage: 'no prompt' },
  ]);
});

test('entries that are not tokens are not listed', async () => {
  mockEntries.set('something else', { password: 'x' });
  await secrets.set('a', 'first');
  expect(await secrets.list()).toEqual(['a']);
});

test('a locked keychain is an error, not a missing token', async () => {
  jest
    .mocked(keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('locked'));
  await expect(secrets.get('a')).rejects.toThrow('locked');
});

test('a token that was not saved is an error', async () => {
  jest.mocked(keychain.setGenericPassword).mockResolvedValueOnce(false);
  await expect(secrets.set('a', 'first')).rejects.toThrow('did not save');
});
