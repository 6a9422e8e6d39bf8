// Only this file and the two `notifee*` beside it know Notifee.
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import {
  ALERT_TYPES,
  isUrgent,
  type Alert,
  type Delivery,
} from '../core/alerts';
import { repoKey } from '../core/model/repository';
import { t } from '../i18n';
import { GENERAL, isAndroid, literal, look, TAP } from './notifeeLook';
import { arrange, displayedAlerts, post, withdraw } from './notifeeTray';
import { BUTTONS, type DeviceNotifier } from './notifierTypes';
import { wordsFor } from './notifierWords';

/** Android shows three buttons at most. Done also marks an item read, so it takes that place where it is the user's turn. */
const BUTTON_SETS = {
  item: ['markRead', 'mute', 'snooze'],
  turn: ['done', 'mute', 'snooze'],
} as const;

/** Android shows every notification of a group whose summary is to do the alerting without sound. */
const SILENT = {
  onlyAlertOnce: true,
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

const buttons = (set: keyof typeof BUTTON_SETS) =>
  BUTTON_SETS[set].map(id => ({ id, title: t(`alerts.buttons.${id}`) }));

let preparedIn: string | undefined;

/** Declares Android's channels and the buttons of iOS, again whenever the language changes. */
async function prepare() {
  const language = t(`alerts.channels.${GENERAL}`);
  if (preparedIn === language) return;
  const channels = [
    ...ALERT_TYPES.map(id => ({
      id,
      name: t(`alerts.events.${id}`),
      urgent: isUrgent({ type: id }),
    })),
    ...(['summary', 'digest', 'token', GENERAL] as const).map(id => ({
      id,
      name: t(`alerts.channels.${id}`),
      urgent: id === 'token',
    })),
  ];
  await notifee.createChannels(
    channels.map(({ urgent, ...channel }) => ({
      ...channel,
      sound: 'default',
      importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    })),
  );
  await notifee.setNotificationCategories([
    { id: 'item', actions: buttons('item') },
    { id: 'turn', actions: buttons('turn') },
  ]);
  preparedIn = language;
}

function build(
  id: string,
  alert: Alert,
  { audible, version }: Delivery,
): Notification {
  const { title, subtitle, body, opens } = wordsFor(alert);
  const repo = alert.kind === 'item' ? alert.item.repo : undefined;
  const thread = repo ? repoKey(repo) : id;
  const channel = alert.kind === 'item' ? alert.lead : alert.kind;
  const set = alert.kind === 'item' && alert.item.turn ? 'turn' : 'item';
  return {
    id,
    title: literal(title),
    subtitle: subtitle && literal(subtitle),
    body: literal(body),
    data: {
      version,
      ...(opens && { opens }),
      ...(repo && { repo: repo.fullName }),
    },
    android: {
      ...look,
      channelId: channel === 'test' ? GENERAL : channel,
      groupId: thread,
      showTimestamp: true,
      timestamp: Date.now(),
      style: { type: AndroidStyle.BIGTEXT, text: literal(body) },
      actions:
        repo &&
        buttons(set).map(button => ({
          title: button.title,
          pressAction: { id: button.id },
        })),
      ...(audible ? { sound: 'default' } : SILENT),
    },
    ios: {
      threadId: thread,
      ...(repo && { categoryId: set }),
      ...(audible && { sound: 'default' }),
      interruptionLevel: audible ? 'active' : 'passive',
      foregroundPresentationOptions: {
        banner: audible,
        sound: audible,
        list: true,
      },
    },
  };
}

export const notifier: DeviceNotifier = {
  async notify(id, alert, delivery) {
    await prepare();
    await post(build(id, alert, delivery));
  },

  withdraw,

  async showing() {
    const alerts = await displayedAlerts();
    return new Map(
      alerts.map(({ id = '', data }) => [id, String(data?.version)]),
    );
  },

  setBadge: count =>
    isAndroid ? arrange(count) : notifee.setBadgeCount(count),

  async permission() {
    const { authorizationStatus: status } =
      await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },

  async requestPermission() {
    // Until an Android app has channels, its page in the system's settings has nothing to set.
    await prepare();
    await notifee.requestPermission();
  },

  async blockedEvents() {
    const channels = await notifee.getChannels();
    return ALERT_TYPES.filter(event =>
      channels.some(({ id, blocked }) => id === event && blocked),
    );
  },

  openSettings: () =>
    isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),

  listen({ onTap, onButton }) {
    async function pressed({ notification, pressAction }: EventDetail) {
      const { opens, version } = notification?.data ?? {};
      if (typeof opens !== 'string') return;
      const button = BUTTONS.find(id => id === pressAction?.id);
      if (button) await onButton(button, opens);
      else onTap(opens, `${notification?.id} ${version}`);
    }
    const onEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS)
        await pressed(detail);
    };
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(onEvent);
    // A button that started the app is reported here too, and its event has seen to that.
    // With no action, it is an old tap that Android brought back with the app's window.
    notifee.getInitialNotification().then(async launch => {
      if (launch?.pressAction?.id === TAP) await pressed(launch);
    });
  },
};

/** Android's Doze and App Standby, which put background work off for hours. */
export const batteryOptimization = {
  isOn: () => notifee.isBatteryOptimizationEnabled(),
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};
