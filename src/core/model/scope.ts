/* eslint no-bitwise: off -- a scope is a set of parts, stored as bits */
import type { Settings } from './settings';

const PARTS = {
  /** A row lacks it if it was stored by an older release, or for another login or fewer teams. */
  basics: 1,
  comments: 2,
  statuses: 4,
  labels: 8,
  reviews: 16,
  links: 32,
  /** Who did what, which is read for few items at a time. */
  timeline: 64,
};

export type Part = keyof typeof PARTS;

export const covers = (scope: number, part: Part) =>
  (scope & PARTS[part]) !== 0;

export const sharedScope = (a: number, b: number) => a & b;

export const coversAll = (scope: number, wanted: number) =>
  (scope & wanted) === wanted;

export const withPart = (scope: number, part: Part) => scope | PARTS[part];

export const withoutPart = (scope: number, part: Part) => scope & ~PARTS[part];

/** The parts of an item that the sync options ask for. */
export const scopeOf = (settings: Settings) =>
  PARTS.basics |
  (settings.syncComments ? PARTS.comments : 0) |
  (settings.syncStatuses ? PARTS.statuses : 0) |
  (settings.syncLabels ? PARTS.labels : 0) |
  (settings.syncReviews ? PARTS.reviews : 0) |
  (settings.syncLinks ? PARTS.links : 0);
