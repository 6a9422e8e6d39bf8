import { memoize } from 'es-toolkit/function';
import { sameJson } from '../model/collections';
import type { Identity } from '../model/item';
import type { Feed, RepoRef } from '../model/repository';
import { isIdentity } from './entryShapes';
import { listOf, type Shape } from './shapes';
import type { Draft, Reader, Slot } from './slot';
import { perRepo } from './slots';

/** Item numbers to a shard: few enough that a change to one item rewrites only a few kilobytes. */
const SHARD_WIDTH = 10;

export const rangeOf = (number: number) => Math.floor(number / SHARD_WIDTH);

type Numbered = Pick<Identity, 'number'>;

const NONE: never[] = [];
const IDENTITY = new Set(['id', 'number', 'kind']);

const shardKeys = memoize((range: number) =>
  memoize((indexKey: string) => `${indexKey}/${range}`),
);

const holdsState = (entry: Identity) =>
  Object.entries(entry).some(
    ([field, value]: [string, unknown]) =>
      !IDENTITY.has(field) &&
      value !== undefined &&
      !(Array.isArray(value) && value.length === 0),
  );

/** One entry an item, found by its number, which outlasts a move to another host. It is sharded by repository and range of numbers. */
export class Table<T extends Identity> {
  /** Lists the shards that exist, so that loading never scans the keys. */
  readonly index: (repo: RepoRef) => Slot<number[]>;
  readonly isEntry: Shape;
  private readonly isShard: Shape;

  constructor(
    name: string,
    prefix: (serverId: string) => string,
    shape: Shape,
  ) {
    this.index = perRepo<number[]>(
      prefix,
      name,
      NONE,
      listOf(Number.isInteger),
    );
    this.isEntry = value => isIdentity(value) && shape(value);
    this.isShard = listOf(this.isEntry);
  }

  shard(repo: RepoRef, range: number): Slot<T[]> {
    const key = shardKeys(range)(this.index(repo).key);
    return { key, empty: NONE, isWhole: this.isShard };
  }

  shards(reader: Reader, repo: RepoRef) {
    return reader.get(this.index(repo)).map(range => this.shard(repo, range));
  }

  /** A listed shard is never empty, so these were missing or damaged. */
  unloadedRanges(reader: Reader, repo: RepoRef) {
    return reader
      .get(this.index(repo))
      .filter(range => reader.get(this.shard(repo, range)).length === 0);
  }

  isEmpty(reader: Reader, repo: RepoRef) {
    return reader.get(this.index(repo)).length === 0;
  }

  all(reader: Reader, repo: RepoRef) {
    return this.shards(reader, repo).flatMap(shard => reader.get(shard));
  }

  inFeed(reader: Reader, { repo, kind }: Feed) {
    return this.all(reader, repo).filter(entry => entry.kind === kind);
  }

  get(reader: Reader, repo: RepoRef, { number }: Numbered) {
    return reader
      .get(this.shard(repo, rangeOf(number)))
      .find(entry => entry.number === number);
  }

  /** An entry with no state left is dropped. */
  put(draft: Draft, repo: RepoRef, entry: T) {
    if (sameJson(entry, this.get(draft, repo, entry))) return;
    this.replace(draft, repo, entry, holdsState(entry) ? [entry] : []);
  }

  /** Changes some fields of an entry, which is made if there is none. */
  patch(
    draft: Draft,
    repo: RepoRef,
    { id, number, kind }: Identity,
    fields: Omit<T, keyof Identity>,
  ) {
    const earlier = this.get(draft, repo, { number });
    this.put(draft, repo, { ...earlier, id, number, kind, ...fields } as T);
  }

  remove(draft: Draft, repo: RepoRef, entry: Numbered) {
    this.replace(draft, repo, entry, []);
  }

  clear(draft: Draft, repo: RepoRef) {
    this.shards(draft, repo).forEach(({ key }) => draft.remove(key));
    draft.clear(this.index(repo));
  }

  private replace(draft: Draft, repo: RepoRef, old: Numbered, added: T[]) {
    const range = rangeOf(old.number);
    const shard = this.shard(repo, range);
    const entries = [
      ...draft.get(shard).filter(({ number }) => number !== old.number),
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
