import { isEqual } from 'es-toolkit/predicate';
import { keepIfSame, present } from '../model/collections';
import type { Item, Kind, Row } from '../model/item';
import type { Mark } from '../model/mark';
import type { Problem } from '../model/problem';
import type { Reader } from '../store/slot';
import { baselinesSlot, labelsSlot } from '../store/slots';
import { marks, readLineOf, rows } from '../store/tables';
import { deriveItem, type RepoContext } from '../model/derive';
import { firstProblemOf } from './repositories';

interface ShardInputs {
  rows: readonly Row[];
  marks: readonly Mark[];
  /** What all of a repository's shards rest on. */
  shared: readonly unknown[];
}

interface ShardItems extends ShardInputs {
  /** When a snooze in it ends. */
  staleAt: number;
  items: Item[];
}

/** What is derived from one repository's stored values. */
export interface RepoItems extends Record<Kind, Item[]> {
  /** The keys of those values. */
  keys: ReadonlySet<string>;
  staleAt: number;
  shared: ShardInputs['shared'];
  shards: Map<number, ShardItems>;
  /** The items that add to a total. */
  counted: Item[];
  problem: Problem | undefined;
}

const markOf = ({ number }: Row, shard: Pick<ShardItems, 'marks'>) =>
  shard.marks.find(mark => mark.number === number);

/** Keeps the items whose row and mark are unchanged, or Done on 50 rows would derive and compare 600. */
function deriveShard(
  reader: Reader,
  inputs: ShardInputs,
  context: RepoContext,
  earlier: ShardItems | undefined,
): ShardItems {
  const holds =
    earlier?.shared === inputs.shared && earlier.staleAt > context.now;
  if (holds && earlier.rows === inputs.rows && earlier.marks === inputs.marks)
    return earlier;

  const itemOf = (row: Row) => {
    const mark = markOf(row, inputs);
    const before = earlier?.items.find(item => item.row.id === row.id);
    if (holds && before?.row === row && mark === markOf(row, earlier))
      return before;
    const line = readLineOf(reader, context.repo, row, mark ?? null);
    const item = deriveItem(row, mark, line, context);
    return before && isEqual(before, item) ? before : item;
  };

  const items = present(inputs.rows.map(itemOf));
  let staleAt = Infinity;
  for (const { snoozedUntil } of items) {
    if (typeof snoozedUntil === 'number')
      staleAt = Math.min(staleAt, snoozedUntil);
  }
  return { ...inputs, items, staleAt };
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
  const { server, repo } = given;
  const labels = reader.get(labelsSlot(repo));
  const context = { ...given, labels };
  const shared = keepIfSame(earlier?.shared ?? [], [
    rules,
    server,
    repo,
    labels,
    reader.get(baselinesSlot(repo)),
  ]);
  const result: RepoItems = {
    keys,
    staleAt: Infinity,
    shared,
    shards: new Map(),
    pr: [],
    issue: [],
    counted: [],
    problem: firstProblemOf(reader, repo),
  };
  for (const range of reader.get(rows.index(repo))) {
    const inputs = {
      rows: reader.get(rows.shard(repo, range)),
      marks: reader.get(marks.shard(repo, range)),
      shared,
    };
    const before = earlier?.shards.get(range);
    const shard = deriveShard(store, inputs, context, before);
    result.shards.set(range, shard);
    result.staleAt = Math.min(result.staleAt, shard.staleAt);
    for (const item of shard.items) {
      result[item.row.kind].push(item);
      if (item.badgeCount > 0 || item.turn) result.counted.push(item);
    }
  }
  return result;
}
