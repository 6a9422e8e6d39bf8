const ALERT_BY_SUMMARY = 1;
const ALERT_BY_CHILDREN = 2;

function isAudible({ os, tray, channels }, { id, android, ios }) {
  if (os === 'ios') return !!ios.sound;
  const channel = channels.get(android.channelId);
  if (!channel) throw new Error(`No channel "${android.channelId}"`);
  const leftToOthers = android.groupSummary
    ? ALERT_BY_CHILDREN
    : ALERT_BY_SUMMARY;
  return (
    !!channel.sound &&
    !(android.onlyAlertOnce && tray.has(id)) &&
    !(android.groupId && android.groupAlertBehavior === leftToOthers)
  );
}

function notifee(phone) {
  const { tray, channels } = phone;
  let posts = 0;
  const settings = async () => ({
    authorizationStatus: phone.permitted ? 1 : 0,
  });
  const cancel = async ids => {
    for (const id of ids) {
      const { android } = tray.get(id) ?? {};
      if (android) phone.lingering?.set(id, tray.get(id));
      tray.delete(id);
      if (!android?.groupSummary) continue;
      // Android takes a group away with its header.
      const members = phone
        .alerts()
        .filter(other => other.android.groupId === android.groupId);
      members.forEach(member => tray.delete(member.id));
    }
  };
  return {
    ANDROID_API_LEVEL: phone.apiLevel,
    async displayNotification(notification) {
      await phone.onPost();
      if (isAudible(phone, notification)) phone.sounds.push(notification);
      tray.set(notification.id, JSON.parse(JSON.stringify(notification)));
      // Before Android 12, each process numbers its intents from 0, and a number's last use wins.
      const intent = phone.apiLevel < 31 ? posts++ : notification.id;
      phone.intentOf.set(notification.id, intent);
      phone.intents.set(intent, tray.get(notification.id));
      await phone.onPost();
    },
    getDisplayedNotifications: async () =>
      [...new Map([...(phone.lingering ?? []), ...tray])].map(
        ([id, notification]) => ({ id, notification }),
      ),
    cancelAllNotificationsWithIds: cancel,
    cancelDisplayedNotificationsWithIds: cancel,
    createChannels: async list =>
      list.forEach(channel =>
        channels.set(channel.id, { ...channels.get(channel.id), ...channel }),
      ),
    getChannels: async () => [...channels.values()],
    setNotificationCategories: async list => (phone.categories = list),
    setBadgeCount: async count => (phone.badge = count),
    getNotificationSettings: settings,
    async requestPermission() {
      phone.questions += 1;
      return settings();
    },
    isBatteryOptimizationEnabled: async () => false,
    getInitialNotification: async () => phone.launchedBy,
  };
}

/** The native half of each library, written from its source. */
export const nativeModules = (phone, events) => ({
  NotifeeApiModule: notifee(phone),

  RNBackgroundFetch: {
    async configure(config) {
      phone.schedule = config;
      events.emit('configure');
    },
    start: async () => 2,
    status: async () => 2,
    stop: async () => (phone.schedule = null),
    finish() {
      phone.finishes += 1;
      events.emit('finish');
    },
  },

  RNCNetInfo: {
    configure() {},
    getCurrentState: async () => phone.connection,
  },

  RNAsyncStorage: {
    getValues: async (_, keys) =>
      Object.entries(await phone.storage.getMany(keys)).map(([key, value]) => ({
        key,
        value,
      })),
    setValues: (_, entries) =>
      phone.storage.setMany(
        Object.fromEntries(entries.map(({ key, value }) => [key, value])),
      ),
    removeValues: (_, keys) => phone.storage.removeMany(keys),
    getKeys: () => phone.storage.getAllKeys(),
  },

  RNKeychainManager: {
    getConstants: () => ({}),
    async getGenericPasswordForOptions({ service }) {
      const password = await phone.secrets.get(service);
      return password !== null && { password };
    },
    setGenericPasswordForOptions: ({ service }, _, password) =>
      phone.secrets.set(service, password).then(() => ({ service })),
    resetGenericPasswordForOptions: ({ service }) =>
      phone.secrets.remove(service),
    getAllGenericPasswordServices: () => phone.secrets.list(),
  },
});
