import { historySlot, readHistory } from '../../src/core/alerts';
import { createHarness } from '../support/harness';

/** A synced repository with a pull request of mine (#1), a stranger's (#2) and `issues` of strangers (#3 on). */
export async function scene({ settings = {}, issues = 0 } = {}) {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  const mine = repo.openPull({ by: 'me', title: 'Fix login' });
  const theirs = repo.openPull({ title: 'Add search' });
  const many = Array.from({ length: issues }, () => repo.openIssue({}));
  await h.tracker.updateSettings(settings);
  h.clock.advance(600_000);
  const server = await h.connect();
  const keys = (...items) => items.map(item => h.item(item).key);
  const tray = () =>
    [...h.notifier.tray.values()].map(
      ({ item, kind }) => item?.row.number ?? kind,
    );
  async function history() {
    const { servers } = h.tracker.snapshot();
    await h.tracker.store.load(servers.map(historySlot));
    return readHistory(h.tracker.store, servers).map(
      ({ event, outcome }) => `${event} ${outcome}`,
    );
  }
  return { h, repo, mine, theirs, many, server, keys, tray, history };
}

/** Quiet hours that began ten minutes ago and end in about an hour, whatever the time zone. */
export function quietForAnHour(now) {
  const minute = offset => {
    const time = new Date(now + offset * 60_000);
    return time.getHours() * 60 + time.getMinutes();
  };
  return {
    quietHours: true,
    quietWeek: Array(7).fill({ from: minute(-10), to: minute(60) }),
  };
}
