import * as v from 'valibot';
import { GITHUB_COM, parseHost } from '../../src/core/github/hosts';
import { serverSchema, valuesOf } from '../../src/shared/serverForm/schema';

const parse = (values, mayOmitToken = false) =>
  v.safeParse(
    serverSchema(() => mayOmitToken),
    {
      ...valuesOf(undefined),
      ...values,
    },
  );

const faultyFields = result => result.issues.map(v.getDotPath);

test('a bad host and an empty token are reported together', () => {
  expect(faultyFields(parse({ type: 'enterprise', host: 'a b' }))).toEqual([
    'host',
    'token',
  ]);
});

test('a host left in the hidden field does not count for GitHub', () => {
  expect(parse({ host: 'http://old', token: ' ghp_x\n' }).output).toEqual({
    bases: GITHUB_COM,
    token: 'ghp_x',
    label: '',
    enabled: true,
  });
});

test('only a blank token keeps the saved one', () => {
  expect(parse({ token: '  ' }, true).output.token).toBe('');
  expect(faultyFields(parse({ token: 'ghp_a b' }, true))).toEqual(['token']);
});

test.each(['github.com', 'git.acme.test:8443', 'corp.ghe.com', '[::1]:444'])(
  'an untouched form for %s keeps its addresses',
  host => {
    const bases = parseHost(host);
    const values = valuesOf({ ...bases, label: 'Work', enabled: false });
    expect(parse(values, true).output).toEqual({
      bases,
      token: '',
      label: 'Work',
      enabled: false,
    });
  },
);
