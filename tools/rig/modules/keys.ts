import type { NativeModule } from './nativeModule';

/** The app's own module, on a device with no keyboard attached. */
export const keys: NativeModule = {
  methods: { setKeys() {} },
  emitters: ['onKey'],
};
