/* eslint no-bitwise: off -- a row records its sync options as bits */
import type { Settings } from './settings';

const PARTS = {
  basics: 1,
  comments: 2,
  statuses: 4,
  labels: 8,
  reviews: 16,
  links: 32,
};

export const covers = (scope: number, part: keyof typeof PARTS) =>
  (scope & PARTS[part]) !== 0;

export const sharedScope = (a: number, b: number) => a & b;

/** The parts of an item that the sync options ask for. */
export const scopeOf = (settings: Settings) =>
  PARTS.basics |
  (settings.syncComments ? PARTS.comments : 0) |
  (settings.syncStatuses ? PARTS.statuses : 0) |
  (settings.syncLabels ? PARTS.labels : 0) |
  (settings.syncReviews ? PARTS.reviews : 0) |
  (settings.syncLinks ? PARTS.links : 0);
