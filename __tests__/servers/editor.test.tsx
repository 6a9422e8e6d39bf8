import { screen } from '@testing-library/react-native';
import { QuickStartScreen } from '../../src/features/onboarding/screens/QuickStartScreen';
import { ServerEditScreen } from '../../src/features/servers/screens/ServerEditScreen';
import { ServersScreen } from '../../src/features/servers/screens/ServersScreen';
import { createHarness } from '../support/harness';
import { holdAnswers, press, show, type } from './show';

let h;
beforeEach(() => {
  h = createHarness();
  h.clock.time = Date.now();
  h.github.addToken('ghp_ada', { login: 'ada' });
});

const servers = () => h.tracker.snapshot().servers;
const showServers = () =>
  show(h, { Servers: ServersScreen, ServerEdit: ServerEditScreen });
const MY_SERVER = /github\.com \(me\)/;

describe.each([
  ['a new server', 'Add server', 'ghp_ada'],
  ['a new token', MY_SERVER, 'ghp_new'],
])('going back during a slow save of %s', (_, opener, token) => {
  let before, answer;
  beforeEach(async () => {
    h.github.addToken('ghp_new', { login: 'me' });
    await h.connect();
    before = servers();
    await showServers();
    await press(opener);
    await type('Token', token);
    answer = holdAnswers(h.github);
    await press('Save');
    await press('Back');
  });

  test('saves nothing after Discard', async () => {
    await press('Discard');
    await answer();
    expect(servers()).toEqual(before);
    expect(screen.queryByLabelText('Token')).toBeNull();
  });

  test('saves nothing behind the question, and Save works afterwards', async () => {
    await answer();
    await press('Keep editing');
    expect(servers()).toEqual(before);
    expect(screen.queryByText('Try again')).toBeNull();

    await press('Save');
    expect(await h.secrets.get(servers().at(-1).tokenRef)).toBe(token);
  });
});

test('another account’s token says what is lost, and returns to Servers', async () => {
  const { id } = await h.connect();
  await showServers();
  await press(MY_SERVER);
  await type('Token', 'ghp_ada');
  await press('Save');
  expect(screen.getByText(/belongs to ada, not me.*mutes/)).toBeTruthy();
  await press('Switch account');

  expect(screen.getByText('github.com (ada)')).toBeTruthy();
  expect(screen.queryByLabelText('Token')).toBeNull();
  expect(servers().map(server => server.id === id)).toEqual([false]);
});

test('a team that is switched off no longer makes it my turn', async () => {
  h.github.addTeam('acme/everyone');
  h.github.addTeam('acme/core', { members: ['me'], parent: 'acme/everyone' });
  const repo = h.github.addRepo('acme/app');
  repo.openPull({ reviewers: ['acme/everyone'] });
  repo.openPull({ reviewers: ['acme/core'] });
  await h.connect();
  await showServers();
  await press(MY_SERVER);
  const turns = () => h.tracker.snapshot().totals.turns.pr;

  await press('@acme/everyone', 'switch');
  expect(screen.getByLabelText('@acme/everyone')).not.toBeChecked();
  expect(turns()).toBe(1);
  await press('@acme/everyone', 'switch');
  expect(turns()).toBe(2);
});

test('a pause of REST alone shows on Servers', async () => {
  h.github.quota('core').remaining = 50;
  await h.connect();
  await showServers();
  expect(screen.getByText(/paused until .*Items still sync/)).toBeTruthy();
});

test.each([502, 'loginPage', 'offline'])(
  'Quick start offers to try again after %s',
  async fault => {
    await h.tracker.open();
    await show(h, { QuickStart: QuickStartScreen });
    h.github.fail(fault);
    await type('Token', 'ghp_fake');
    await press('Connect');
    expect(screen.queryByText(/next sync/)).toBeNull();
    expect(servers()).toEqual([]);

    await press('Try again');
    expect(servers()).toMatchObject([{ login: 'me' }]);
  },
);
