import * as fc from 'fast-check';
import { linkTo, parseLink } from '../../src/core/model/link';

test.each(['s1/PR_kwDOAbc-123', 'a-1/MDU6SXNzdWU/+Mg=='])(
  '%s survives a link',
  key => {
    expect(parseLink(linkTo(key))).toBe(key);
  },
);

test.each([
  '',
  'prtracker://',
  'prtracker://item/s1',
  'prtracker://item/s1/PR_1/mute',
  'prtracker://item/s1/PR_1?action=read',
  'prtracker://item/s1/PR_1#x',
  'prtracker://item/s1/PR_1\n',
  'prtracker://item/s%2F1/PR_1',
  'prtracker://item/s1/%E0%A4%A',
  'prtracker://item/../PR_1',
  'prtracker://mute/s1/PR_1',
  'https://item/s1/PR_1',
  `prtracker://item/s1/${'a'.repeat(10_000)}`,
])('refuses link %#', url => {
  expect(parseLink(url)).toBeNull();
});

test('whatever is accepted names one server and one node', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (server, node) => {
      const key = parseLink(`prtracker://item/${server}/${node}`);
      return key === null || parseLink(linkTo(key)) === key;
    }),
  );
});
