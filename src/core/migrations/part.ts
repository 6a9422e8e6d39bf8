import { isObject } from '../store/shapes';
import type { Draft, Slot } from '../store/slot';

/** Stored JSON by key. It reads what earlier parts saved, and not this part's own changes. */
export interface StoredData {
  /** A missing value is undefined. So is one that is not JSON, unless `damaged` stands for it. */
  read<T>(
    keys: readonly string[],
    damaged?: NoInfer<T>,
  ): Promise<(T | undefined)[]>;
  /** What follows the prefix in each key that has it. */
  keysUnder(prefix: string): Promise<string[]>;
  set(key: string, value: unknown): void;
  remove(key: string): void;
}

export type OldData = Pick<StoredData, 'read' | 'keysUnder'>;

/** A piece of a migration. Its changes are saved together and exactly once. If it throws, none is. */
export type MigrationPart = (data: StoredData) => Promise<void>;

/** Lists the parts that lead from one format to the next. Asked again half-way, it must list the same. */
export type Migration = (
  data: OldData,
  now: number,
) => Promise<MigrationPart[]>;

/** The part that converts one value, if it is there. */
export const convert =
  <Old>(key: string, toNew: (old: Old) => unknown): MigrationPart =>
  async data => {
    const [old] = await data.read<Old>([key]);
    if (old !== undefined) data.set(key, toNew(old));
  };

/** Leaves settings that are no object as they are, so that loading reports them. */
export const convertSettings = <Old>(toNew: (old: Old) => unknown) =>
  convert('settings', (old: Old) => (isObject(old) ? toNew(old) : old));

export const removal =
  (key: string): MigrationPart =>
  async data =>
    data.remove(key);

/** Lets a part use the store's own functions. It starts empty, and holds only what the part puts in it. */
export function emptyDraft(data: StoredData): Draft {
  const values = new Map<string, unknown>();
  function remove(key: string) {
    values.delete(key);
    data.remove(key);
  }
  return {
    get: <T>({ key, empty }: Slot<T>) => (values.get(key) ?? empty) as T,
    set({ key }, value) {
      values.set(key, value);
      data.set(key, value);
    },
    write: (key, text) => data.set(key, JSON.parse(text)),
    clear: ({ key }) => remove(key),
    remove,
  };
}
