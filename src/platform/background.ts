import { AppState, Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { batteryOptimization } from './notifier';

/** `limited`: allowed, but put off to save battery. `restricted`: forbidden by a policy that the user cannot change. */
export type BackgroundStatus =
  'allowed' | 'limited' | 'denied' | 'restricted' | 'tabOnly';

export interface Background {
  /** Gives the function that sets the least time between runs, in minutes; null for none. */
  register(
    task: (signal: AbortSignal) => Promise<void>,
  ): (minutes: number | null) => Promise<void>;
  /** iOS hands a run only to an app that has set its schedule since it was started. */
  needsScheduleAtLaunch: boolean;
  status(): Promise<BackgroundStatus>;
  openSettings?(): Promise<void>;
}

const isAndroid = Platform.OS === 'android';
const SHORTEST_INTERVAL_MIN = 15;

export const background: Background = {
  needsScheduleAtLaunch: !isAndroid,

  register(task) {
    const running = new Map<string, AbortController>();
    const finished = new Set<string>();

    /** Ends a run, at once and only once, whether it was done, threw or timed out. */
    function finish(taskId: string) {
      if (finished.has(taskId)) return;
      finished.add(taskId);
      running.get(taskId)?.abort();
      running.delete(taskId);
      BackgroundFetch.finish(taskId);
    }

    async function run(taskId: string) {
      const stop = new AbortController();
      running.set(taskId, stop);
      finished.delete(taskId);
      await Promise.allSettled([task(stop.signal)]);
      // Every run has the same id, so one that timed out must not finish the next.
      if (!stop.signal.aborted) finish(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );

    let scheduled: number | null | undefined;
    return async minutes => {
      // Android keeps its schedule, and setting it again could cancel the job that is running.
      if (
        minutes === scheduled ||
        (isAndroid && AppState.currentState !== 'active')
      )
        return;
      if (minutes === null) {
        await BackgroundFetch.stop();
      } else {
        const config = {
          minimumFetchInterval: Math.max(minutes, SHORTEST_INTERVAL_MIN),
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        };
        await BackgroundFetch.configure(config, run, finish);
        if (scheduled === null) await BackgroundFetch.start();
      }
      scheduled = minutes;
    };
  },

  async status() {
    const status = await BackgroundFetch.status();
    if (status === BackgroundFetch.STATUS_RESTRICTED) return 'restricted';
    if (status === BackgroundFetch.STATUS_DENIED) return 'denied';
    return (await batteryOptimization.isOn()) ? 'limited' : 'allowed';
  },

  openSettings: () =>
    isAndroid ? batteryOptimization.openSettings() : Linking.openSettings(),
};
