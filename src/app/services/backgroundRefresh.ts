import { background } from '../../platform/background';
import { network } from '../../platform/network';
import { canSync } from '../../shared/sync/schedule';
import { tracker } from './tracker';

/** iOS allows about 30 s, and what was found must still be saved and posted. */
const TIME_ALLOWED_MS = 25_000;

async function refresh(signal: AbortSignal) {
  const deadline = tracker.now() + TIME_ALLOWED_MS;
  const [{ online, wifi }] = await Promise.all([
    network.current(),
    tracker.open(),
  ]);
  const snapshot = tracker.snapshot();
  const { backgroundSync, backgroundWifiOnly } = snapshot.settings;
  const allowed = backgroundSync && online && (wifi || !backgroundWifiOnly);
  if (allowed && canSync(snapshot, tracker.now())) {
    await tracker.sync({ trigger: 'background', deadline, signal });
  } else {
    // Snoozes and quiet hours end whether or not GitHub may be asked.
    await tracker.tick();
  }
}

/** Runs the sync whenever the system wakes the app, and keeps the system's schedule in step with the settings. */
export function startBackgroundRefresh() {
  const schedule = background.register(refresh);
  tracker.follow(() => {
    const { settings, servers } = tracker.snapshot();
    const wanted =
      settings.backgroundSync && servers.some(server => server.enabled);
    return schedule(wanted ? settings.syncIntervalMin : null);
  });
  if (background.needsScheduleAtLaunch) tracker.open();
}
