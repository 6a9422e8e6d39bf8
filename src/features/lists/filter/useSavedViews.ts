import type { SavedView } from '../../../core/model/settings/views';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';

/** `change` works on the latest stored list, so quick taps add up. `then` runs only if it was saved. */
export function useSavedViews() {
  const tracker = useTracker();
  const attempt = useAttempt();
  const views = useSnapshot(({ settings }) => settings.savedViews);
  const change = (
    edit: (latest: SavedView[]) => SavedView[],
    then?: () => void,
  ) =>
    attempt(
      tracker
        .updateSettings(({ savedViews }) => ({ savedViews: edit(savedViews) }))
        .then(then),
    );
  return [views, change] as const;
}
