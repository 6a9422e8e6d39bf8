import { createHarness } from '../support/harness';

async function setUp(...names) {
  const h = createHarness();
  const repos = names.map(name => h.github.addRepo(name));
  repos.forEach(repo => repo.openPull({ labels: ['Bug', 'stale'] }));
  await h.connect();
  await h.tracker.updateSettings(({ savedViews, prList }) => ({
    pinnedLabels: ['bug', 'p1'],
    hiddenLabels: ['stale'],
    prList: { ...prList, query: '-label:stale' },
    savedViews: [
      {
        id: '1',
        name: 'Bugs',
        query: 'bug label:bug OR is:draft',
        layout: null,
      },
      ...savedViews,
    ],
  }));
  const refresh = async () => {
    h.tracker.setVisible(h.items().map(({ key }) => key));
    await h.sync();
    await h.restart();
    const { settings } = h.tracker.snapshot();
    return {
      pinned: settings.pinnedLabels,
      hidden: settings.hiddenLabels,
      typed: settings.prList.query,
      view: settings.savedViews[0].query,
    };
  };
  return { repos, refresh };
}

test('a rename carries pins, hides, views and the typed filter', async () => {
  const { repos, refresh } = await setUp('acme/app');
  repos[0].label('Bug', { name: 'Real defect' });
  repos[0].label('stale', { name: 'idle' });
  expect(await refresh()).toEqual({
    pinned: ['real defect', 'p1'],
    hidden: ['idle'],
    typed: '-label:idle',
    view: 'bug label:"Real defect" OR is:draft',
  });
});

test('the old name keeps them until no repository has it', async () => {
  const { repos, refresh } = await setUp('acme/app', 'acme/web');
  repos[0].label('Bug', { name: 'defect' });
  expect(await refresh()).toMatchObject({
    pinned: ['bug', 'defect', 'p1'],
    view: 'bug label:Bug,defect OR is:draft',
  });
  repos[1].label('Bug', { name: 'defect' });
  expect(await refresh()).toMatchObject({
    pinned: ['defect', 'p1'],
    view: 'bug label:defect OR is:draft',
  });
});

test('a choice already made about the new name stands', async () => {
  const { repos, refresh } = await setUp('acme/app');
  repos[0].label('stale', { name: 'P1' });
  expect(await refresh()).toMatchObject({ pinned: ['bug', 'p1'], hidden: [] });
});

test('a new colour, a new letter case and a deletion change no choice', async () => {
  const { repos, refresh } = await setUp('acme/app');
  const before = await refresh();
  repos[0].label('Bug', { name: 'bug', color: '0e8a16' });
  repos[0].deleteLabel('stale');
  expect(await refresh()).toEqual(before);
});
