import type { Authored, CiState, Item, Row, Section, Turn } from './item';
import { isUnread, wasJustRead, type Mark } from './mark';
import type { Settings } from './settings';
import { DAY_MS } from './time';

export const normalLogin = (text: string) =>
  text
    .trim()
    .toLowerCase()
    .replace(/^@|\[bot\]$/g, '');

/** Gives a test that is true for an author whose comments neither count nor alert. */
export function authorFilter({
  ignoredAuthors,
  ignoreBots,
}: Pick<Settings, 'ignoredAuthors' | 'ignoreBots'>) {
  const ignored = new Set(ignoredAuthors.map(normalLogin));
  return ({ author, bot }: Authored) =>
    (ignoreBots && bot === true) ||
    (ignored.size > 0 && ignored.has(author.toLowerCase()));
}

export const involvesMe = (row: Row) =>
  (row.mine ??
    row.participated ??
    row.mentioned ??
    row.pull?.reviewRequested) === true;

export function sectionOf(row: Row, snoozed: boolean): Section {
  if (row.state !== 'open') return row.state;
  if (snoozed) return 'snoozed';
  if (row.mine) return 'mine';
  if (row.participated) return 'participated';
  return involvesMe(row) ? 'mentioned' : 'others';
}

export function turnOf(
  row: Row,
  login: string,
  ci: CiState | null,
  withReviews: boolean,
): Turn | null {
  const { pull } = row;
  if (row.state !== 'open') return null;
  if (pull?.reviewRequested) return 'review';
  if (row.awaitsReply) return 'mention';
  if (!pull || !row.mine || row.author !== login) return null;
  if (ci === 'failure') return 'ci';
  if (pull.conflict) return 'conflict';
  return withReviews && pull.changesRequested ? 'changes' : null;
}

export const unreadOf = (row: Row, mark: Mark | undefined, floor: number) =>
  (row.unread ?? []).filter(stub => isUnread(stub, mark?.read, floor));

/** Whether an item's unread comments belong in the badge. */
export const counts = (item: Item) => !item.muted && item.snoozedUntil === null;

export const retentionStart = ({ retentionDays }: Settings, now: number) =>
  now - retentionDays * DAY_MS;

/** Whether a merged or closed item stays past the retention time. */
export const isHeld = (
  row: Row,
  mark: Mark | undefined,
  floor: number,
  now: number,
) =>
  Boolean(mark?.muted ?? mark?.flagged) ||
  wasJustRead(mark, now) ||
  (involvesMe(row) && unreadOf(row, mark, floor).length > 0);
