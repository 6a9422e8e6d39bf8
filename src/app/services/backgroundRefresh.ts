import type { Overview } from '../../core/model/snapshot';
import { background } from '../../platform/background';
import { network } from '../../platform/network';
import { canSync } from '../../shared/sync/schedule';
import { tracker } from './tracker';

/** iOS allows about 30 s, and what was found must still be saved and posted. */
const TIME_ALLOWED_MS = 25_000;

async function refresh(signal: AbortSignal) {
  const deadline = tracker.now() + TIME_ALLOWED_MS;
  const [{ online, wifi }, overview] = await Promise.all([
    network.current(),
    tracker.load(),
  ]);
  const { backgroundSync, backgroundWifiOnly } = overview.settings;
  const allowed = backgroundSync && online && (wifi || !backgroundWifiOnly);
  if (allowed && canSync(overview, tracker.now())) {
    await tracker.sync({ trigger: 'background', deadline, signal });
  } else {
    // Snoozes and quiet hours end whether or not GitHub may be asked.
    await tracker.tick();
  }
}

/** Runs the sync whenever the system wakes the app, and keeps the system's schedule in step with the settings. */
export function startBackgroundRefresh() {
  const schedule = background.register(refresh);
  function keepSchedule({ settings, servers }: Overview) {
    const wanted =
      settings.backgroundSync && servers.some(server => server.enabled);
    return schedule(wanted ? settings.syncIntervalMin : null);
  }
  tracker.follow(() => keepSchedule(tracker.snapshot()));
  if (!background.needsScheduleAtLaunch) return;
  void tracker.load().then(async overview => {
    // If it fails, the follower tries again.
    if (overview.phase === 'ready')
      await Promise.allSettled([keepSchedule(overview)]);
  });
}
