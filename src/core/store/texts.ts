import type { CiSummary, Row } from '../model/item';
import { parseJson } from '../model/json';
import type { Check, Comment, Thread } from '../model/thread';
import type { Draft } from './slot';
import { cachePrefix } from './slots';
import type { Store } from './store';

/** With up to three bytes a character, a page stays under a megabyte. */
const PAGE_LENGTH = 250_000;

export type Opening = Pick<Thread, 'body' | 'reactions' | 'links'>;

/** The checks behind one CI result. */
export interface CheckList extends Pick<CiSummary, 'commit' | 'counts'> {
  checks: Check[];
}

const textKey = (serverId: string, itemId: string, part: string | number) =>
  `${cachePrefix(serverId)}text/${itemId}/${part}`;

export const openingKey = (serverId: string, itemId: string) =>
  textKey(serverId, itemId, 'body');

export const checksKey = (serverId: string, itemId: string) =>
  textKey(serverId, itemId, 'checks');

export const pageKeys = (
  serverId: string,
  { id, pages = 0 }: Pick<Row, 'id' | 'pages'>,
) => Array.from({ length: pages }, (_, page) => textKey(serverId, id, page));

/** Packs comments into JSON arrays by size, so that a new one rewrites only the last. */
export function paginate(comments: readonly Comment[]) {
  const pages: string[][] = [];
  let room = 0;
  for (const comment of comments) {
    const text = JSON.stringify(comment);
    if (text.length > room) {
      pages.push([]);
      room = PAGE_LENGTH;
    }
    pages.at(-1)?.push(text);
    room -= text.length;
  }
  return pages.map(page => `[${page.join(',')}]`);
}

export function removeTexts(draft: Draft, serverId: string, row: Row) {
  [
    openingKey(serverId, row.id),
    checksKey(serverId, row.id),
    ...pageKeys(serverId, row),
  ].forEach(key => draft.remove(key));
}

const decode = <T>(text: string | null | undefined) =>
  (text ? parseJson(text) : null) as T | null | undefined;

/** Null unless every page is whole. */
export function decodeComments(pages: readonly (string | null | undefined)[]) {
  const decoded = pages.map(page => decode<Comment[]>(page));
  return decoded.every(page => Array.isArray(page)) ? decoded.flat() : null;
}

export function decodeOpening(text: string | null | undefined) {
  const opening = decode<Opening>(text);
  return typeof opening?.body === 'string' ? opening : null;
}

/** Null if any of the item's text is missing or unreadable. */
export async function readTexts(store: Store, serverId: string, row: Row) {
  const [openingText, checksText, ...pages] = await store.read([
    openingKey(serverId, row.id),
    checksKey(serverId, row.id),
    ...pageKeys(serverId, row),
  ]);
  const opening = decodeOpening(openingText);
  const comments = decodeComments(pages);
  const checkList = decode<CheckList>(checksText);
  return opening && comments ? { opening, comments, checkList } : null;
}
