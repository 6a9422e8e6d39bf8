import { parseHost } from '../../../src/core/github/hosts';
import { DAY, HOUR } from '../../support/harness';

const keysOf = (h, ...items) => items.map(item => h.item(item).key);

/** Items in every section and for every turn that release 1 knew, with marks and alerts. */
async function inUse(h) {
  const app = h.github.addRepo('acme/app');
  const noisy = h.github.addRepo('acme/noisy');
  const shelved = h.github.addRepo('acme/shelved');
  const w = {
    app,
    failing: app.openPull({ by: 'me' }).check('build', 'IN_PROGRESS'),
    building: app.openPull({ by: 'me' }).check('build', 'IN_PROGRESS'),
    rejected: app.openPull({ by: 'me', number: 13 }),
    merged: app.openPull({ by: 'me' }),
    askedLongAgo: app.openPull({ number: 30 }).requestReview('me'),
    asked: app.openPull(),
    mention: app.openIssue({ number: 63 }),
    answered: app.openIssue({ body: 'What about it, @me?' }),
    assigned: app.openIssue(),
    read: app.openIssue({ number: 800 }).label('bug'),
    muted: app.openIssue(),
    snoozed: app.openIssue(),
    flagged: app.openIssue(),
    expired: app.openIssue(),
    silenced: noisy.openIssue({ by: 'me' }),
    hidden: shelved.openIssue(),
  };
  w.answered.comment('me', 'Fine');
  h.clock.advance(HOUR);
  const server = await h.connect();
  await h.tracker.updateSettings({ syncReviews: true, alertComment: 'all' });
  const { items, repos } = h.tracker;

  w.expired.comment('other', 'Fixed');
  w.expired.close();
  await h.sync();
  await items.markRead(keysOf(h, w.expired));
  await items.setMuted(keysOf(h, w.muted, w.hidden), true);
  await repos.setVisibility([h.repo('acme/shelved')], 'issue', 'hidden');
  await h.silence(h.repo('acme/noisy'));
  h.clock.advance(8 * DAY);
  await h.sync();

  w.failing.check('build', 'FAILURE');
  w.rejected.review('ada', 'CHANGES_REQUESTED', { body: 'Not yet' });
  w.merged.merge('ada');
  w.asked.requestReview('me');
  w.mention.comment('ada', 'Over to @me');
  w.assigned.assign('me');
  h.clock.advance(1000);
  w.assigned.comment('me', 'On it');
  for (const item of [w.read, w.muted, w.snoozed, w.silenced])
    item.comment('other', 'Hello');
  await h.sync();
  await items.markRead(keysOf(h, w.read, w.assigned));
  await items.snooze(keysOf(h, w.snoozed), h.clock.now() + 3 * DAY);
  await items.markUnread(keysOf(h, w.flagged));
  await h.sync();
  return { ...w, server };
}

const after = change => async h => {
  const w = await inUse(h);
  return { ...w, ...(await change(h, w)) };
};

/** Each leaves a device in some state. Release 1 plays them to record its storage, and the tests to rebuild the server. */
export const stories = {
  inUse,

  alertsWaiting: after(async (h, w) => {
    const always = Array.from({ length: 7 }, () => ({ from: 0, to: 0 }));
    await h.tracker.updateSettings({ quietHours: true, quietWeek: always });
    w.failing.comment('ada', 'Held back');
    await h.sync();
    h.notifier.permission = () => Promise.reject(new Error('killed'));
    w.building.comment('ada', 'Not yet judged');
    await h.sync();
  }),

  cacheCleared: after(h => h.tracker.clearCache()),

  hostChanged: after(async (h, { server }) => {
    const world = h.addWorld('git.acme.test', { firstId: 5000 });
    const app = world.addRepo('acme/app');
    const moved = [801, 802].map(number => app.openIssue({ number }));
    await h.tracker.servers.update(server.id, {
      bases: parseHost('git.acme.test'),
      label: '',
      enabled: true,
    });
    return { moved };
  }),

  async firstSyncCut(h) {
    const app = h.github.addRepo('acme/app');
    const issues = Array.from({ length: 56 }, () => app.openIssue());
    issues.forEach(issue => issue.comment('other', 'Old'));
    const waiting = app.openIssue({ by: 'me' });
    waiting.comment('other', 'Any news?');
    const hasRows = () =>
      [...h.storage.values.keys()].join().includes('/rows/');
    h.storage.beforeWrite = () => {
      if (hasRows()) throw new Error('killed');
    };
    await h.connect();
    h.storage.beforeWrite = undefined;
    return { app, issues, waiting };
  },
};

/** What a person sees of each item, in either release. */
export const overview = h =>
  Object.fromEntries(
    h
      .items()
      .map(item => [
        `${item.repo.fullName}#${item.row.number}`,
        [
          item.section,
          item.turn,
          `${item.unreadCount}/${item.row.commentCount}`,
          item.ci,
          item.muted && 'muted',
          ...item.labels.map(({ name }) => name),
        ]
          .filter(Boolean)
          .join(' '),
      ]),
  );
