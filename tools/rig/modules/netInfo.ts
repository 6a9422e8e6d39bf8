import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

export const netInfo = (phone: Phone): NativeModule => ({
  methods: {
    configure() {},
    getCurrentState: async () => ({ ...phone.connection, details: {} }),
  },
});
