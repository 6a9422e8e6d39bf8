import { summarizer } from '../../src/core/summary/summary';
import { SECTIONS } from '../../src/core/model/item';
import { parseLink } from '../../src/core/model/link';
import { setLanguage, t } from '../../src/i18n';
import { HOUR } from '../support/harness';
import { makeItem } from '../support/makeItem';
import { connected, summaryHarness, hide } from './support';

const titles = items => items.map(({ title }) => title);
const counts = ({ unread, pulls, issues }) =>
  [unread, pulls, issues].map(({ value }) => value);

afterEach(() => setLanguage('en'));

describe('the widget', () => {
  it('has no summary before a server exists, and none once the last is deleted', async () => {
    const fresh = summaryHarness();
    await fresh.h.tracker.open();
    expect(fresh.surfaces.takeLog()).not.toContain('summary');

    const { h, surfaces, server } = await connected();
    await h.tracker.servers.remove(server.id);
    expect(surfaces).toMatchObject({ json: '', syncedAt: 0 });
  });

  it('counts what is open and lists the three latest, each with its link', async () => {
    const { h, surfaces, app, typo } = await connected();
    const added = app.openIssue({ title: 'Dark mode' });
    h.clock.advance(1000);
    typo.merge('other');
    await h.sync();

    const { latest } = surfaces.summary();
    expect(counts(surfaces.summary())).toEqual([0, 1, 2]);
    expect(titles(latest)).toEqual([
      'Mend a typo',
      'Dark mode',
      'Crash on start',
    ]);
    expect(latest[1].reference).toBe('acme/app#3');
    expect(parseLink(latest[1].link)).toBe(h.item(added).key);
  });

  it('goes 5, 2, 0 with the badge as items are read, with no sync', async () => {
    const { h, surfaces, login, crash } = await connected();
    [login, login, login, crash, crash].forEach(item =>
      item.comment('other', 'Hi'),
    );
    await h.sync();
    const seen = () => [surfaces.summary().unread.value, h.badge()];

    expect(seen()).toEqual([5, 5]);
    await h.tracker.items.markRead([h.item(login).key]);
    expect(seen()).toEqual([2, 2]);
    await h.tracker.items.markRead([h.item(crash).key]);
    expect(seen()).toEqual([0, 0]);
  });

  it('counts My turn over both kinds, and follows Done with no sync', async () => {
    const { h, surfaces, app } = await connected();
    const review = app.openPull({ reviewers: ['me'] });
    app.openIssue({ assignees: ['me'] });
    await h.sync();
    expect(surfaces.summary().turns).toEqual({ label: 'My turn', value: 2 });
    await h.tracker.items.setDone([h.item(review).key], true);
    expect(surfaces.summary().turns.value).toBe(1);
  });

  it('leaves out a muted item, and a snoozed one until it wakes', async () => {
    const { h, surfaces, login, crash } = await connected();
    login.comment('other', 'Hi');
    crash.comment('other', 'Hi');
    await h.sync();
    await h.tracker.items.setMuted([h.item(login).key], true);
    await h.tracker.items.snooze([h.item(crash).key], h.clock.time + HOUR);

    expect(counts(surfaces.summary())).toEqual([0, 2, 1]);
    expect(titles(surfaces.summary().latest)).toEqual(['Mend a typo']);
    expect(surfaces.summary().attention).toEqual([]);

    h.clock.advance(HOUR + 1);
    await h.tracker.tick();
    expect(titles(surfaces.summary().attention)).toEqual(['Crash on start']);
  });

  it('drops a hidden repository at once, from the watch too', async () => {
    const { h, surfaces, login } = await connected();
    login.comment('other', 'Hi');
    await h.sync();
    await hide(h, 'acme/app');

    expect(counts(surfaces.summary())).toEqual([0, 1, 0]);
    expect(surfaces.json).not.toContain('acme/app');
  });

  it('takes the age of the server that synced longest ago', async () => {
    const { h, surfaces, server } = await connected();
    h.addWorld('git.acme.test')
      .addRepo('corp/tool')
      .openIssue({ title: 'Slow' });
    const company = await h.connect({ host: 'git.acme.test' });
    h.github.failAlways('timeout');
    await h.sync();
    expect(h.status(server).lastSyncAt).toBeLessThan(
      h.status(company).lastSyncAt,
    );
    expect(surfaces.syncedAt).toBe(h.status(server).lastSyncAt);

    await h.tracker.servers.remove(server.id);
    expect(surfaces.syncedAt).toBe(h.status(company).lastSyncAt);
    expect(titles(surfaces.summary().latest)).toEqual(['Slow']);
  });
});

