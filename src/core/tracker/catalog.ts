import { isEqual } from 'es-toolkit/predicate';
import { keepIfSame } from '../model/collections';
import { KINDS, type Item, type ItemKey, type Row } from '../model/item';
import type { Mark } from '../model/mark';
import { meOn } from '../model/me';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import type { Snapshot } from '../model/snapshot';
import type { Reader } from '../store/slot';
import { baselinesSlot, labelsSlot, reposOf } from '../store/slots';
import { marks, readLineOf, rows } from '../store/tables';
import { deriveItem, type RepoContext } from './derive';
import { accountsBeside, withoutCopies } from './sharedItems';

interface DerivedShard {
  inputs: readonly unknown[];
  /** When a snooze in it ends. */
  staleAt: number;
  items: Item[];
}

/** The settings that deriving an item reads. */
const RULES = [
  'syncInvolved',
  'syncComments',
  'syncStatuses',
  'syncLabels',
  'syncReviews',
  'ignoredAuthors',
  'ignoreBots',
  'hiddenSections',
] as const;

/** The listed items. A shard is derived again only when something that it rests on has changed. */
export class Catalog {
  items: Snapshot['items'] = { pr: [], issue: [] };
  private shards = new Map<string, DerivedShard>();
  private readonly derived = new Map<ItemKey, Item>();
  private listed: ReadonlyMap<ItemKey, Item> = this.derived;

  get(key: ItemKey) {
    return this.listed.get(key);
  }

  /** Also finds an item that is listed under another account only. */
  getCopy(key: ItemKey) {
    return this.derived.get(key);
  }

  refresh(
    reader: Reader,
    servers: readonly Server[],
    settings: Settings,
    now: number,
  ) {
    const rules = JSON.stringify(RULES.map(key => settings[key]));
    const next = new Map<string, DerivedShard>();
    const built: DerivedShard[] = [];
    for (const server of servers) {
      const me = meOn(server, settings);
      for (const repo of reposOf(reader, server.id)) {
        const labels = reader.get(labelsSlot(repo));
        const baselines = reader.get(baselinesSlot(repo));
        const context = { server, me, repo, labels, settings, now };
        for (const range of reader.get(rows.index(repo))) {
          const slot = rows.shard(repo, range);
          const stored = reader.get(slot);
          const marked = reader.get(marks.shard(repo, range));
          const inputs = [
            stored,
            marked,
            rules,
            server,
            repo,
            labels,
            baselines,
          ];
          let shard = this.shards.get(slot.key);
          if (
            !shard ||
            shard.staleAt <= now ||
            keepIfSame(shard.inputs, inputs) === inputs
          ) {
            shard = { inputs, ...this.build(reader, stored, marked, context) };
            built.push(shard);
          }
          next.set(slot.key, shard);
        }
      }
    }
    if (built.length > 0 || next.size !== this.shards.size) {
      this.replaceShards(next, built);
      this.list(servers);
    }
  }

  private build(
    reader: Reader,
    stored: Row[],
    marked: Mark[],
    context: RepoContext,
  ) {
    const items: Item[] = [];
    let staleAt = Infinity;
    for (const row of stored) {
      const mark = marked.find(({ number }) => number === row.number);
      const line = readLineOf(reader, context.repo, row);
      const item = deriveItem(row, mark, line, context);
      if (!item) continue;
      const earlier = this.derived.get(item.key);
      items.push(earlier && isEqual(earlier, item) ? earlier : item);
      if (typeof item.snoozedUntil === 'number')
        staleAt = Math.min(staleAt, item.snoozedUntil);
    }
    return { items, staleAt };
  }

  private replaceShards(
    next: Map<string, DerivedShard>,
    built: DerivedShard[],
  ) {
    for (const [key, shard] of this.shards) {
      if (next.get(key) !== shard)
        shard.items.forEach(item => this.derived.delete(item.key));
    }
    for (const { items } of built)
      items.forEach(item => this.derived.set(item.key, item));
    this.shards = next;
  }

  private list(servers: readonly Server[]) {
    let all = [...this.shards.values()].flatMap(({ items }) => items);
    this.listed = this.derived;
    if (servers.some(server => accountsBeside(server, servers).length > 0)) {
      all = withoutCopies(all);
      this.listed = new Map(all.map(item => [item.key, item]));
    }
    const [pr = [], issue = []] = KINDS.map(kind =>
      keepIfSame(
        this.items[kind],
        all.filter(({ row }) => row.kind === kind),
      ),
    );
    if (pr !== this.items.pr || issue !== this.items.issue)
      this.items = { pr, issue };
  }
}
