import { historySlots, readHistory } from '../../src/core/alerts';
import { wordsFor } from '../../src/platform/notifierWords';
import { createHarness } from '../support/harness';

/** A synced repository with a pull request of mine (#1), a stranger's (#2) and `issues` of strangers (#3 on), whose comments alert. I am in acme/core. */
export async function scene({ settings = {}, issues = 0 } = {}) {
  const h = createHarness();
  h.github.addTeam('acme/core', { members: ['me', 'mate'] });
  h.github.addTeam('acme/web', { members: ['ana'] });
  const repo = h.github.addRepo('acme/app');
  const mine = repo.openPull({ by: 'me', title: 'Fix login' });
  const theirs = repo.openPull({ title: 'Add search' });
  const many = Array.from({ length: issues }, () => repo.openIssue({}));
  if (issues > 0) await h.hearEverything();
  await h.tracker.updateSettings(settings);
  h.clock.advance(600_000);
  const server = await h.connect();
  const keys = (...items) => items.map(item => h.item(item).key);
  const tray = () =>
    [...h.notifier.tray.values()].map(
      ({ item, kind }) => item?.row.number ?? kind,
    );
  /** What the tray says for one of the world's items, or for 'summary' or 'digest'. */
  function words(subject) {
    const post = h.notifier.tray.get(
      subject.id ? h.item(subject).key : subject,
    );
    return post && wordsFor(post);
  }
  async function history() {
    const { servers } = h.tracker.snapshot();
    await h.tracker.store.load(servers.flatMap(({ id }) => historySlots(id)));
    return readHistory(h.tracker.store).map(
      ({ event, outcome }) => `${event.type} ${outcome}`,
    );
  }
  return { h, repo, mine, theirs, many, server, keys, tray, words, history };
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
