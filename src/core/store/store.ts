import pLimit from 'p-limit';
import { sameJson } from '../model/collections';
import { parseJson } from '../model/json';
import { TrackerError } from '../model/problem';
import type { Storage } from '../ports';
import { Changes } from './changes';
import { Disk } from './disk';
import type { Draft, Reader, Slot } from './slot';

/** What stood under each key whose value has the wrong shape. It is undefined if that was not JSON. */
export type DamagedValues = Map<string, unknown>;

const fits = ({ empty, isWhole }: Slot<unknown>, value: unknown) =>
  isWhole
    ? isWhole(value)
    : value !== undefined &&
      (empty === null ||
        (value !== null &&
          typeof value === typeof empty &&
          Array.isArray(value) === Array.isArray(empty)));

/** Stored values, mirrored in memory once loaded. A change reaches memory only once it is saved. */
export class Store implements Reader {
  private readonly values = new Map<string, unknown>();
  private readonly lock = pLimit(1);
  private readonly disk: Disk;
  private readonly onChange: (keys: string[]) => void;
  /** Refuses every update while it is set. */
  sealed = false;

  constructor(storage: Storage, onChange: (keys: string[]) => void) {
    this.disk = new Disk(storage);
    this.onChange = onChange;
  }

  get<T>({ key, empty }: Slot<T>) {
    return (this.values.get(key) ?? empty) as T;
  }

  /** Sets a value in memory only, for what must be shown even when nothing can be saved. */
  hold<T>({ key }: Slot<T>, value: T) {
    this.values.set(key, value);
    this.onChange([key]);
  }

  /** True, once, if a large write may have landed only in part. */
  takeLostWrite() {
    const { lostWrite } = this.disk;
    this.disk.lostWrite = false;
    return lostWrite;
  }

  read(keys: readonly string[]) {
    return this.disk.read(keys);
  }

  /** What follows the prefix in each key that has it. */
  async keysUnder(prefix: string) {
    return (await this.disk.allKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  /** Brings slots into memory, but for those that are damaged. */
  async load(slots: readonly Slot<unknown>[]) {
    const wanted = slots.filter(({ key }) => !this.values.has(key));
    const texts = await this.read(wanted.map(({ key }) => key));
    const damaged: DamagedValues = new Map();
    wanted.forEach((slot, index) => {
      if (this.values.has(slot.key)) return;
      const text = texts[index];
      const value = typeof text === 'string' ? parseJson(text) : null;
      if (text === null || fits(slot, value)) this.values.set(slot.key, value);
      else damaged.set(slot.key, value);
    });
    return damaged;
  }

  /** Frees the memory of slots, which must be loaded again before their next use. */
  unload(slots: readonly Slot<unknown>[]) {
    slots.forEach(({ key }) => this.values.delete(key));
  }

  /** Runs `change` against the latest values and saves what it did, so that no writer overwrites another. */
  update<T>(change: (draft: Draft) => T): Promise<T> {
    return this.lock(async () => {
      if (this.sealed) throw new TrackerError('storage', 'newer format');
      const changes = new Changes(this);
      const result = change(changes);
      await this.commit(changes);
      return result;
    });
  }

  /** Like `update`, but if storage is full the change holds in memory, so that the app still opens. */
  repair(change: (draft: Draft) => void) {
    return this.lock(async () => {
      const changes = new Changes(this);
      change(changes);
      await this.commit(changes).catch(() => this.apply(changes));
    });
  }

  remove(keys: readonly string[]) {
    return this.update(draft => keys.forEach(key => draft.remove(key)));
  }

  /** Removes all that is stored or held under a prefix, whether or not an index lists it. It needs no room. */
  purge(prefix: string) {
    return this.lock(async () => {
      const changes = new Changes(this);
      for (const key of [...(await this.disk.allKeys()), ...this.values.keys()])
        if (key.startsWith(prefix)) changes.remove(key);
      await this.commit(changes);
    });
  }

  private commit(changes: Changes) {
    const { values, texts, removed } = changes;
    for (const [key, value] of values)
      if (sameJson(value, this.values.get(key))) values.delete(key);
    const entries = [
      ...[...values].map(
        ([key, value]) => [key, JSON.stringify(value)] as const,
      ),
      ...texts,
    ];
    const write = { entries, removed: [...removed] };
    return this.disk.write(write, () => this.apply(changes));
  }

  private apply({ values, removed }: Changes) {
    values.forEach((value, key) => this.values.set(key, value));
    removed.forEach(key => this.values.delete(key));
    if (values.size + removed.size > 0)
      this.onChange([...values.keys(), ...removed]);
  }
}
