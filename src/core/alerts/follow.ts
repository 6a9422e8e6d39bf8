import { isWithin } from '../model/time';
import type { TrackerState } from '../store/trackerState';
import { soundsSlot } from './burst';
import { deliveriesSlot } from './deliveries';
import { withExcerpt } from './excerpt';
import { historySlots } from './historyPages';
import { TEST_ID, type Notifier } from './notifier';
import { plannedPosts, type Post } from './posts';
import { isQuiet } from './quietHours';
import { roundsSlot } from './rollups';
import { routeAlerts } from './route';
import { forgetMendedTokens } from './tokens';
import { versionOf } from './version';

/** The system may take a moment to list what was just posted, which must not pass for dismissed. */
const LISTING_DELAY_MS = 5_000;

/** Keeps the notifications and the icon's badge in step with the saved state. */
export function followAlerts(tracker: TrackerState, notifier: Notifier) {
  const { store } = tracker;
  const postedAt = new Map<string, number>();

  async function send({ id, alert }: Post, audible: boolean) {
    const version = versionOf(alert, tracker.snapshot().settings);
    await notifier.notify(id, await withExcerpt(store, alert), {
      audible,
      version,
    });
    postedAt.set(id, tracker.now());
  }

  /** Saved as "posting" before it can sound, one at a time: a kill then costs at most one sound, and repeats none. */
  async function deliver(post: Post) {
    const audible = post.state === 'due';
    if (audible) await store.update(draft => post.advance(draft, 'posting'));
    await send(post, audible);
    await store.update(draft => post.advance(draft, 'shown'));
  }

  async function pass() {
    const serverIds = tracker.snapshot().servers.map(({ id }) => id);
    const [showing, permission, blocked] = await Promise.all([
      notifier.showing(),
      notifier.permission(),
      notifier.blockedEvents(),
      store.load([
        deliveriesSlot,
        roundsSlot,
        ...serverIds.map(soundsSlot),
        ...serverIds.flatMap(historySlots),
      ]),
    ]);
    for (const [id, at] of postedAt) {
      if (!isWithin(LISTING_DELAY_MS, at, tracker.now())) postedAt.delete(id);
    }
    const present = new Set([...showing.keys(), ...postedAt.keys()]);
    const permitted = permission === 'granted';
    const quiet = isQuiet(tracker.snapshot().settings, tracker.now());

    await store.update(draft => {
      const isShowing = (id: string) => present.has(id);
      routeAlerts(draft, tracker, { quiet, permitted, blocked, isShowing });
      forgetMendedTokens(draft, tracker.snapshot());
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

    for (const post of posts) {
      if (post.state !== 'shown') {
        // An item is due in quiet hours only if it may sound then.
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
