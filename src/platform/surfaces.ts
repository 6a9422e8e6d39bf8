import type { Surfaces } from '../core/summary/ports';
import { NativeGlance } from './specs/NativeGlance';

export const surfaces: Surfaces = {
  readSummary: () => NativeGlance.readSummary(),
  writeSummary: json => NativeGlance.writeSummary(json),
  writeSyncedAt: time => NativeGlance.writeSyncedAt(time),
  searchLimit: () => NativeGlance.searchLimit() || Infinity,
  updateSearch: (entries, removed) =>
    NativeGlance.updateSearch(entries, removed),
  clearSearch: () => NativeGlance.clearSearch(),
  pinnedLinks: () => NativeGlance.pinnedLinks(),
  updatePinned: (entries, removed) =>
    NativeGlance.updatePinned(entries, removed),
};
