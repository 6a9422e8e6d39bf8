import type { Surfaces } from '../core/summary/ports';

const nothing = async () => {};

/** A browser has no widget, watch or system search. */
export const surfaces: Surfaces = {
  readSummary: async () => '',
  writeSummary: nothing,
  writeSyncedAt: nothing,
  searchLimit: () => 0,
  updateSearch: nothing,
  clearSearch: nothing,
  pinnedLinks: async () => [],
  updatePinned: nothing,
};
