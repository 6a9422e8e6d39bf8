import type { ItemEvent } from '../model/event';
import { referenceOf, type Item, type ItemKey } from '../model/item';
import type { Server } from '../model/server';
import { slot, type Draft, type Reader } from '../store/slot';
import { cachePrefix } from '../store/slots';
import type { Rule } from './rules';

const HISTORY_LENGTH = 100;

export type Outcome = 'alerted' | 'summary' | 'quietHours' | Rule;

export interface HistoryEntry extends Pick<ItemEvent, 'type' | 'actor' | 'ci'> {
  key: ItemKey;
  /** `owner/name#number` */
  ref: string;
  title: string;
  /** Device time at which it was judged. */
  at: number;
  outcome: Outcome;
}

export interface Verdict {
  item: Item;
  change: ItemEvent;
  outcome: Outcome;
}

const NO_ENTRIES: HistoryEntry[] = [];

/** Kept under the server's keys, so that its titles go with the server. Newest first. */
export const historySlot = ({ id }: Server) =>
  slot(`${cachePrefix(id)}alert-history`, NO_ENTRIES);

export function record(draft: Draft, verdicts: Verdict[], now: number) {
  const latest = [...verdicts]
    .sort((a, b) => a.change.at - b.change.at)
    .slice(-HISTORY_LENGTH);
  for (const { item, change, outcome } of latest) {
    const { type, actor, ci } = change;
    const entry: HistoryEntry = {
      key: item.key,
      ref: referenceOf(item),
      title: item.row.title,
      type,
      actor,
      ci,
      at: now,
      outcome,
    };
    const target = historySlot(item.server);
    draft.set(target, [entry, ...draft.get(target)].slice(0, HISTORY_LENGTH));
  }
}

/** The last changes on all servers, newest first. Their slots must be loaded. */
export const readHistory = (reader: Reader, servers: readonly Server[]) =>
  servers
    .flatMap(server => reader.get(historySlot(server)))
    .sort((a, b) => b.at - a.at)
    .slice(0, HISTORY_LENGTH);
