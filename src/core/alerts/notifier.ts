import type { EventType, ItemEvent } from '../model/event';
import type { Item } from '../model/item';
import type { Server } from '../model/server';

/** What happened to one item. */
export interface News {
  item: Item;
  /** Oldest first. */
  events: readonly ItemEvent[];
  /** The start of the latest mention, or else of the latest text. */
  excerpt?: string;
  /** Its title and text must not leave the app. */
  concealed: boolean;
}

/** One notification for many items: the rest of a burst, or what quiet hours held. */
export type Rollup = 'summary' | 'digest';

export type Alert =
  | ({
      kind: 'item';
      /** The weightiest of what is new. */ lead: EventType;
    } & News)
  | { kind: Rollup; /** Weightiest first. */ news: readonly News[] }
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
  blockedEvents(): Promise<EventType[]>;
}

export const TEST_ID = 'test';

export const sendTest = (notifier: Notifier) =>
  notifier.notify(
    TEST_ID,
    { kind: 'test' },
    { audible: true, version: TEST_ID },
  );
