import type { Notification } from '@notifee/react-native';
import { resolve } from 'node:path';
import type { Handler } from '../fake-github/http/router';
import { DEFAULT_ENGINE, type EngineName } from './engineProcess';

export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** All that outlasts the app's process. Set a field to change what the app finds. */
export class Phone {
  readonly bundle: string;
  engine: EngineName = DEFAULT_ENGINE;
  time = Date.UTC(2027, 0, 6, 12);
  window = { width: 390, height: 844 };
  appState: 'active' | 'background' = 'active';
  /** With none, requests get no answer. */
  server?: Handler;
  requestsSent = 0;
  connection = { type: 'wifi', isConnected: true };
  storage = new Map<string, string>();
  keychain = new Map<string, string>();
  keychainLocked = false;
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  /** What the user answers when asked. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  readonly tray = new Map<string, Notification>();
  /** Notifications that the system is to post later. */
  readonly scheduled = new Map<
    string,
    { notification: Notification; trigger: { timestamp: number } }
  >();
  readonly channels = new Map<string, { id: string }>();
  badge = 0;
  /** The press on a notification that started the app. */
  launchedBy: object | null = null;
  backgroundFetchOn = false;
  /** Background runs that the app has said are over. */
  fetchesFinished = 0;
  headlessTasksFinished = 0;
  /** What the widget and the watch read. */
  summary = '';

  /** `project` is a checkout in which `npm run check:bundles` has run. */
  constructor(
    readonly platform: PlatformName,
    project = '.',
  ) {
    this.bundle = resolve(project, `dist/bundles/${platform}.js`);
  }

  /** Lets time pass with the app closed. */
  wait(ms: number) {
    this.time += ms;
    for (const [id, { notification, trigger }] of this.scheduled) {
      if (trigger.timestamp > this.time) continue;
      this.scheduled.delete(id);
      this.tray.set(id, notification);
    }
  }
}
