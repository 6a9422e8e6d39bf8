import type { DeviceNotifier, PressHandlers } from './notifierTypes';
import { wordsFor } from './notifierWords';

const live = new Map<string, { notification: Notification; version: string }>();
let handlers: PressHandlers | undefined;

// Safari on a phone, and any page that is not served securely, has no notifications.
const supported = () => 'Notification' in window;

/** A page's notifications have no buttons, and it can withdraw only those that it posted since it loaded. */
export const notifier: DeviceNotifier = {
  async notify(id, alert, { audible, version }) {
    const { title, subtitle, body, opens } = wordsFor(alert);
    const options = { body, tag: id, silent: !audible, renotify: audible };
    const notification = new Notification(
      subtitle ? `${subtitle} · ${title}` : title,
      options,
    );
    live.set(id, { notification, version });
    notification.onclose = () => {
      if (live.get(id)?.notification === notification) live.delete(id);
    };
    notification.onclick = () => {
      window.focus();
      notification.close();
      live.delete(id);
      if (opens) handlers?.onTap(opens);
    };
  },

  async withdraw(ids) {
    for (const id of ids) {
      live.get(id)?.notification.close();
      live.delete(id);
    }
  },

  showing: async () =>
    new Map([...live].map(([id, { version }]) => [id, version])),

  async setBadge(count) {
    if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
  },

  async permission() {
    if (!supported()) return 'denied';
    return Notification.permission === 'default'
      ? 'undetermined'
      : Notification.permission;
  },

  async requestPermission() {
    if (supported()) await Notification.requestPermission();
  },

  blockedEvents: async () => [],

  listen(next) {
    handlers = next;
  },
};
