/** Text values by key. One `setMany` is atomic. */
export interface Storage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Tokens by reference. A locked keychain rejects; only a missing entry is null. */
export interface Secrets {
  get(ref: string): Promise<string | null>;
  set(ref: string, token: string): Promise<void>;
  remove(ref: string): Promise<void>;
  list(): Promise<string[]>;
}

/** The device's time in milliseconds. It is never compared with a read mark. */
export type Clock = () => number;
