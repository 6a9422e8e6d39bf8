import type { AlertEvent } from '../model/alertState';
import type { Item } from '../model/item';
import type { Server } from '../model/server';
import type { AlertType } from './events';
import type { Rollup } from './rollups';

/** What happened to one item. */
export interface News {
  item: Item;
  /** Oldest first. */
  events: readonly AlertEvent[];
  /** The start of the most important text, and of those the latest. */
  excerpt?: string;
  /** Its title and text must not leave the app. */
  concealed: boolean;
}

interface ItemAlert extends News {
  kind: 'item';
  /** The most important of the new events. */
  lead: AlertType;
}

interface RollupAlert {
  kind: Rollup;
  /** The items that it last sounded for, the most important first. */
  news: readonly News[];
  /** Those still unread from the times before. */
  earlier: readonly News[];
}

export type Alert =
  | ItemAlert
  | RollupAlert
  | { kind: 'token'; server: Server }
  | { kind: 'test' };

export interface Delivery {
  /** False for an update, and for what may have sounded already. */
  audible: boolean;
  /** Stands for the content, and comes back from `showing`. */
  version: string;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces the notification with that id, if one shows. An item's id is its key. */
  notify(id: string, alert: Alert, delivery: Delivery): Promise<void>;
  withdraw(ids: string[]): Promise<void>;
  /** The version of each notification that shows, by id. */
  showing(): Promise<Map<string, string>>;
  setBadge(count: number): Promise<void>;
  /** Android says 'denied' even before anyone was asked. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Events that are switched off in the system's own settings. */
  blockedEvents(): Promise<AlertType[]>;
}

export const TEST_ID = 'test';

export const sendTest = (notifier: Notifier) =>
  notifier.notify(
    TEST_ID,
    { kind: 'test' },
    { audible: true, version: TEST_ID },
  );
