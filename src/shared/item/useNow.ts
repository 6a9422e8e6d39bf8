import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useTracker } from '../tracker';
import { dateTime, relativeTime } from './time';
import { useRowSettings } from './useRowSettings';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking() {
  const tick = () => listeners.forEach(listener => listener());
  const timer = setInterval(tick, MINUTE_MS);
  // Timers sleep in the background.
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTicking?.();
      stopTicking = undefined;
    }
  };
}

/** The time, drawn afresh each minute by one timer that all callers share. */
export function useNow(): number {
  // The compiler would read the clock only once.
  'use no memo';
  const tracker = useTracker();
  useSyncExternalStore(subscribe, () => Math.floor(tracker.now() / MINUTE_MS));
  return tracker.now();
}

/** Relative or absolute, as the user prefers. */
export function useTimeText(at: number): string {
  const now = useNow();
  const { timeFormat } = useRowSettings();
  return (timeFormat === 'relative' ? relativeTime : dateTime)(at, now);
}
