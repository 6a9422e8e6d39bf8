import { hostOf, parseHost } from '../../src/core/github/hosts';
import { locateRepo } from '../../src/core/github/repoAddress';

const HOSTS = ['github.com', 'ghe', 'git.acme.test:8443', 'acme.ghe.com'];

function locate(text) {
  const place = locateRepo(text, HOSTS.map(parseHost));
  return place && [place.fullName, ...place.servers.map(hostOf)];
}

describe.each(
  Object.entries({
    'github.com': [
      'https://github.com/oss/lib/pull/1#top',
      ' <HTTP://WWW.GitHub.com/oss/lib/?tab=readme> ',
      'github.com/oss/lib',
      'https://github.com:443/oss/lib',
      'https://me@github.com/oss/lib.git',
      'https://me:secret@github.com/oss/lib.git',
      'git+https://github.com/oss/lib.git',
      'https://api.github.com/repos/oss/lib',
      'git@github.com:oss/lib.git',
      'org-12@GitHub.com:oss/lib.git',
      'github.com:oss/lib',
      'git://github.com/oss/lib.git',
      'ssh://git@github.com:22/oss/lib.git',
      'ssh://git@ssh.github.com:443/oss/lib.git',
      'git clone "git@github.com:oss/lib.git"',
    ],
    ghe: ['https://ghe/oss/lib', 'ghe/oss/lib', 'git@ghe:oss/lib.git'],
    'git.acme.test:8443': [
      'git.acme.test:8443/oss/lib',
      'https://git.acme.test:8443/api/v3/repos/oss/lib/pulls/1',
      'git@git.acme.test:oss/lib.git',
      'ssh://git@git.acme.test:122/oss/lib.git',
    ],
    'acme.ghe.com': [
      'acme@acme.ghe.com:oss/lib.git',
      'https://api.acme.ghe.com/repos/oss/lib',
    ],
  }),
)('on %s alone', (host, addresses) => {
  test.each(addresses)('is %s', address => {
    expect(locate(address)).toEqual(['oss/lib', host]);
  });
});

test.each([
  [' oss / lib.js ', 'oss/lib.js'],
  ['oss/lib#12', 'oss/lib'],
  ['/oss/lib/pull/12', 'oss/lib'],
  ['gh repo clone oss/lib', 'oss/lib'],
  ['ghe/lib', 'ghe/lib'],
])('%j can be on any server', (text, fullName) => {
  expect(locate(text)).toEqual([fullName, ...HOSTS]);
});

test('an owner that is a number is not a port', () => {
  expect(locate('git@ghe:1234/lib.git')).toEqual(['1234/lib', 'ghe']);
});

test.each([
  'https://elsewhere/oss/lib',
  'elsewhere.test/oss/lib',
  'git@elsewhere:oss/lib.git',
  'https://git.acme.test/oss/lib',
  'https://github.com@elsewhere.test/oss/lib',
])('%s is on none of the servers', address => {
  expect(locate(address)).toEqual(['oss/lib']);
});

test.each(['', 'lib', 'https://ghe/oss', 'oss/l ib', 'oss/"lib'])(
  '%j names no repository',
  text => expect(locate(text)).toBeNull(),
);
