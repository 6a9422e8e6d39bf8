import { isEqual } from 'es-toolkit/predicate';
import { keepIfSame } from '../model/collections';
import type { Item, Kind } from '../model/item';
import type { Problem } from '../model/problem';
import type { Reader } from '../store/slot';
import { baselinesSlot, labelsSlot } from '../store/slots';
import { marks, readLineOf, rows } from '../store/tables';
import { deriveItem, type RepoContext } from '../model/derive';
import { firstProblemOf } from './repositories';

interface ShardItems {
  inputs: readonly unknown[];
  /** When a snooze in it ends. */
  staleAt: number;
  items: Item[];
}

/** What is derived from one repository's stored values. */
export interface RepoItems extends Record<Kind, Item[]> {
  /** The keys of those values. */
  keys: ReadonlySet<string>;
  staleAt: number;
  shards: Map<number, ShardItems>;
  /** The items that add to a total. */
  counted: Item[];
  problem: Problem | undefined;
}

function deriveShard(
  reader: Reader,
  range: number,
  context: RepoContext,
  earlier: readonly Item[] = [],
) {
  const { repo } = context;
  const marked = reader.get(marks.shard(repo, range));
  const items: Item[] = [];
  let staleAt = Infinity;
  for (const row of reader.get(rows.shard(repo, range))) {
    const mark = marked.find(({ number }) => number === row.number);
    const line = readLineOf(reader, repo, row, mark ?? null);
    const item = deriveItem(row, mark, line, context);
    if (!item) continue;
    const before = earlier.find(({ key }) => key === item.key);
    items.push(before && isEqual(before, item) ? before : item);
    if (typeof item.snoozedUntil === 'number')
      staleAt = Math.min(staleAt, item.snoozedUntil);
  }
  return { items, staleAt };
}

/** Derives only the shards that have changed, so that an action in a huge repository is as quick as in a small one. */
export function deriveRepo(
  store: Reader,
  given: Omit<RepoContext, 'labels'>,
  rules: string,
  earlier: RepoItems | undefined,
): RepoItems {
  const keys = new Set<string>();
  const reader: Reader = {
    get(slot) {
      keys.add(slot.key);
      return store.get(slot);
    },
  };
  const { server, repo, now } = given;
  const labels = reader.get(labelsSlot(repo));
  const shared = [rules, server, repo, labels, reader.get(baselinesSlot(repo))];
  const result: RepoItems = {
    keys,
    staleAt: Infinity,
    shards: new Map(),
    pr: [],
    issue: [],
    counted: [],
    problem: firstProblemOf(reader, repo),
  };
  for (const range of reader.get(rows.index(repo))) {
    const inputs = [
      reader.get(rows.shard(repo, range)),
      reader.get(marks.shard(repo, range)),
      ...shared,
    ];
    let shard = earlier?.shards.get(range);
    if (
      !shard ||
      shard.staleAt <= now ||
      keepIfSame(shard.inputs, inputs) === inputs
    ) {
      const context = { ...given, labels };
      shard = { inputs, ...deriveShard(store, range, context, shard?.items) };
    }
    result.shards.set(range, shard);
    result.staleAt = Math.min(result.staleAt, shard.staleAt);
    for (const item of shard.items) {
      result[item.row.kind].push(item);
      if (item.badgeCount > 0 || item.turn) result.counted.push(item);
    }
  }
  return result;
}
