import type { ItemKey } from '../../core/model/item';
import { HOUR_MS } from '../../core/model/time';
import { notifier } from '../../platform/notifier';
import type { Button } from '../../platform/notifierTypes';
import { requestOpen } from './openRequests';
import { tracker } from './tracker';

const actions: Record<Button, (keys: ItemKey[]) => Promise<unknown>> = {
  done: keys => tracker.items.setDone(keys, true),
  markRead: keys => tracker.items.markRead(keys),
  mute: keys => tracker.items.setMuted(keys, true),
  snooze: keys => tracker.items.snooze(keys, tracker.now() + HOUR_MS),
};

/** A button works with the app closed: the system keeps it running until the action is saved. */
export function handleNotificationPresses() {
  notifier.listen({
    onTap: requestOpen,
    onButton: (button, key) => actions[button]([key]),
  });
}
