import type { Listed, ListPage } from '../../github/listing';
import { largest } from '../../model/collections';
import { flag, type Row } from '../../model/item';
import type { ListPosition } from '../../store/positions';

export const newestOn = ({ items }: ListPage) =>
  largest(items.map(({ updatedAt }) => updatedAt));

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
  const newest = changes.newest ?? newestOn(page);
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
  return { watermark: watermark ?? newestOn(page), backlog: next };
}

/** Whether a listed item differs from its row or, if it has none, is open or later than `after`. */
export const needsFetching = (
  { closed, updatedAt }: Listed,
  row: Row | undefined,
  after: number,
) => (row ? updatedAt > row.updatedAt : !closed || updatedAt > after);
