import { Linking } from 'react-native';
import { openLink } from '../../src/platform/links';

const openURL = jest.mocked(Linking.openURL);
beforeEach(() => openURL.mockReset().mockResolvedValue(undefined));

test.each([
  ['https://example.test/a#b', 'https://example.test/a#b'],
  [' HTTP://Example.test/a b ', 'http://example.test/a%20b'],
])('opens %s', async (address, opened) => {
  expect(await openLink(address)).toBe(true);
  expect(openURL.mock.calls).toEqual([[opened]]);
});

test.each([
  'java\nscript:alert(1)',
  'tel:123',
  'prtracker://item',
  'file:///a',
  '/a',
  'https://a b',
  '',
])('refuses %j', async address => {
  expect(await openLink(address)).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('says so when the phone has no browser', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  expect(await openLink('https://example.test')).toBe(false);
});
