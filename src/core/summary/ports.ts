import type { CiState, Kind, Section } from '../model/item';

export interface SearchEntry {
  /** Opens the item, and is the entry's id. */
  link: string;
  title: string;
  reference: string;
  /** Lower comes first. */
  rank: number;
}

/** The parts of the system that show the app's data while it is closed. */
export interface Surfaces {
  /** Empty if none is stored. */
  readSummary(): Promise<string>;
  /** Stores it for the widget and sends it to the watch. An empty one gives their empty faces. */
  writeSummary(json: string): Promise<void>;
  /** 0 if nothing has synced. */
  writeSyncedAt(time: number): Promise<void>;
  /** How many entries system search takes. */
  searchLimit(): number;
  /** Removes entries by link, then adds or replaces others. */
  updateSearch(entries: SearchEntry[], removed: string[]): Promise<void>;
  clearSearch(): Promise<void>;
  /** The entries that the user has put on the home screen. */
  pinnedLinks(): Promise<string[]>;
  /** Renames and enables some of those, and disables the removed and takes their titles away. */
  updatePinned(entries: SearchEntry[], removed: string[]): Promise<void>;
}

type Word =
  | 'locale'
  | 'synced'
  | 'ago'
  | 'turns'
  | 'unread'
  | 'pulls'
  | 'issues'
  | 'nothingNew'
  | `untitled.${Kind}`;

export interface Translate {
  (
    key:
      `summary.${Word}` | `filter.sections.${Section}` | `lists.ci.${CiState}`,
  ): string;
  (key: `summary.${'unreadCount' | 'more'}`, values: { count: number }): string;
}
