// Posts to the system's tray, and does the upkeep that Android's needs.
import notifee, {
  AndroidGroupAlertBehavior,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { GENERAL, isAndroid, literal, look } from './notifeeLook';

const HEADER_PREFIX = 'group/';
const ANDROID_12 = 31;

/** The system lists a notification for a moment after it was withdrawn, and an update would bring it back. */
const leaving = new Set<string>();

async function displayed() {
  const all = await notifee.getDisplayedNotifications();
  return all.map(({ notification }) => notification);
}

async function staying() {
  const all = await displayed();
  for (const id of leaving) {
    if (!all.some(notification => notification.id === id)) leaving.delete(id);
  }
  return all.filter(({ id = '' }) => !leaving.has(id));
}

const isAlert = ({ data }: Notification) => typeof data?.version === 'string';

export const displayedAlerts = async () => (await displayed()).filter(isAlert);

export async function withdraw(ids: string[]) {
  await notifee.cancelDisplayedNotifications(ids);
  if (isAndroid) ids.forEach(id => leaving.add(id));
}

/**
 * Before Android 12, Notifee numbers taps and buttons from 0 in each process, so a new post would
 * take over those of an earlier process's notification. Posting these again gives each its own.
 */
let numbersMayClash = isAndroid && Number(Platform.Version) < ANDROID_12;

/** Makes no sound, and leaves up a banner that has just appeared. */
const asUpdate = (
  notification: Notification,
  change?: NotificationAndroid,
): Notification => ({
  ...notification,
  android: { ...notification.android, ...change, onlyAlertOnce: true },
});

export async function post(notification: Notification) {
  if (numbersMayClash) {
    for (const earlier of await staying()) {
      // The system adds headers of its own, which hold no action.
      if (earlier.android?.pressAction) {
        await notifee.displayNotification(asUpdate(earlier));
      }
    }
    numbersMayClash = false;
  }
  leaving.delete(await notifee.displayNotification(notification));
}

/** Android bundles a repository's notifications only under a header. Removing one removes all that it holds. */
async function arrangeHeaders(all: Notification[]) {
  const groups = new Map<string, Notification[]>();
  for (const alert of all.filter(isAlert)) {
    const id = HEADER_PREFIX + alert.android?.groupId;
    groups.set(id, [...(groups.get(id) ?? []), alert]);
  }
  const ids = all.map(({ id = '' }) => id);
  const empty = ids.filter(
    id => id.startsWith(HEADER_PREFIX) && !groups.has(id),
  );
  if (empty.length > 0) await withdraw(empty);
  for (const [id, [first, second]] of groups) {
    if (!second || ids.includes(id)) continue;
    await post({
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
  const share = count - (alerts.length - 1);
  const badgeCount = share > 1 ? share : 0;
  if (!carrier || (carrier.android?.badgeCount ?? 0) === badgeCount) return;
  await post(asUpdate(carrier, { badgeCount }));
}

/** Bundles Android's notifications, and makes their numbers add up to the badge. */
export async function arrange(badge: number) {
  const all = await staying();
  await arrangeHeaders(all);
  await carryBadge(all.filter(isAlert), badge);
}
