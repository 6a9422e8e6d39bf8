import { isQuiet } from '../../core/alerts';
import { KINDS } from '../../core/model/item';
import { isPaused } from '../../core/model/server';
import { isWithin } from '../../core/model/time';
import type { Overview, Snapshot } from '../../core/model/snapshot';

const activeStatuses = ({ servers, statuses }: Overview) =>
  servers
    .filter(server => server.enabled && !server.tokenRejected)
    .flatMap(({ id }) => statuses[id] ?? []);

/** Whether any server may be asked. */
export const canSync = (overview: Overview, now: number) =>
  overview.phase === 'ready' &&
  activeStatuses(overview).some(status => !isPaused(status.pausedUntil, now));

export const pausedCount = (snapshot: Snapshot, now: number) =>
  activeStatuses(snapshot).filter(status => isPaused(status.pausedUntil, now))
    .length;

export const intervalHasPassed = (
  { settings }: Snapshot,
  since: number | null,
  now: number,
) => !isWithin(settings.syncIntervalMin * 60_000, since ?? undefined, now);

/** Whether any server's last whole sync is older than the interval. */
export const isStale = (snapshot: Snapshot, now: number) =>
  activeStatuses(snapshot).some(({ lastSyncAt }) =>
    intervalHasPassed(snapshot, lastSyncAt, now),
  );

/** Whether a snooze or quiet hours ran out between two times. */
export const somethingEnded = (
  { items, settings }: Snapshot,
  before: number,
  now: number,
) =>
  (isQuiet(settings, before) && !isQuiet(settings, now)) ||
  KINDS.some(kind =>
    items[kind].some(
      ({ snoozedUntil }) =>
        typeof snoozedUntil === 'number' && snoozedUntil <= now,
    ),
  );
