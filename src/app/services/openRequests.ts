import type { ItemKey } from '../../core/model/item';

type Listener = (key: ItemKey) => void;

let listener: Listener | null = null;
let waiting: ItemKey | null = null;
let lastTap: string | undefined;

/**
 * Opens an item, as soon as there is a screen to open it on. `tap` names the notification
 * that was pressed: a cold start reports it twice, as the launch and as an event.
 */
export function requestOpen(key: ItemKey, tap?: string) {
  if (tap !== undefined && tap === lastTap) return;
  lastTap = tap ?? lastTap;
  if (listener) listener(key);
  else waiting = key;
}

/** Returns the function that stops listening. */
export function onOpenRequest(next: Listener) {
  listener = next;
  const key = waiting;
  waiting = null;
  if (key) next(key);
  return () => {
    if (listener === next) listener = null;
  };
}
