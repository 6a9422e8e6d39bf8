import { parseLink } from '../../src/core/model/link';
import { workloadS } from '../../tools/fake-github';
import { connected, summaryHarness, hide } from './support';

const ALL = ['Crash on start', 'Fix login', 'Mend a typo'];
const searches = surfaces =>
  surfaces.takeLog().filter(line => /^(search|clear)/.test(line));
const searchKeys = keys => [...keys].filter(key => key.startsWith('search/'));

describe('an index with no limit', () => {
  it('holds the title, number and repository of each item, under its link', async () => {
    const { h, surfaces, typo } = await connected();
    const entry = [...surfaces.index.values()].find(
      ({ link }) => parseLink(link) === h.item(typo).key,
    );
    expect(entry).toMatchObject({
      title: 'Mend a typo',
      reference: 'acme/docs#1',
    });
    expect(surfaces.titles()).toEqual(ALL);
  });

  it('loses a repository that is set to Hidden, at once and after a sync (acceptance check 6)', async () => {
    const { h, surfaces, crash } = await connected();
    await hide(h, 'acme/app');
    expect(surfaces.titles()).toEqual(['Mend a typo']);

    crash.comment('other', 'Still there?');
    await h.sync();
    expect(h.items().map(({ row }) => row.title)).toEqual(['Mend a typo']);
    expect(surfaces.titles()).toEqual(['Mend a typo']);
  });

  it('is not brought up to date by each action during a first sync', async () => {
    const { h, surfaces } = summaryHarness();
    workloadS(h.github);
    const actions = [];
    h.github.beforeRequest = () => {
      if (h.tracker.snapshot().progress) actions.push(h.tracker.tick());
    };
    const sizesMeanwhile = new Set();
    surfaces.afterSearch = () => {
      if (h.tracker.snapshot().progress)
        sizesMeanwhile.add(surfaces.index.size);
    };
    await h.connect();
    await Promise.all(actions);
    expect(actions.length).toBeGreaterThan(5);
    expect(sizesMeanwhile.size).toBe(1);
    expect(surfaces.index.size).toBe(h.items().length);
  });

  it("loses a deleted server's entries, and keeps another's with the same ids", async () => {
    const { h, surfaces, server } = await connected();
    h.addWorld('git.acme.test')
      .addRepo('acme/app')
      .openPull({ title: 'Theirs' });
    await h.connect({ host: 'git.acme.test' });
    expect(surfaces.titles()).toEqual([...ALL, 'Theirs']);

    await h.tracker.servers.remove(server.id);
    expect(surfaces.titles()).toEqual(['Theirs']);
  });

  it('is sent only what differs, and nothing for a comment, a read or a mute', async () => {
    const { h, surfaces, app, login, crash } = await connected();
    login.comment('other', 'Hi');
    await h.sync();
    await h.tracker.items.markRead([h.item(login).key]);
    await h.tracker.items.setMuted([h.item(crash).key], true);
    expect(searches(surfaces)).toEqual([]);

    await h.restart();
    login.retitle('Fix logout');
    app.openIssue({ title: 'New' });
    await h.sync();
    expect(searches(surfaces)).toEqual(['search +2 -0']);
    expect(surfaces.titles()).toEqual([
      'Crash on start',
      'Fix logout',
      'Mend a typo',
      'New',
    ]);
  });

  it('loses the titles of a server that hides them', async () => {
    const { h, surfaces, server } = await connected();
    await h.tracker.updateSettings({ privateServers: [server.id] });
    expect(surfaces.titles()).toEqual([
      'Issue',
      'Pull request',
      'Pull request',
    ]);
  });

  it('comes back whole after Clear cache', async () => {
    const { h, surfaces } = await connected();
    await h.tracker.clearCache();
    await h.sync();
    expect(surfaces.titles()).toEqual(ALL);
  });
});

describe('the record of what was sent', () => {
  const kill = () => {
    throw new Error('killed');
  };

  it('knows of an entry whose sending was cut short, so hiding still removes it', async () => {
    const { h, surfaces, docs } = await connected();
    docs.openPull({ title: 'Secret plan' });
    surfaces.afterSearch = kill;
    await h.sync();
    expect(surfaces.titles()).toContain('Secret plan');

    await h.restart();
    await h.tracker.tick();
    surfaces.afterSearch = undefined;
    await hide(h, 'acme/docs');
    expect(surfaces.titles()).toEqual(['Crash on start', 'Fix login']);
  });

  it('sends an entry again whose removal was cut short', async () => {
    const { h, surfaces, server } = await connected();
    const enable = enabled =>
      h.tracker.servers.update(server.id, {
        bases: server,
        label: '',
        enabled,
      });
    surfaces.afterSearch = kill;
    await enable(false);
    expect(surfaces.titles()).toEqual([]);

    surfaces.afterSearch = undefined;
    await enable(true);
    expect(surfaces.titles()).toEqual(ALL);
  });

  it.each([
    ['sums', key => key === 'search/sums'],
    ['pages', key => key !== 'search/sums'],
  ])('starts over when its %s are damaged', async (_, isDamaged) => {
    const { h, surfaces } = await connected();
    for (const key of searchKeys(h.storage.values.keys()).filter(isDamaged)) {
      h.storage.values.set(key, '{"cut');
    }
    await h.restart();
    await hide(h, 'acme/app');
    expect(searches(surfaces)).toContain('clear');
    expect(surfaces.titles()).toEqual(['Mend a typo']);
  });
});

describe('2,000 items', () => {
  it('go in batches over several passes if the index is slow; then a change is small, and a removal never waits', async () => {
    const { h, surfaces } = summaryHarness();
    workloadS(h.github);
    surfaces.afterSearch = () => h.clock.advance(2000);
    const server = await h.connect();
    expect(surfaces.index.size).toBeLessThan(2000);
    for (let pass = 0; pass < 4; pass += 1) await h.tracker.tick();
    expect(searches(surfaces)).toEqual([
      'clear',
      ...Array(4).fill('search +500 -0'),
    ]);

    h.storage.clearLog();
    await h.restart();
    await h.tracker.tick();
    expect(searchKeys(h.storage.reads)).toEqual(['search/sums']);

    h.github.repos[0].openIssue({ title: 'One more' });
    await h.sync();
    const written = new Set(searchKeys(h.storage.writes));
    const bytes = [...written]
      .map(key => h.storage.values.get(key))
      .join('').length;
    expect(written.size).toBe(2);
    expect(bytes).toBeLessThan(4000);

    await h.tracker.servers.remove(server.id);
    expect(surfaces.index.size).toBe(0);
  });
});

describe('an index with a limit', () => {
  const ranked = surfaces =>
    [...surfaces.index.values()]
      .sort((a, b) => a.rank - b.rank)
      .map(({ title }) => title);

  it('holds the most relevant: news, then what involves me, then the latest', async () => {
    const { h, surfaces, login, crash } = await connected(2);
    expect(ranked(surfaces)).toEqual(['Fix login', 'Mend a typo']);

    crash.comment('other', 'Me too');
    await h.sync();
    expect(ranked(surfaces)).toEqual(['Crash on start', 'Fix login']);

    await h.tracker.items.setMuted([h.item(login).key], true);
    expect(ranked(surfaces)).toEqual(['Crash on start', 'Mend a typo']);

    await hide(h, 'acme/app');
    expect(ranked(surfaces)).toEqual(['Mend a typo']);
  });
});
