import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

export const asyncStorage = ({ storage }: Phone): NativeModule => ({
  methods: {
    getValues: async (_database: string, keys: string[]) =>
      keys.map(key => ({ key, value: storage.get(key) ?? null })),
    setValues: async (
      _database: string,
      entries: { key: string; value: string }[],
    ) => entries.forEach(({ key, value }) => storage.set(key, value)),
    removeValues: async (_database: string, keys: string[]) =>
      keys.forEach(key => storage.delete(key)),
    getKeys: async () => [...storage.keys()],
    clearStorage: async () => storage.clear(),
  },
});
