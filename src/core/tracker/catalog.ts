import { keepIfSame } from '../model/collections';
import {
  KINDS,
  type Item,
  type ItemKey,
  type Kind,
  type Label,
  type Row,
} from '../model/item';
import type { Mark } from '../model/mark';
import type { Repository } from '../model/repository';
import { counts } from '../model/rules';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import type { Reader } from '../store/slot';
import { labelsSlot, readFloor } from '../store/slots';
import { marks, rows } from '../store/tables';
import { deriveItems, sameItem, type Context } from './derive';
import { Sharing } from './sharing';
import type { Snapshot, Totals } from './snapshot';

interface Shard {
  inputs: readonly unknown[];
  /** When a snooze in it ends. */
  staleAt: number;
  items: Record<Kind, Item[]>;
  /** Unread comments that count: on each kind, and on items that involve the user. */
  unread: Record<Kind | 'involved', number>;
}

/** The listed items. A shard is derived again only when something that it rests on has changed. */
export class Catalog {
  items: Snapshot['items'] = { pr: [], issue: [] };
  private shards = new Map<string, Shard>();
  private readonly byKey = new Map<ItemKey, Item>();

  get(key: ItemKey) {
    return this.byKey.get(key);
  }

  refresh(
    reader: Reader,
    sources: readonly { server: Server; repo: Repository }[],
    settings: Settings,
    now: number,
  ) {
    const { syncComments, syncStatuses, syncLabels, syncReviews } = settings;
    const rules = JSON.stringify([
      [syncComments, syncStatuses, syncLabels, syncReviews],
      [settings.ignoredAuthors, settings.ignoreBots],
    ]);
    const sharing = new Sharing();
    const next = new Map<string, Shard>();
    const replaced: Shard[] = [];
    for (const { server, repo } of sources) {
      const labels: Record<string, Label> = reader.get(labelsSlot(repo));
      const floors = {
        pr: readFloor(reader, repo, 'pr'),
        issue: readFloor(reader, repo, 'issue'),
      };
      const shared = [rules, server, repo, labels, floors.pr, floors.issue];
      for (const range of reader.get(rows.index(repo))) {
        const slot = rows.shard(repo, range);
        const stored = reader.get(slot);
        const marked = reader.get(marks.shard(repo, range));
        const inputs = [stored, marked, ...shared];
        let shard = this.shards.get(slot.key);
        if (
          !shard ||
          shard.staleAt <= now ||
          keepIfSame(shard.inputs, inputs) === inputs
        ) {
          const context = {
            server,
            repo,
            labels,
            floors,
            settings,
            now,
            sharing,
          };
          shard = { inputs, ...this.build(stored, marked, context) };
          replaced.push(shard);
        }
        next.set(slot.key, shard);
      }
    }
    if (replaced.length > 0 || next.size !== this.shards.size) {
      this.adopt(next, replaced);
    }
  }

  totals({ badgeSource }: Settings): Totals {
    const sum = { pr: 0, issue: 0, involved: 0 };
    for (const { unread } of this.shards.values()) {
      sum.pr += unread.pr;
      sum.issue += unread.issue;
      sum.involved += unread.involved;
    }
    const badges = { all: sum.pr + sum.issue, involved: sum.involved, off: 0 };
    return {
      unread: { pr: sum.pr, issue: sum.issue },
      badge: badges[badgeSource],
    };
  }

  private build(stored: Row[], marked: Mark[], context: Context) {
    const items: Shard['items'] = { pr: [], issue: [] };
    const unread = { pr: 0, issue: 0, involved: 0 };
    let staleAt = Infinity;
    for (const fresh of deriveItems(stored, marked, context)) {
      const earlier = this.byKey.get(fresh.key);
      const item = earlier && sameItem(earlier, fresh) ? earlier : fresh;
      items[item.row.kind].push(item);
      if (item.snoozedUntil !== null) {
        staleAt = Math.min(staleAt, item.snoozedUntil);
      }
      if (item.unreadCount > 0 && counts(item)) {
        unread[item.row.kind] += item.unreadCount;
        if (item.involved) unread.involved += item.unreadCount;
      }
    }
    // The copies have no spare room.
    return {
      items: { pr: items.pr.slice(), issue: items.issue.slice() },
      unread,
      staleAt,
    };
  }

  private adopt(next: Map<string, Shard>, replaced: Shard[]) {
    const earlier = [...this.shards].filter(
      ([key, shard]) => next.get(key) !== shard,
    );
    this.shards = next;
    const lists = { ...this.items };
    for (const kind of KINDS) {
      for (const [, { items }] of earlier) {
        items[kind].forEach(({ key }) => this.byKey.delete(key));
      }
      for (const { items } of replaced) {
        items[kind].forEach(item => this.byKey.set(item.key, item));
      }
      const parts = [...next.values()].map(({ items }) => items[kind]);
      lists[kind] = keepIfSame(lists[kind], ([] as Item[]).concat(...parts));
    }
    if (KINDS.some(kind => lists[kind] !== this.items[kind])) {
      this.items = lists;
    }
  }
}
