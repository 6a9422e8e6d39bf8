import type { Draft, Reader, Slot } from './slot';

/** A draft that collects what is done to it, for the store to save. */
export class Changes implements Draft {
  readonly values = new Map<string, unknown>();
  readonly texts = new Map<string, string>();
  readonly removed = new Set<string>();
  private readonly base: Reader;

  constructor(base: Reader) {
    this.base = base;
  }

  get<T>(slot: Slot<T>) {
    if (this.removed.has(slot.key)) return slot.empty;
    return (this.values.get(slot.key) ?? this.base.get(slot)) as T;
  }

  set<T>({ key }: Slot<T>, value: T) {
    this.removed.delete(key);
    this.texts.delete(key);
    this.values.set(key, value);
  }

  write(key: string, text: string) {
    this.removed.delete(key);
    this.texts.set(key, text);
  }

  clear({ key, empty }: Slot<unknown>) {
    this.remove(key);
    this.texts.set(key, JSON.stringify(empty));
  }

  remove(key: string) {
    this.values.delete(key);
    this.texts.delete(key);
    this.removed.add(key);
  }
}
