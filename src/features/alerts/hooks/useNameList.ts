import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';

type ListKey = 'ignoredAuthors' | 'privateServers';

/** A setting that is a set of names. Each edit starts from what is saved, so quick taps lose none. */
export function useNameList(key: ListKey) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const [names] = useSetting(key);

  /** Resolves to whether it was saved. */
  async function include(edited: string[], included: boolean) {
    const saving = tracker.updateSettings(settings => ({
      [key]: included
        ? [...new Set([...settings[key], ...edited])]
        : settings[key].filter(name => !edited.includes(name)),
    }));
    return (await attempt(saving.then(() => true))) === true;
  }
  return [names, include] as const;
}
