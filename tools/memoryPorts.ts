import type { Secrets, Storage } from '../src/core/ports';

export const mapStorage = (
  values: Map<string, string>,
  onWrite?: (entry: [key: string, value: string]) => void,
): Storage => ({
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  async setMany(entries) {
    for (const entry of Object.entries(entries)) {
      values.set(...entry);
      onWrite?.(entry);
    }
  },
  removeMany: async keys => keys.forEach(key => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});

/** A keychain that answers every reference with the same token. */
export const oneToken = (token: string): Secrets => ({
  get: async () => token,
  set: async () => {},
  remove: async () => {},
  list: async () => [],
});
