import type { Listed, ListPage, PageRequest } from '../../github/listing';
import { flag, type Row } from '../../model/item';
import type { ListPosition } from '../../store/positions';

export type ListPurpose = 'change' | 'backlog';

export function nextPage(
  { watermark, changes, backlog }: ListPosition,
  purpose: ListPurpose,
): PageRequest | undefined {
  if (purpose === 'change') return changes && { ...changes, of: 'all' };
  return backlog ?? (watermark === undefined ? { of: 'all' } : undefined);
}

export const isFirstPage = ({ of, cursor }: PageRequest) =>
  of === 'all' && !cursor;

/** A walk ends with its list, or at the first update before `from`. */
const nextCursor = (
  { items, next }: ListPage,
  cursor: string | undefined,
  from: number,
) =>
  next === cursor || items.some(({ updatedAt }) => updatedAt < from)
    ? undefined
    : next;

export function afterChanges(
  { watermark = 0, changes = {} }: ListPosition,
  page: ListPage,
  from: number,
): ListPosition {
  const newest = changes.newest ?? page.newest ?? 0;
  const gap = flag(changes.gap ?? page.gap);
  const cursor = nextCursor(page, changes.cursor, from);
  if (cursor) return { changes: { cursor, newest, gap } };
  if (gap) return { changes: {} };
  return { changes: undefined, watermark: Math.max(watermark, newest) };
}

/** The first page sets the watermark, so that changes are followed however long the backlog takes. */
export function afterBacklog(
  { watermark, backlog = { of: 'all' } }: ListPosition,
  page: ListPage,
  retentionStart: number,
): ListPosition {
  const { of } = backlog;
  const gap = flag(backlog.gap ?? page.gap);
  const from = of === 'all' ? retentionStart : 0;
  const cursor = nextCursor(page, backlog.cursor, from);
  let next: ListPosition['backlog'];
  if (cursor) next = { of, cursor, gap };
  else if (of === 'all' && page.next) next = { of: 'open', gap };
  else if (gap) next = { of: 'all' };
  const newest = isFirstPage(backlog) ? page.newest : undefined;
  return { watermark: watermark ?? newest, backlog: next };
}

/** Whether a listed item differs from its row or, if it has none, is open or later than `after`. */
export const needsFetching = (
  { closed, updatedAt }: Listed,
  row: Row | undefined,
  after: number,
) => (row ? updatedAt > row.updatedAt : !closed || updatedAt > after);
