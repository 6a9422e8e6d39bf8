const MOST_KEYS = 500;
const LARGEST_VALUE = 1_000_000;

/** Storage that refuses what a phone might, and counts what is read and written. */
export function memoryStorage(initial = {}) {
  const check = keys => {
    if (keys.length > MOST_KEYS)
      throw new Error(`${keys.length} keys in one call`);
  };
  const storage = {
    values: new Map(Object.entries(initial)),
    /** Keys, in order. */
    reads: [],
    writes: [],
    bytesWritten: 0,
    /** Makes every `setMany` fail. */
    full: false,
    /** Makes a `setMany` fail if `size()` would then be more than this. */
    capacity: undefined,
    size: (values = storage.values) =>
      [...values].reduce(
        (sum, [key, text]) => sum + key.length + text.length,
        0,
      ),
    /** Awaited before each `setMany` and `removeMany`; throw to fail it. */
    beforeWrite: undefined,

    async getMany(keys) {
      check(keys);
      storage.reads.push(...keys);
      return Object.fromEntries(
        keys.map(key => [key, storage.values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      check(Object.keys(entries));
      await storage.beforeWrite?.(Object.keys(entries));
      const overflows =
        storage.capacity !== undefined &&
        storage.size(new Map([...storage.values, ...Object.entries(entries)])) >
          storage.capacity;
      if (storage.full || overflows)
        throw new Error('database or disk is full');
      const sizes = Object.values(entries).map(value =>
        Buffer.byteLength(value),
      );
      if (sizes.some(size => size > LARGEST_VALUE))
        throw new Error('value too large');
      for (const [key, value] of Object.entries(entries)) {
        storage.values.set(key, value);
        storage.writes.push(key);
      }
      storage.bytesWritten += sizes.reduce((sum, size) => sum + size, 0);
    },
    async removeMany(keys) {
      check(keys);
      await storage.beforeWrite?.(keys);
      keys.forEach(key => storage.values.delete(key));
    },
    getAllKeys: async () => [...storage.values.keys()],

    clearLog() {
      Object.assign(storage, { reads: [], writes: [], bytesWritten: 0 });
    },
  };
  return storage;
}
