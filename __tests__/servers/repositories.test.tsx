import { act, fireEvent, screen } from '@testing-library/react-native';
import { RunsCard } from '../../src/features/health/components/RunsCard';
import { RepositoriesScreen } from '../../src/features/repositories/screens/RepositoriesScreen';
import { wordsFor } from '../../src/platform/notifierWords';
import { createHarness } from '../support/harness';
import { holdAnswers, press, settle, show, type } from './show';

let h, lib;
beforeEach(() => {
  h = createHarness();
  lib = h.github.addRepo('oss/lib', { watched: false });
});

const showRepositories = () => show(h, { Repositories: RepositoriesScreen });
const row = () => screen.getByTestId('repo:oss/lib');

async function add(text) {
  await showRepositories();
  await press('Add repository');
  await type('Name or address', text);
  await press('Add');
}

describe('a repository that I do not watch', () => {
  const forPulls = name => screen.getAllByRole('radio', { name })[0];
  async function pick(name) {
    await fireEvent.press(forPulls(name));
    await settle();
    await act(() => h.sync());
  }
  beforeEach(() => {
    lib.openPull({ by: 'me' });
    lib.openPull();
  });

  test.each([
    ['found', false],
    ['unwatched', true],
  ])(
    'is marked, and can be set to All or hidden: %s',
    async (origin, watchedAtFirst) => {
      lib.watched = watchedAtFirst;
      await h.connect();
      lib.watched = false;
      await h.sync({ watchList: true });
      expect(h.repo('oss/lib').origin).toBe(origin);
      await showRepositories();
      expect(row()).toHaveTextContent(
        /Not watched.*Pull Requests: Mine & participated/,
      );
      expect(screen.queryByText(/watch no repositories/)).toBeNull();

      await press(/oss\/lib/);
      expect(forPulls('Mine & participated')).toBeChecked();
      await pick('All');
      expect(h.items()).toHaveLength(2);
      await pick('Hidden');
      expect(h.items()).toEqual([]);
      await press('Done');
      expect(row()).toHaveTextContent(/Pull Requests: Hidden · Issues: Mine/);
    },
  );

  test('says why it lists nothing while search is off', async () => {
    await h.connect();
    await h.tracker.repos.setVisibility([h.repo('oss/lib')], 'issue', 'all');
    await h.tracker.updateSettings({ syncInvolved: false });
    await showRepositories();
    expect(row()).toHaveTextContent(/Pull Requests: Hidden · Issues: All/);

    await press(/oss\/lib/);
    expect(forPulls('Mine & participated')).toBeDisabled();
    expect(screen.getByText(/needs the sync option/)).toBeTruthy();
  });
});

describe('Add repository', () => {
  test('asks only the server that an address names', async () => {
    const host = 'git.acme.test:8443';
    const company = h.addWorld(host);
    company.addRepo('oss/lib', { watched: false });
    await h.connect();
    const { id } = await h.connect({ host });
    h.github.clearLog();
    await add('git@git.acme.test:oss/lib.git');

    expect(h.repo('oss/lib').serverId).toBe(id);
    expect(h.github.requests).toEqual([]);
  });

  test.each([
    [['pr', 'issue'], 'Added oss/lib'],
    [['issue'], 'Added oss/lib'],
    [[], 'oss/lib is already in your list'],
  ])('shows a watched one with %j hidden', async (kinds, message) => {
    lib.watched = true;
    await h.connect();
    for (const kind of kinds)
      await h.tracker.repos.setVisibility([h.repo('oss/lib')], kind, 'hidden');
    await add('oss/lib');

    expect(row()).toHaveTextContent(/Pull Requests: All · Issues: All/);
    expect(await screen.findByText(message)).toBeTruthy();
  });

  test('adds nothing after Cancel', async () => {
    await h.connect();
    const answer = holdAnswers(h.github);
    await add('oss/lib');
    await press('Cancel');
    await answer();
    expect(h.repo('oss/lib')).toBeUndefined();
  });

  test('names a disabled server', async () => {
    const server = await h.connect();
    await h.tracker.servers.update(server.id, {
      bases: server,
      label: 'Home',
      enabled: false,
    });
    await add('https://github.com/oss/lib');
    expect(screen.getByText(/Home \(me\) is disabled/)).toBeTruthy();
  });
});

test('Refresh watchlist does not claim success while REST is paused', async () => {
  h.github.quota('core').remaining = 50;
  await h.connect();
  await showRepositories();
  await press('Refresh watchlist');
  expect(await screen.findByText(/\(me\): Paused by/)).toBeTruthy();
});

describe('with two accounts on one host, the expired one is named', () => {
  const message = 'github.com (ada): Token invalid or expired';
  beforeEach(async () => {
    h.github.addToken('ghp_ada', { login: 'ada' });
    await h.connect();
    await h.connect({ token: 'ghp_ada' });
    h.github.revokeToken('ghp_ada');
  });

  test('by Refresh watchlist', async () => {
    await showRepositories();
    await press('Refresh watchlist');
    expect(await screen.findByText(message)).toBeTruthy();
  });

  test('in its alert', async () => {
    await h.sync();
    const [alert] = h.notifier.takeSounds();
    expect(wordsFor(alert).body).toContain('github.com (ada)');
  });

  test('in Sync health', async () => {
    await h.sync();
    await h.restart();
    await show(h, { SyncHealth: RunsCard });
    expect(await screen.findByText(message)).toBeTruthy();
  });
});
