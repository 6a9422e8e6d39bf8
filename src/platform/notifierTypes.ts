import type { Notifier, Rollup } from '../core/alerts';
import type { ItemKey } from '../core/model/item';

export const BUTTONS = ['done', 'markRead', 'mute', 'snooze'] as const;
export type Button = (typeof BUTTONS)[number];

export interface PressHandlers {
  /** `tap` is the same each time that one press is reported. */
  onTap(target: ItemKey | Rollup, tap?: string): void;
  onButton(button: Button, key: ItemKey): Promise<unknown>;
}

export interface DeviceNotifier extends Notifier {
  listen(handlers: PressHandlers): void;
  /** Opens the system's page for this app's notifications. A browser has none to open. */
  openSettings?(): Promise<void>;
}
