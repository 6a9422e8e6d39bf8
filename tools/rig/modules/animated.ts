import type { NativeModule, ToJavaScript } from './nativeModule';

/** An animation on the native driver ends at once. */
export const animated = (js: ToJavaScript): NativeModule => ({
  ignoresTheRest: true,
  methods: {
    startAnimatingNode: (
      _id: number,
      _node: number,
      _config: object,
      onEnd: number,
    ) => js.callBack(onEnd, { finished: true }),
  },
});
