import { inspect } from 'node:util';
import { GITHUB_COM } from '../../src/core/github/hosts';
import { summaryHarness } from '../summary/support';

const TOKEN = 'ghp_Canary0123456789';
const LOGS = ['debug', 'error', 'info', 'log', 'trace', 'warn'];

const reply = (status, body, headers = {}) => ({
  reply: { status, headers, body: JSON.stringify(body) },
});

/** Some proxies quote the request in their answer. */
const QUOTE = `Refused "Authorization: Bearer ${TOKEN}"`;

const FAULTS = [
  ...['offline', 'timeout', 'cutOff', 'loginPage', 404, 502],
  reply(403, { message: QUOTE }),
  reply(200, { errors: [{ message: QUOTE }] }),
  reply(302, {}, { location: 'https://elsewhere.test/api/v3/user' }),
  401,
];

/** All that can be reached from a value: an error's cause, stack and hidden fields too. */
const everythingIn = value =>
  inspect(value, {
    depth: null,
    showHidden: true,
    maxArrayLength: null,
    maxStringLength: null,
  });

afterEach(() => jest.restoreAllMocks());

test('the token is in the keychain and its own server’s Authorization header, and nowhere else', async () => {
  const logs = LOGS.map(name => jest.spyOn(console, name).mock.calls);
  const { h, surfaces } = summaryHarness();
  const elsewhere = h.addWorld('elsewhere.test');
  const issue = h.github.addRepo('acme/app').openIssue({ title: 'Needle' });
  const { id } = await h.connect({ token: h.github.addToken(TOKEN) });
  issue.comment('other', 'Hi @me');
  await h.sync();

  const { items, repos, servers } = h.tracker;
  const account = { bases: GITHUB_COM, token: TOKEN, label: '', enabled: true };
  const calls = [
    () => servers.verify(account),
    () => servers.add(account),
    () => servers.update(id, account),
    () => repos.add(id, 'acme/app'),
    () => items.refresh(h.item(issue).key),
  ];
  const errors = [];
  const states = [];
  const failEverything = async () => {
    for (const call of calls) errors.push(await call().catch(error => error));
    const run = await h.sync({ watchList: true });
    states.push(run, new Map(h.storage.values), h.tracker.snapshot());
  };
  const keychain = ['get', 'set'].map(name =>
    jest.spyOn(h.secrets, name).mockRejectedValue(new Error(TOKEN)),
  );
  await failEverything();
  keychain.forEach(spy => spy.mockRestore());
  // Testing a typed token needs no keychain, so that one call went well.
  errors.shift();
  for (const fault of FAULTS) {
    h.github.failAlways(fault);
    await failEverything();
    h.github.clearFaults();
  }

  expect(new Set(errors.map(({ name }) => name))).toEqual(
    new Set(['TrackerError']),
  );
  const { posts } = h.notifier;
  const outlets = {
    states,
    posts,
    summary: surfaces.json,
    index: surfaces.index,
  };
  for (const name of Object.keys(outlets))
    expect([name, everythingIn(outlets[name])]).toEqual([
      name,
      expect.stringContaining('Needle'),
    ]);
  expect(elsewhere.requests).not.toEqual([]);
  const sent = h.github.requests.map(({ url, headers, requestBody }) => [
    url,
    { ...headers, authorization: undefined },
    requestBody,
  ]);
  const places = { ...outlets, errors, logs, sent, away: elsewhere.requests };
  expect(
    Object.keys(places).filter(name =>
      /Canary/.test(everythingIn(places[name])),
    ),
  ).toEqual([]);
  expect([...h.secrets.values.values()]).toEqual([TOKEN]);
});
