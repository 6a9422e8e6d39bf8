import { slot } from '../store/slot';
import type { TrackerState } from '../store/trackerState';
import type { Notifier, Permission } from './notifier';

const askedSlot = slot('notifications-asked', false);

async function wasAsked({ store }: TrackerState) {
  await store.load([askedSlot]);
  return store.get(askedSlot);
}

/** 'denied' only after a real refusal, whatever the system says before it. */
export async function readPermission(
  tracker: TrackerState,
  notifier: Notifier,
): Promise<Permission> {
  const permission = await notifier.permission();
  return permission === 'denied' && !(await wasAsked(tracker))
    ? 'undetermined'
    : permission;
}

export async function askPermission(tracker: TrackerState, notifier: Notifier) {
  await notifier.requestPermission();
  await tracker.store.update(draft => draft.set(askedSlot, true));
  // The icon could take no badge until now.
  await tracker.tick();
}

export async function askPermissionOnce(
  tracker: TrackerState,
  notifier: Notifier,
) {
  if (!(await wasAsked(tracker))) await askPermission(tracker, notifier);
}
