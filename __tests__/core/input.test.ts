import { parseHost, parseToken } from '../../src/core/github/hosts';

test.each([
  [' Git.Acme.Test/ ', 'https://git.acme.test/api/v3'],
  ['https://git.acme.test:8443/api/v3/', 'https://git.acme.test:8443/api/v3'],
  ['git.acme.test:8443', 'https://git.acme.test:8443/api/v3'],
  ['https://acme.ghe.com/org/repo', 'https://api.acme.ghe.com'],
  ['www.github.com', 'https://api.github.com'],
  ['', 'empty'],
  ['http://git.acme.test', 'insecure'],
  ['github.com@git.acme.test', 'credentials'],
  ['https://a b', 'invalid'],
  ['https//git.acme.test', 'invalid'],
])('host %j gives %s', (typed, expected) => {
  const result = parseHost(typed);
  expect(result.apiBase ?? result).toBe(expected);
});

test('a pasted token is unwrapped, and one that cannot be a header is refused', () => {
  const typed = [' ghp_a\n', '“ghp_a”', 'Bearer ghp_a', ' ', 'ghp_a\nX: y'];
  expect(typed.map(parseToken)).toEqual([
    'ghp_a',
    'ghp_a',
    'ghp_a',
    null,
    null,
  ]);
});
