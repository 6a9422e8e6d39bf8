import { useCallback } from 'react';
import type { SettingKey, Settings } from '../../core/model/settings';
import { useAttempt } from './useAttempt';
import { useSnapshot, useTracker } from './useTracker';

export function useSetting<Key extends SettingKey>(key: Key) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const value = useSnapshot(({ settings }) => settings[key]);
  const set = useCallback(
    (next: Settings[Key]) => attempt(tracker.updateSettings({ [key]: next })),
    [attempt, key, tracker],
  );
  return [value, set] as const;
}
