import { useSyncExternalStore } from 'react';
import type { LoadedImage } from '../../../platform/systemImage';

export type ImageState = LoadedImage | 'loading' | 'failed' | undefined;

/** What the user has done to one text. */
interface TextViewState {
  /** By the fold's id. */
  open: Record<string, boolean>;
  /** How many pages are shown of the text itself, and of each fold. */
  pages: Record<string, number>;
  /** By the address as written. */
  images: Record<string, ImageState>;
}

const UNTOUCHED: TextViewState = { open: {}, pages: {}, images: {} };

// Kept outside React, because a list reuses a comment's views as it scrolls.
const states = new Map<string, TextViewState>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const stateOf = (key: string) => states.get(key) ?? UNTOUCHED;

export function updateViewState<Part extends keyof TextViewState>(
  key: string,
  part: Part,
  changes: TextViewState[Part],
) {
  const state = stateOf(key);
  states.set(key, { ...state, [part]: { ...state[part], ...changes } });
  listeners.forEach(listener => listener());
}

export const useViewState = <Value>(
  key: string,
  select: (state: TextViewState) => Value,
) => useSyncExternalStore(subscribe, () => select(stateOf(key)));
