import type { CiState } from './item';

/** Events that are something a person wrote. */
const WRITTEN = [
  'newItem',
  'comment',
  'mention',
  'approval',
  'changesRequested',
] as const;

/** Events that GitHub does not date, and that only comparing two readings reveals. */
const POLLED = ['status', 'conflict', 'readyToMerge'] as const;

/** Events that change an item's state, and that a later one can undo. */
export type ActionType =
  | 'assignment'
  | 'reviewRequest'
  | 'ready'
  | 'newCommits'
  | 'dequeued'
  | 'merge'
  | 'close'
  | 'reopen'
  | 'moved';

export type EventType =
  (typeof WRITTEN)[number] | (typeof POLLED)[number] | ActionType;

/** Something that happened to an item and is still true. A withdrawn request or a deleted comment has no event. */
export interface ItemEvent {
  /** For what was written, it starts with the id of the item, comment or review. */
  id: string;
  type: EventType;
  /** Server time, but device time for a polled event. */
  at: number;
  /** Absent where GitHub did not say. */
  actor?: string;
  bot?: true;
  /** The team that was asked or mentioned, as `org/team`. Absent where it was the user. */
  team?: string;
  ci?: CiState;
  /** When its text was last edited. */
  editedAt?: number;
  /** The user's own comment or review follows it. */
  answered?: true;
}

const hasTypeIn =
  (types: readonly EventType[]) => (event: { type: EventType }) =>
    types.includes(event.type);

export const isWritten = hasTypeIn(WRITTEN);
export const isPolled = hasTypeIn(POLLED);
export const isComment = hasTypeIn(['comment']);
export const isVerdict = hasTypeIn(['approval', 'changesRequested']);
export const makesUnseen = hasTypeIn([
  'newItem',
  'moved',
  'assignment',
  'reviewRequest',
  'approval',
  'changesRequested',
  'merge',
  'close',
  'reopen',
]);

/** One comment can give several events: itself, a mention and a verdict. */
export const eventId = (...parts: (string | number | undefined)[]) =>
  parts.join(' ').trim();

/** The id of the item, comment or review that holds a written event. */
export const sourceOf = ({ id }: ItemEvent) => id.split(' ', 1).join('');
