// The only file that knows Notifee.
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
import { Linking, Platform } from 'react-native';
import { EVENTS, isUrgent, type Alert, type Delivery } from '../core/alerts';
import { repoKey } from '../core/model/repository';
import { t } from '../i18n';
import { BUTTONS, type DeviceNotifier } from './notifierTypes';
import { wordsFor } from './notifierWords';

const isAndroid = Platform.OS === 'android';
const ITEM_CATEGORY = 'item';
const GENERAL = 'general';
const HEADER_PREFIX = 'group/';
const TAP = 'default';

const look = {
  smallIcon: 'ic_notification',
  color: '#0969da',
  pressAction: { id: TAP },
};

/** Android shows every notification of a group whose summary is to do the alerting without sound. */
const SILENT = {
  onlyAlertOnce: true,
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

/** Notifee reads Android's texts as HTML. */
const literal = (text: string) =>
  isAndroid
    ? text
        .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
        .replace(/\n/g, '<br>')
    : text;

const buttons = () =>
  BUTTONS.map(id => ({ id, title: t(`alerts.buttons.${id}`) }));

let preparedIn: string | undefined;

/** Declares Android's channels and the buttons of iOS, again whenever the language changes. */
async function prepare() {
  const language = t(`alerts.channels.${GENERAL}`);
  if (preparedIn === language) return;
  const channels = [
    ...EVENTS.map(id => ({
      id,
      name: t(`alerts.events.${id}`),
      urgent: isUrgent(id),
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
    { id: ITEM_CATEGORY, actions: buttons() },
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
        buttons().map(button => ({
          title: button.title,
          pressAction: { id: button.id },
        })),
      ...(audible ? { sound: 'default' } : SILENT),
    },
    ios: {
      threadId: thread,
      ...(repo && { categoryId: ITEM_CATEGORY }),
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

async function displayed() {
  const all = await notifee.getDisplayedNotifications();
  return all.map(({ notification }) => notification);
}

const isAlert = ({ data }: Notification) => typeof data?.version === 'string';

/** Android bundles a repository's notifications only under a header. Removing one removes all that it holds. */
async function arrangeHeaders(all: Notification[]) {
  const groups = new Map<string, Notification[]>();
  for (const alert of all.filter(isAlert)) {
    const id = HEADER_PREFIX + alert.android?.groupId;
    groups.set(id, [...(groups.get(id) ?? []), alert]);
  }
  const ids = all.map(({ id = '' }) => id);
  for (const id of ids.filter(
    each => each.startsWith(HEADER_PREFIX) && !groups.has(each),
  )) {
    await notifee.cancelDisplayedNotification(id);
  }
  for (const [id, [first, second]] of groups) {
    if (!second || ids.includes(id)) continue;
    await notifee.displayNotification({
      id,
      subtitle: literal(String(first?.data?.repo)),
      android: {
        ...look,
        channelId: GENERAL,
        groupId: id.slice(HEADER_PREFIX.length),
        groupSummary: true,
        autoCancel: false,
        groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      },
    });
  }
}

/** An Android launcher adds up the notifications' numbers, counting one for each without. So one carries the rest. */
async function carryBadge(alerts: Notification[], count: number) {
  const carrier =
    alerts.find(({ android }) => android?.badgeCount) ?? alerts[0];
  const badgeCount = count === 0 ? 0 : Math.max(1, count - (alerts.length - 1));
  if (!carrier || (carrier.android?.badgeCount ?? 0) === badgeCount) return;
  await notifee.displayNotification({
    ...carrier,
    android: { ...carrier.android, ...SILENT, badgeCount },
  });
}

export const notifier: DeviceNotifier = {
  async notify(id, alert, delivery) {
    await prepare();
    await notifee.displayNotification(build(id, alert, delivery));
  },

  withdraw: ids => notifee.cancelDisplayedNotifications(ids),

  async showing() {
    const alerts = (await displayed()).filter(isAlert);
    return new Map(
      alerts.map(({ id = '', data }) => [id, String(data?.version)]),
    );
  },

  async setBadge(count) {
    if (!isAndroid) return notifee.setBadgeCount(count);
    const all = await displayed();
    await arrangeHeaders(all);
    await carryBadge(all.filter(isAlert), count);
  },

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
    return EVENTS.filter(event =>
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
    // iOS also reports here a button that started the app, and its event has seen to that.
    notifee.getInitialNotification().then(async launch => {
      if (launch?.pressAction.id === TAP) await pressed(launch);
    });
  },
};

/** Android's Doze and App Standby, which put background work off for hours. */
export const batteryOptimization = {
  isOn: () => notifee.isBatteryOptimizationEnabled(),
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};
