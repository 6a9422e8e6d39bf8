import type { Notice } from '../model/change';
import { sameJson } from '../model/collections';
import type { Identity, Row } from '../model/item';
import type { Mark } from '../model/mark';
import { memo } from '../model/memo';
import type { RepoRef } from '../model/repository';
import type { Draft, Reader, Slot } from './slot';
import { cachePrefix, keptPrefix, perRepo } from './slots';

/** Item numbers to a shard: few enough that marking one item rewrites only a few kilobytes. */
const SHARD_WIDTH = 64;

export const rangeOf = (number: number) => Math.floor(number / SHARD_WIDTH);

interface Numbered {
  id: string;
  number: number;
}

const NONE: never[] = [];
const IDENTITY = new Set(['id', 'number', 'kind']);

const shardKeys = memo((range: number) =>
  memo((indexKey: string) => `${indexKey}/${range}`),
);

const isShard = (value: unknown) =>
  Array.isArray(value) &&
  value.every((entry?: Partial<Numbered>) => typeof entry?.id === 'string');

const holdsState = (entry: Numbered) =>
  Object.entries(entry).some(
    ([field, value]: [string, unknown]) =>
      !IDENTITY.has(field) &&
      value !== undefined &&
      !(Array.isArray(value) && value.length === 0),
  );

/** One entry an item, sharded by repository and range of item numbers. */
class Table<T extends Numbered> {
  /** Lists the shards that exist, so that loading never scans the keys. */
  readonly index: (repo: RepoRef) => Slot<number[]>;

  constructor(name: string, prefix: (serverId: string) => string) {
    this.index = perRepo<number[]>(prefix, name, NONE);
  }

  shard(repo: RepoRef, range: number): Slot<T[]> {
    const key = shardKeys(range)(this.index(repo).key);
    return { key, empty: NONE, isWhole: isShard };
  }

  shards(reader: Reader, repo: RepoRef) {
    return reader.get(this.index(repo)).map(range => this.shard(repo, range));
  }

  all(reader: Reader, repo: RepoRef) {
    return this.shards(reader, repo).flatMap(shard => reader.get(shard));
  }

  get(reader: Reader, repo: RepoRef, { id, number }: Numbered) {
    return reader
      .get(this.shard(repo, rangeOf(number)))
      .find(entry => entry.id === id && entry.number === number);
  }

  /** An entry with no state left is dropped. */
  put(draft: Draft, repo: RepoRef, entry: T) {
    if (sameJson(entry, this.get(draft, repo, entry))) return;
    this.replace(draft, repo, entry, holdsState(entry) ? [entry] : []);
  }

  remove(draft: Draft, repo: RepoRef, entry: Numbered) {
    this.replace(draft, repo, entry, []);
  }

  clear(draft: Draft, repo: RepoRef) {
    this.shards(draft, repo).forEach(({ key }) => draft.remove(key));
    draft.set(this.index(repo), []);
  }

  private replace(draft: Draft, repo: RepoRef, old: Numbered, added: T[]) {
    const range = rangeOf(old.number);
    const shard = this.shard(repo, range);
    const entries = [
      ...draft.get(shard).filter(({ id }) => id !== old.id),
      ...added,
    ].sort((a, b) => a.number - b.number);
    const ranges = draft.get(this.index(repo));
    const listed = ranges.includes(range);
    if (entries.length > 0) {
      draft.set(shard, entries);
      if (!listed) draft.set(this.index(repo), [...ranges, range]);
    } else if (listed) {
      draft.remove(shard.key);
      draft.set(
        this.index(repo),
        ranges.filter(other => other !== range),
      );
    }
  }
}

export const rows = new Table<Row>('rows', cachePrefix);
export const marks = new Table<Mark>('marks', keptPrefix);
export const notices = new Table<Notice>('notices', keptPrefix);

export const TABLES = [rows, marks, notices];

/** The item's mark, or a blank one to fill in. */
export const markFor = (reader: Reader, repo: RepoRef, row: Identity): Mark =>
  marks.get(reader, repo, row) ?? {
    id: row.id,
    number: row.number,
    kind: row.kind,
  };
