import type { ModuleOutline } from '../messages';

/** An `async` method gives the app a promise. A callback arrives as its id. */
export interface NativeModule extends Omit<ModuleOutline, 'methods'> {
  methods?: Record<string, (...args: never[]) => unknown>;
}

/** How a native module reaches JavaScript. */
export interface ToJavaScript {
  emit(event: string, payload: unknown, delay?: number): void;
  callBack(id: number, ...args: unknown[]): void;
}
