import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ItemKey } from '../../core/model/item';
import { useTracker } from './useTracker';

/** Keeps an item from alerting while its detail is `visible` and the app is in front. */
export function useOnScreen(key: ItemKey, visible: boolean) {
  const tracker = useTracker();
  useEffect(() => {
    if (!visible) return undefined;
    let leave: (() => void) | undefined;
    function follow(state: typeof AppState.currentState) {
      leave?.();
      leave = state === 'background' ? undefined : tracker.putOnScreen(key);
    }
    follow(AppState.currentState);
    const changes = AppState.addEventListener('change', follow);
    return () => {
      changes.remove();
      leave?.();
    };
  }, [tracker, key, visible]);
}
