import type { Rollup } from '../../core/alerts';
import type { ItemKey } from '../../core/model/item';

export type OpenTarget = ItemKey | Rollup;
type Listener = (target: OpenTarget) => void;

let listener: Listener | null = null;
let waiting: OpenTarget | null = null;
let lastTap: string | undefined;

/**
 * Opens an item, the summary or the digest, as soon as there is a screen for it. `tap` names the
 * notification that was pressed: a cold start reports it twice, as the launch and as an event.
 */
export function requestOpen(target: OpenTarget, tap?: string) {
  if (tap !== undefined && tap === lastTap) return;
  lastTap = tap ?? lastTap;
  if (listener) listener(target);
  else waiting = target;
}

/** Returns the function that stops listening. */
export function onOpenRequest(next: Listener) {
  listener = next;
  const target = waiting;
  waiting = null;
  if (target) next(target);
  return () => {
    if (listener === next) listener = null;
  };
}