describe('the watch', () => {
  it('has counts per section, then items with unread comments', async () => {
    const { h, surfaces, crash } = await connected();
    expect(surfaces.summary().attentionNote).toBe('Nothing new');
    crash.comment('other', 'Me too');
    await h.sync();

    expect(surfaces.summary()).toMatchObject({
      sections: [
        { label: 'Mine', total: 1, status: '' },
        { label: 'Others', total: 2, status: '1 unread' },
      ],
      attention: [{ title: 'Crash on start', unread: 1, ci: 'absent' }],
      attentionNote: '',
    });
  });

  it('shows an item whose CI changed until it is read', async () => {
    const { h, surfaces, app } = await connected();
    const pull = app.openPull({ by: 'me', title: 'Add cache' });
    pull.status('build', 'PENDING');
    await h.sync();
    expect(surfaces.summary().attention).toEqual([]);

    pull.status('build', 'FAILURE');
    await h.sync();
    expect(surfaces.summary().attention).toMatchObject([
      { title: 'Add cache', unread: 0, ci: 'failure', status: 'CI failure' },
    ]);

    await h.tracker.items.markRead([h.item(pull).key]);
    expect(surfaces.summary().attention).toEqual([]);
  });
});

describe('the summary', () => {
  it('holds no token or text, and no titles of a server that hides them', async () => {
    const { h, surfaces, server, login } = await connected();
    login.comment('other', 'The password is swordfish');
    await h.sync();
    expect(surfaces.json).toContain('Fix login');
    expect(surfaces.json).not.toMatch(/swordfish|ghp_fake/);

    await h.tracker.updateSettings({ privateServers: [server.id] });
    expect(surfaces.json).not.toMatch(/Fix login|Crash|typo/);
    expect(surfaces.summary().attention).toMatchObject([
      { title: 'Pull request', reference: 'acme/app#1', unread: 1 },
    ]);
  });

  it('is not written by an idle sync or a restart, which send only the age', async () => {
    const { h, surfaces } = await connected();
    h.storage.clearLog();
    await h.sync();
    expect(surfaces.takeLog()).toEqual(['age']);
    await h.restart();
    await h.tracker.tick();
    expect(surfaces.takeLog()).toEqual(['age']);
    expect(h.storage.writes.filter(key => key.startsWith('search/'))).toEqual(
      [],
    );
  });

  it('replaces a stored one that is corrupt at the next start', async () => {
    const { h, surfaces } = await connected();
    surfaces.json = surfaces.json.slice(0, 50);
    await h.restart();
    await h.tracker.tick();
    expect(counts(surfaces.summary())).toEqual([0, 2, 1]);
  });

  it('is written again after a failure, which does not hold up search', async () => {
    const { h, surfaces } = await connected();
    jest
      .spyOn(surfaces, 'writeSummary')
      .mockRejectedValueOnce(new Error('full'));
    await h.tracker.repos.setVisibility([h.repo('acme/docs')], 'pr', 'hidden');
    expect(surfaces.json).toContain('Mend a typo');
    expect(surfaces.titles()).not.toContain('Mend a typo');

    await h.tracker.tick();
    expect(surfaces.json).not.toContain('Mend a typo');
  });

  it('follows the language', async () => {
    const { h, surfaces } = await connected();
    setLanguage('zh');
    await h.tracker.tick();
    expect(surfaces.summary()).toMatchObject({
      locale: 'zh-Hans',
      unread: { label: '未读' },
    });
  });

  it.each(['🔑', '汉', '\u0001'])(
    'stays under 32 KB with 20,000 unread items titled %j at full length',
    character => {
      const pr = Array.from({ length: 20_000 }, (_, index) =>
        makeItem({
          server: { id: '0f8fad5b-d9cb-469f-a165-70867728950e' },
          repo: { fullName: `${'o'.repeat(39)}/${'r'.repeat(100)}` },
          row: {
            id: `${'N'.repeat(60)}${index}`,
            title: `a${character.repeat(255)}`,
          },
          section: SECTIONS[index % SECTIONS.length],
          unreadCount: 9999,
          ci: 'failure',
        }),
      );
      const summary = summarizer(t)({
        items: { pr, issue: [] },
        totals: {
          unread: { pr: 9999 * pr.length, issue: 0 },
          turns: { pr: pr.length, issue: 0 },
        },
        settings: { privateServers: [] },
      });
      expect(Buffer.byteLength(JSON.stringify(summary))).toBeLessThan(32_000);
      expect(summary.attentionNote).toBe('19980 more on your phone');
      expect(summary.latest[0].title).toBe(`a${character.repeat(98)}…`);
    },
  );
});
