import { isWithin } from '../model/time';
import type { TrackerState } from '../store/trackerState';
import { Burst } from './burst';
import { withExcerpt } from './excerpt';
import { historySlot } from './history';
import { TEST_ID, type Notifier } from './notifier';
import { postingsSlot } from './postings';
import {
  forgetMendedTokens,
  plannedPosts,
  versionOf,
  type Post,
} from './posts';
import { isQuiet } from './quietHours';
import { triage } from './triage';

/** The system may take a moment to list what was just posted, which must not pass for dismissed. */
const LISTING_DELAY_MS = 5_000;

/** Keeps the notifications and the icon's badge in step with the saved state. */
export function followAlerts(tracker: TrackerState, notifier: Notifier) {
  const { store } = tracker;
  const burst = new Burst(tracker);
  const postedAt = new Map<string, number>();

  async function send({ id, alert }: Post, audible: boolean) {
    const version = versionOf(alert, tracker.snapshot().settings);
    await notifier.notify(id, alert, { audible, version });
    postedAt.set(id, tracker.now());
    if (audible) burst.add(id);
  }

  /** Saved as "posting" before it can sound, one at a time: a kill then costs at most one sound, and repeats none. */
  async function deliver(post: Post) {
    const audible = post.state === 'due';
    if (audible) await store.update(draft => post.advance(draft, 'posting'));
    await send(post, audible);
    await store.update(draft => post.advance(draft, 'shown'));
  }

  async function pass() {
    const [showing, permission, blocked] = await Promise.all([
      notifier.showing(),
      notifier.permission(),
      notifier.blockedEvents(),
      store.load([
        postingsSlot,
        ...tracker.snapshot().servers.map(historySlot),
      ]),
    ]);
    for (const [id, at] of postedAt) {
      if (!isWithin(LISTING_DELAY_MS, at, tracker.now())) postedAt.delete(id);
    }
    const present = new Set([...showing.keys(), ...postedAt.keys()]);
    const permitted = permission === 'granted';
    const quiet = isQuiet(tracker.snapshot().settings, tracker.now());
    burst.endWithSync();

    await store.update(draft => {
      const isShowing = (id: string) => present.has(id);
      triage(draft, tracker, { quiet, permitted, blocked, burst, isShowing });
      forgetMendedTokens(draft, tracker);
    });

    const { posts, untouched } = plannedPosts(tracker);
    const wanted = new Set([
      TEST_ID,
      ...untouched,
      ...posts.map(({ id }) => id),
    ]);
    const stale = [...present].filter(id => !wanted.has(id));
    if (stale.length > 0) await notifier.withdraw(stale);
    stale.forEach(id => postedAt.delete(id));
    if (!permitted) return;

    for (const planned of posts) {
      const post = {
        ...planned,
        alert: await withExcerpt(store, planned.alert),
      };
      if (post.state !== 'shown') {
        // Triage lets an item be due in quiet hours only if it may sound then.
        const waits =
          quiet && post.state === 'due' && post.alert.kind !== 'item';
        if (!waits) await deliver(post);
      } else if (showing.has(post.id)) {
        const version = versionOf(post.alert, tracker.snapshot().settings);
        if (showing.get(post.id) !== version) await send(post, false);
      }
    }
  }

  tracker.follow(() =>
    pass().finally(() => notifier.setBadge(tracker.snapshot().totals.badge)),
  );
}
