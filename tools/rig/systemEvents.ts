// The ways in which the system starts the app while it is closed.
import type { Notification } from '@notifee/react-native';
import { App } from './app';
import type { Phone } from './phone';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS] = [1, 2];

function startHeadlessTask({ thread }: App, name: string, data: object) {
  // Android may hold timers back while the app has no screen.
  thread.timersFire = false;
  thread.call('AppRegistry', 'startHeadlessTask', [1, name, data]);
}

export async function startBackgroundFetch(app: App) {
  const event = { taskId: 'react-native-background-fetch', timeout: false };
  if (app.phone.platform === 'android') {
    startHeadlessTask(app, 'BackgroundFetch', event);
  } else {
    // iOS keeps the event until this process has asked for it.
    app.phone.backgroundFetchOn = false;
    await app.runUntil(() => app.phone.backgroundFetchOn);
    app.thread.emit('fetch', event);
  }
}

export function pressButton(
  phone: Phone,
  notification: Notification,
  id: string,
) {
  const app = new App(phone, { headless: true });
  const event = {
    type: ACTION_PRESS,
    detail: { notification, pressAction: { id } },
  };
  if (phone.platform === 'android')
    startHeadlessTask(app, NOTIFEE_EVENT, event);
  else app.thread.emit(`${NOTIFEE_EVENT}-background`, event);
  return app;
}

/** Notifee reports the tap twice: as the launch, and as an event. */
export function tapNotification(phone: Phone, notification: Notification) {
  const detail = { notification, pressAction: { id: 'default' } };
  phone.launchedBy = detail;
  phone.tray.delete(notification.id ?? '');
  const app = new App(phone);
  app.thread.emit(NOTIFEE_EVENT, { type: PRESS, detail });
  return app;
}
