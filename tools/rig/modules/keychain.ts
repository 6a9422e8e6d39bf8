import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

type Query = { service: string };

export function keychain(phone: Phone): NativeModule {
  function entries() {
    if (phone.keychainLocked)
      throw new Error('User interaction is not allowed.');
    return phone.keychain;
  }
  return {
    methods: {
      async getGenericPasswordForOptions({ service }: Query) {
        const password = entries().get(service);
        return password !== undefined && { service, password };
      },
      async setGenericPasswordForOptions(
        { service }: Query,
        _user: string,
        password: string,
      ) {
        entries().set(service, password);
        return { service };
      },
      resetGenericPasswordForOptions: async ({ service }: Query) =>
        entries().delete(service),
      getAllGenericPasswordServices: async () => [...entries().keys()],
    },
  };
}
