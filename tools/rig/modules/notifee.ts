import type { Notification } from '@notifee/react-native';
import type { Phone } from '../phone';
import type { NativeModule } from './nativeModule';

const STATUSES = { undetermined: -1, denied: 0, granted: 1 };
const [DISPLAYED, SCHEDULED] = [1, 2];

type Posted = Notification & { id: string };

export function notifee(phone: Phone): NativeModule {
  const { tray, scheduled, channels } = phone;
  const isAndroid = phone.platform === 'android';

  async function getNotificationSettings() {
    const status = STATUSES[phone.permission];
    // Android reports "denied" before it has ever asked.
    const authorizationStatus = isAndroid ? Math.max(status, 0) : status;
    return { authorizationStatus, ios: {}, android: {} };
  }

  async function cancel(ids: string[], only?: number) {
    for (const id of ids) {
      if (only !== SCHEDULED) tray.delete(id);
      if (only !== DISPLAYED) scheduled.delete(id);
    }
  }

  return {
    constants: isAndroid ? { ANDROID_API_LEVEL: 35 } : {},
    methods: {
      getNotificationSettings,
      requestPermission() {
        if (phone.permission === 'undetermined') {
          phone.permission = phone.permissionAnswer;
        }
        return getNotificationSettings();
      },
      async displayNotification(notification: Posted) {
        // Android drops a notification whose channel was never created.
        const dropped =
          isAndroid && !channels.has(notification.android?.channelId ?? '');
        if (phone.permission === 'granted' && !dropped) {
          tray.set(notification.id, notification);
        }
      },
      getDisplayedNotifications: async () =>
        [...tray].map(([id, notification]) => ({ id, notification })),
      createTriggerNotification: async (
        notification: Posted,
        trigger: { timestamp: number },
      ) => {
        scheduled.set(notification.id, { notification, trigger });
      },
      getTriggerNotifications: async () => [...scheduled.values()],
      cancelAllNotificationsWithIds: cancel,
      cancelDisplayedNotificationsWithIds: (ids: string[]) =>
        cancel(ids, DISPLAYED),
      cancelTriggerNotificationsWithIds: (ids: string[]) =>
        cancel(ids, SCHEDULED),
      createChannels: async (created: { id: string }[]) =>
        created.forEach(channel => channels.set(channel.id, channel)),
      getChannels: async () => [...channels.values()],
      async setNotificationCategories() {},
      setBadgeCount: async (count: number) => {
        phone.badge = count;
      },
      getInitialNotification: async () => phone.launchedBy,
    },
  };
}
