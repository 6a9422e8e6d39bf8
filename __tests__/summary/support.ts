import * as v from 'valibot';
import { followSummary } from '../../src/core/summary';
import { summarySchema } from '../../src/core/summary/schema';
import { t } from '../../src/i18n';
import { createHarness } from '../support/harness';

/** The widget's store and a search index in memory. Both outlast a restart, as the system's do. */
export function memorySurfaces(limit = Infinity) {
  const surfaces = {
    json: '',
    syncedAt: 0,
    index: new Map(),
    /** Each pinned shortcut's title by link, or null if it is disabled. */
    pinned: new Map(),
    /** The writes since this was last emptied. */
    log: [],
    /** Called once a change to the index has taken effect; throw to lose the answer. */
    afterSearch: undefined,

    summary: () =>
      v.parse(v.strictObject(summarySchema.entries), JSON.parse(surfaces.json)),
    titles: () => [...surfaces.index.values()].map(({ title }) => title).sort(),
    takeLog: () => surfaces.log.splice(0),

    readSummary: async () => surfaces.json,
    async writeSummary(json) {
      surfaces.json = json;
      surfaces.log.push('summary');
    },
    async writeSyncedAt(time) {
      surfaces.syncedAt = time;
      surfaces.log.push('age');
    },
    searchLimit: () => limit,
    async updateSearch(entries, removed) {
      removed.forEach(link => surfaces.index.delete(link));
      entries.forEach(entry => surfaces.index.set(entry.link, entry));
      surfaces.log.push(`search +${entries.length} -${removed.length}`);
      surfaces.afterSearch?.();
    },
    pinnedLinks: async () => [...surfaces.pinned.keys()],
    async updatePinned(entries, removed) {
      entries.forEach(({ link, title }) => surfaces.pinned.set(link, title));
      removed.forEach(link => surfaces.pinned.set(link, null));
    },
    async clearSearch() {
      surfaces.index.clear();
      surfaces.log.push('clear');
    },
  };
  return surfaces;
}

/** The harness with the surfaces following its tracker, after each restart too. */
export function summaryHarness(limit) {
  const h = createHarness();
  const surfaces = memorySurfaces(limit);
  const { start } = h;
  h.start = () => {
    followSummary(start(), surfaces, t);
    return h.tracker;
  };
  h.start();
  return { h, surfaces };
}

/** One pull request of mine and two of others' items, opened a minute apart, and synced. */
export async function connected(limit) {
  const { h, surfaces } = summaryHarness(limit);
  const app = h.github.addRepo('acme/app');
  const docs = h.github.addRepo('acme/docs');
  const minutesAgo = (minutes, act) => h.github.ago(minutes * 60_000, act);
  const login = minutesAgo(3, () =>
    app.openPull({ by: 'me', title: 'Fix login' }),
  );
  const crash = minutesAgo(2, () => app.openIssue({ title: 'Crash on start' }));
  const typo = minutesAgo(1, () => docs.openPull({ title: 'Mend a typo' }));
  const server = await h.connect();
  await h.sync();
  surfaces.takeLog();
  return { h, surfaces, server, app, docs, login, crash, typo };
}

export async function hide(h, fullName) {
  for (const kind of ['pr', 'issue']) {
    await h.tracker.repos.setVisibility([h.repo(fullName)], kind, 'hidden');
  }
}
