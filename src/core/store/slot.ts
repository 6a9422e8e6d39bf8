import type { Shape } from './shapes';

/** A stored JSON value: its key, and what stands for it while nothing is stored. */
export interface Slot<T> {
  key: string;
  empty: T;
  isWhole?: Shape;
}

export const slot = <T>(key: string, empty: T, isWhole?: Shape): Slot<T> => ({
  key,
  empty,
  isWhole,
});

export interface Reader {
  get<T>(slot: Slot<T>): T;
}

/** Changes that are saved together. It reads its own writes. */
export interface Draft extends Reader {
  set<T>(slot: Slot<T>, value: T): void;
  /** Stores text that is read on demand and never held in memory. */
  write(key: string, text: string): void;
  remove(key: string): void;
  /** Empties a slot with the write, then removes it: a kill can come between a write and its removals. */
  clear(slot: Slot<unknown>): void;
}

export const merge = <T extends object>(
  draft: Draft,
  target: Slot<T>,
  patch: NoInfer<Partial<T>>,
) => draft.set(target, { ...draft.get(target), ...patch });
