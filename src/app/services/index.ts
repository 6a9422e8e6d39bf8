import { startBackgroundRefresh } from './backgroundRefresh';
import { handleNotificationPresses } from './notificationPresses';

/** What must run before any screen does, and even if none ever will. */
export function startServices() {
  startBackgroundRefresh();
  handleNotificationPresses();
}
