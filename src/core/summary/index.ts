import { oldestSyncAt, type Snapshot } from '../model/snapshot';
import type { TrackerState } from '../store/trackerState';
import { updatePinned } from './pinned';
import type { Surfaces, Translate } from './ports';
import { updateSearch } from './search';
import { entryPicker } from './searchEntries';
import { summarizer } from './summary';

/** Keeps the widget, the watch and system search in step with the lists. */
export function followSummary(
  tracker: TrackerState,
  surfaces: Surfaces,
  t: Translate,
) {
  /** Skips a pass whose inputs are those of the last one that finished. */
  const follow = (
    inputsOf: (snapshot: Snapshot) => unknown[],
    pass: (snapshot: Snapshot) => Promise<boolean | void>,
  ) => {
    let done: unknown[] = [];
    tracker.follow(async () => {
      const snapshot = tracker.snapshot();
      const inputs = inputsOf(snapshot);
      if (inputs.every((input, index) => input === done[index])) return;
      done = [];
      if ((await pass(snapshot)) !== false) done = inputs;
    });
  };

  const choices = ({ servers, settings }: Snapshot) => [
    servers.map(({ enabled }) => enabled).join(),
    settings.privateServers.join(),
    t('summary.locale'),
  ];
  const listed = (snapshot: Snapshot) => [snapshot.items, ...choices(snapshot)];

  const summarize = summarizer(t);
  follow(listed, async snapshot => {
    const summary = summarize(snapshot);
    const json = snapshot.servers.length > 0 ? JSON.stringify(summary) : '';
    if (json !== (await surfaces.readSummary())) {
      await surfaces.writeSummary(json);
    }
  });

  follow(
    snapshot => [oldestSyncAt(snapshot)],
    snapshot => surfaces.writeSyncedAt(oldestSyncAt(snapshot) ?? 0),
  );

  follow(listed, snapshot => updatePinned(snapshot, surfaces, t));

  const pick = entryPicker(surfaces.searchLimit(), t);
  // Items that pour in are indexed when the sync ends. Each action meanwhile would hold the thread for 100 ms to do it.
  follow(
    snapshot => [
      snapshot.progress ? snapshot.repositories : snapshot.items,
      ...choices(snapshot),
    ],
    snapshot => updateSearch(tracker, surfaces, pick(snapshot)),
  );
}
