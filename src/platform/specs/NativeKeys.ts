import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen reads this file alone, so it cannot import the adapter's types.
type KeyBinding = { key: string; title: string };
type Pressed = { key: string; repeated: boolean };

export interface Spec extends TurboModule {
  /** The keys to take from the system, in place of those set before. */
  setKeys(keys: KeyBinding[]): void;
  readonly onKey: CodegenTypes.EventEmitter<Pressed>;
}

export const NativeKeys = TurboModuleRegistry.getEnforcing<Spec>('Keys');
