import pLimit from 'p-limit';
import { sameJson } from '../model/collections';
import { parseJson } from '../model/json';
import { TrackerError } from '../model/problem';
import type { Storage } from '../ports';
import { Disk } from './disk';
import type { Draft, Reader, Slot } from './slot';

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
  private readonly onChange: () => void;
  private sealed = false;

  constructor(storage: Storage, onChange: () => void) {
    this.disk = new Disk(storage);
    this.onChange = onChange;
  }

  get<T>({ key, empty }: Slot<T>) {
    return (this.values.get(key) ?? empty) as T;
  }

  /** Sets a value in memory only, for what must be shown even when nothing can be saved. */
  hold<T>({ key }: Slot<T>, value: T) {
    this.values.set(key, value);
    this.onChange();
  }

  /** Refuses every later write. */
  seal() {
    this.sealed = true;
  }

  read(keys: readonly string[]) {
    return this.disk.read(keys);
  }

  keys() {
    return this.disk.allKeys();
  }

  /** Brings slots into memory, and gives the keys of those that were unreadable. */
  async load(slots: readonly Slot<unknown>[]) {
    const wanted = slots.filter(({ key }) => !this.values.has(key));
    const texts = await this.read(wanted.map(({ key }) => key));
    const damaged = new Set<string>();
    wanted.forEach((slot, index) => {
      if (this.values.has(slot.key)) return;
      const text = texts[index];
      const value = typeof text === 'string' ? parseJson(text) : null;
      if (text === null || fits(slot, value)) this.values.set(slot.key, value);
      else damaged.add(slot.key);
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
      const values = new Map<string, unknown>();
      const texts = new Map<string, string>();
      const removed = new Set<string>();
      const result = change({
        get: <V>(slot: Slot<V>) =>
          removed.has(slot.key)
            ? slot.empty
            : ((values.get(slot.key) ?? this.get(slot)) as V),
        set: ({ key }, value) => {
          removed.delete(key);
          values.set(key, value);
        },
        write: (key, text) => {
          removed.delete(key);
          texts.set(key, text);
        },
        clear: ({ key, empty }) => {
          values.delete(key);
          texts.set(key, JSON.stringify(empty));
          removed.add(key);
        },
        remove: key => {
          values.delete(key);
          texts.delete(key);
          removed.add(key);
        },
      });
      await this.commit(values, texts, [...removed]);
      return result;
    });
  }

  remove(keys: readonly string[]) {
    return this.update(draft => keys.forEach(key => draft.remove(key)));
  }

  /** Removes all that is stored under a prefix, whether or not an index lists it. */
  purge(prefix: string) {
    return this.lock(async () => {
      const keys = await this.disk.allKeys();
      const doomed = keys.filter(key => key.startsWith(prefix));
      await this.commit(new Map(), new Map(), doomed);
    });
  }

  private async commit(
    values: Map<string, unknown>,
    texts: Map<string, string>,
    removed: string[],
  ) {
    const changed = [...values].filter(
      ([key, value]) => !sameJson(value, this.values.get(key)),
    );
    const entries = [
      ...changed.map(([key, value]) => [key, JSON.stringify(value)] as const),
      ...texts,
    ];
    await this.disk.write({ entries, removed }, () => {
      changed.forEach(([key, value]) => this.values.set(key, value));
      removed.forEach(key => this.values.delete(key));
      if (changed.length + removed.length > 0) this.onChange();
    });
  }
}
