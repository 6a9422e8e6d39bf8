import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { createHarness } from '../support/harness';
import { press, row, showLists, withFourPulls } from './showLists';

beforeEach(() => onlineManager.setOnline(true));

const after = change => async () => {
  const { h } = await withFourPulls();
  await change(h, h.tracker);
  return h;
};

const firstSync = prepare => async () => {
  const h = createHarness();
  prepare(h.github);
  await h.connect();
  return h;
};

test.each([
  ['Nothing here — add repositories in Settings.', firstSync(() => {})],
  [
    'No pull requests in these repositories',
    firstSync(github => github.addRepo('acme/app').openIssue()),
  ],
  [
    'The first sync failed',
    firstSync(github => {
      github.addRepo('acme/app').openPull();
      github.failAlways('timeout', {
        when: ({ path }) => !path.endsWith('/user'),
      });
    }),
  ],
  ['The sync has not finished', after((_, tracker) => tracker.clearCache())],
  [
    'Reading your repositories',
    after(async (_, tracker) => {
      await tracker.clearCache();
      const syncing = { ...tracker.snapshot(), syncing: true };
      jest.spyOn(tracker, 'snapshot').mockReturnValue(syncing);
    }),
  ],
  [
    'You are offline, with nothing saved',
    after((_, tracker) => {
      onlineManager.setOnline(false);
      return tracker.clearCache();
    }),
  ],
  [
    'Every server is off',
    after((_, tracker) => {
      const [server] = tracker.snapshot().servers;
      return tracker.servers.update(server.id, {
        bases: server,
        label: '',
        enabled: false,
      });
    }),
  ],
  [
    'Every repository is hidden',
    after((h, { repos }) =>
      repos.setVisibility([h.repo('acme/app')], 'pr', 'hidden'),
    ),
  ],
  [
    'Everything is in a hidden section',
    after((_, tracker) => tracker.updateSettings({ hiddenSections: ['mine'] })),
  ],
])('an empty list can say "%s"', async (title, prepare) => {
  await showLists(await prepare());
  expect(screen.getByText(title)).toBeTruthy();
});

test('an empty My turn leads to what waits on others, and to the other tab', async () => {
  const { h, repo } = await withFourPulls();
  repo.openIssue({ assignees: ['me'] });
  await h.sync();
  await showLists(h);
  await press('My turn');
  expect(screen.getByText('All caught up')).toBeTruthy();
  expect(
    screen.getByText('4 pull requests are waiting on others.'),
  ).toBeTruthy();

  await press('See what is waiting');
  expect(screen.getAllByTestId(/^row:/)).toHaveLength(4);
  await press('My turn');
  await press('1 issue needs you');
  expect(row(5)).toBeTruthy();
});
