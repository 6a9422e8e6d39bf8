/** Stored JSON by key. It reads what earlier parts saved, and not this part's own changes. */
export interface StoredData {
  /** A value that is missing, or is not JSON, is undefined. */
  read<T>(keys: readonly string[]): Promise<(T | undefined)[]>;
  set(key: string, value: unknown): void;
  remove(key: string): void;
}

/** A piece of a migration. Its changes are saved together and exactly once. If it throws, none is. */
export type MigrationPart = (data: StoredData) => Promise<void>;

/** Lists the parts that lead from one format to the next. Asked again half-way, it must list the same. */
export type Migration = (
  data: Pick<StoredData, 'read'>,
) => Promise<MigrationPart[]>;

/** The part that converts one value, if it is there. */
export const convert =
  <Old>(key: string, toNew: (old: Old) => unknown): MigrationPart =>
  async data => {
    const [old] = await data.read<Old>([key]);
    if (old !== undefined) data.set(key, toNew(old));
  };
