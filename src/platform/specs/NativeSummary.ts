import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen reads this file alone, so it cannot import the core's type.
type Entry = { link: string; title: string; reference: string; rank: number };

export interface Spec extends TurboModule {
  readSummary(): Promise<string>;
  writeSummary(json: string): Promise<void>;
  writeSyncedAt(time: number): Promise<void>;
  /** 0 where there is no limit. */
  searchLimit(): number;
  updateSearch(entries: Entry[], removed: string[]): Promise<void>;
  clearSearch(): Promise<void>;
  pinnedLinks(): Promise<string[]>;
  updatePinned(entries: Entry[], removed: string[]): Promise<void>;
}

export const NativeSummary = TurboModuleRegistry.getEnforcing<Spec>('Summary');
