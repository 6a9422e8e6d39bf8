import type { Surfaces } from '../core/summary/ports';
import { NativeSummary } from './specs/NativeSummary';

export const surfaces: Surfaces = {
  readSummary: () => NativeSummary.readSummary(),
  writeSummary: json => NativeSummary.writeSummary(json),
  writeSyncedAt: time => NativeSummary.writeSyncedAt(time),
  searchLimit: () => NativeSummary.searchLimit() || Infinity,
  updateSearch: (entries, removed) =>
    NativeSummary.updateSearch(entries, removed),
  clearSearch: () => NativeSummary.clearSearch(),
  pinnedLinks: () => NativeSummary.pinnedLinks(),
  updatePinned: (entries, removed) =>
    NativeSummary.updatePinned(entries, removed),
};
