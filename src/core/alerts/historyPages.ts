import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import type { AlertEvent } from '../model/alertState';
import { largest } from '../model/collections';
import type { CiSummary, ItemKey } from '../model/item';
import { isNumber, isString, listOf, objectWith } from '../store/shapes';
import { slot, type Draft } from '../store/slot';
import { cachePrefix } from '../store/slots';
import type { Reach } from './reach';
import type { Rule } from './rules';

export const HISTORY_LENGTH = 100;

/** One new entry rewrites one page. */
const PAGE_LENGTH = 5;

const DESTINATIONS = ['alerted', 'summary', 'quietHours', 'digest'] as const;

/** Where an event went that passed the rules. */
export type Destination = (typeof DESTINATIONS)[number];

/** An event is `dropped` if it was read, or ceased to be true, while it waited for the digest. */
export type Outcome = Destination | Rule | 'dropped';

export interface HistoryEntry {
  key: ItemKey;
  /** `owner/name#number` */
  ref: string;
  title: string;
  event: AlertEvent;
  ci?: Pick<CiSummary, 'failing' | 'cancelled'>;
  /** Device time at which the rules were applied. */
  at: number;
  outcome: Outcome;
  /** What let it through, if it was not about the user. */
  reach?: Reach;
}

const NO_ENTRIES: (HistoryEntry & { serial: number })[] = [];

const isPage = listOf(
  objectWith({
    serial: isNumber,
    key: isString,
    ref: isString,
    title: isString,
    event: objectWith({ type: isString }),
    at: isNumber,
    outcome: isString,
  }),
);

const ringOf = (serverId: string, name: string) =>
  range(HISTORY_LENGTH / PAGE_LENGTH).map(page =>
    slot(
      `${cachePrefix(serverId)}alert-history/${name}/${page}`,
      NO_ENTRIES,
      isPage,
    ),
  );

/**
 * Two rings of pages, so that the many silenced events never push out the few that alerted.
 * They are under the server's keys, so that their titles go with the server.
 */
export const historyRings = memoize((serverId: string) => ({
  passed: ringOf(serverId, 'passed'),
  silenced: ringOf(serverId, 'silenced'),
}));

export const historySlots = (serverId: string) =>
  Object.values(historyRings(serverId)).flat();

/** Each entry takes the place of its ring's oldest. The server's pages must be loaded. */
export function appendHistory(
  draft: Draft,
  serverId: string,
  entries: readonly HistoryEntry[],
) {
  for (const [name, pages] of Object.entries(historyRings(serverId))) {
    const added = entries.filter(
      ({ outcome }) =>
        DESTINATIONS.some(one => one === outcome) === (name === 'passed'),
    );
    const serials = pages.flatMap(page =>
      draft.get(page).map(one => one.serial),
    );
    const first = largest(serials, -1) + 1;
    added.slice(-HISTORY_LENGTH).forEach((entry, index) => {
      const serial = first + index;
      const page = pages[Math.floor(serial / PAGE_LENGTH) % pages.length]!;
      const kept = draft.get(page).slice(1 - PAGE_LENGTH);
      draft.set(page, [...kept, { ...entry, serial }]);
    });
  }
}
