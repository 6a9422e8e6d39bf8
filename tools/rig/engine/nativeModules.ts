// Gives the bundle its native modules. Most pass each call on to the file of that name in ../modules.
import { mapValues, noop } from 'es-toolkit';
import type { ModuleOutline, Setup } from '../messages';
import { now } from './clock';
import { dom } from './dom';
import { reportError, send } from './requests';
import { idleCallbacks } from './timers';
import { withDefault } from './withDefault';

const callbacks = new Map<number, Function>();
let lastId = 0;

function register(callback: Function) {
  callbacks.set(++lastId, callback);
  return lastId;
}

export function runCallback(id: number, args: unknown[]) {
  const callback = callbacks.get(id);
  callbacks.delete(id);
  callback?.(...args);
}

function call(module: string, method: string, given: unknown[]) {
  const args = given.map(arg =>
    typeof arg === 'function' ? register(arg) : arg,
  );
  const settle = ++lastId;
  const { value, promised } = send<{ value?: unknown; promised?: true }>({
    type: 'native',
    module,
    method,
    args,
    settle,
  });
  if (!promised) return value;
  return new Promise((resolve, reject) =>
    callbacks.set(settle, (error: object | null, result: unknown) =>
      error ? reject(Object.assign(new Error(), error)) : resolve(result),
    ),
  );
}

function moduleFrom(outline: ModuleOutline, name: string) {
  const { constants = {}, methods, emitters = [], ignoresTheRest } = outline;
  const module = {
    ...constants,
    getConstants: () => constants,
    addListener: noop,
    removeListeners: noop,
    ...Object.fromEntries(
      emitters.map(emitter => [emitter, () => ({ remove: noop })]),
    ),
    ...Object.fromEntries(
      methods.map(method => [
        method,
        (...args: unknown[]) => call(name, method, args),
      ]),
    ),
  };
  return ignoresTheRest ? withDefault(module, noop) : module;
}

export const nativeModules = ({ modules }: Setup) => ({
  ...mapValues(modules, moduleFrom),
  NativeDOMCxx: dom,
  NativeIdleCallbacksCxx: idleCallbacks,
  NativePerformanceCxx: withDefault({ now, timeOrigin: () => 0 }, noop),
  NativeMicrotasksCxx: {
    queueMicrotask: (work: () => void) => {
      Promise.resolve().then(work).catch(reportError);
    },
  },
});
