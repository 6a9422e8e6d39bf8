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

  const listed = ({ items, servers, settings }: Snapshot) => [
    items.pr,
    items.issue,
    servers.length,
    settings.privateServers.join(),
    t('summary.locale'),
  ];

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
  follow(listed, snapshot => updateSearch(tracker, surfaces, pick(snapshot)));
}
