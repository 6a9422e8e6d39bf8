import type { Check, Comment, Description } from '../model/conversation';
import type { CiSummary, Row } from '../model/item';
import { parseJson } from '../model/json';
import type { Extras } from '../model/timeline';
import type { Shape } from './shapes';
import type { Draft } from './slot';
import { cachePrefix } from './slots';
import type { Store } from './store';
import {
  areComments,
  areExtras,
  isCheckList,
  isDescription,
} from './textShapes';

/** In characters. A new comment rewrites the last page, so pages are short. A longer comment has one to itself. */
const COMMENT_PAGE_LENGTH = 4000;

/** The checks behind one CI result. */
interface CheckList extends Pick<CiSummary, 'commit' | 'counts'> {
  checks: Check[];
}

export const textPrefix = (serverId: string) => `${cachePrefix(serverId)}text/`;

const textKey = (serverId: string, itemId: string, part: string | number) =>
  `${textPrefix(serverId)}${itemId}/${part}`;

export const isTextKey = (key: string) => key.includes('/cache/text/');

export const descriptionKey = (serverId: string, itemId: string) =>
  textKey(serverId, itemId, 'body');

const checksKey = (serverId: string, itemId: string) =>
  textKey(serverId, itemId, 'checks');

const extrasKey = (serverId: string, itemId: string) =>
  textKey(serverId, itemId, 'extras');

export const pageKeys = (
  serverId: string,
  { id, pages = 0 }: Pick<Row, 'id' | 'pages'>,
) => Array.from({ length: pages }, (_, page) => textKey(serverId, id, page));

/** Packs comments into JSON arrays by size. */
function paginate(comments: readonly Comment[]) {
  const pages: string[][] = [];
  let room = 0;
  for (const comment of comments) {
    const text = JSON.stringify(comment);
    if (text.length > room) {
      pages.push([]);
      room = COMMENT_PAGE_LENGTH;
    }
    pages.at(-1)?.push(text);
    room -= text.length;
  }
  return pages.map(page => `[${page.join(',')}]`);
}

export function removeTexts(draft: Draft, serverId: string, row: Row) {
  [
    descriptionKey(serverId, row.id),
    checksKey(serverId, row.id),
    extrasKey(serverId, row.id),
    ...pageKeys(serverId, row),
  ].forEach(key => draft.remove(key));
}

function decode<T>(text: string | null | undefined, isWhole: Shape) {
  const value = text && parseJson(text);
  return isWhole(value) ? (value as T) : null;
}

/** Null unless every page is whole. */
export function decodeComments(pages: readonly (string | null | undefined)[]) {
  const decoded = pages.map(page => decode<Comment[]>(page, areComments));
  return decoded.every(page => page !== null) ? decoded.flat() : null;
}

export const decodeDescription = (text: string | null | undefined) =>
  decode<Description>(text, isDescription);

export interface Texts {
  description: Description;
  comments: Comment[];
}

/** Each row's text, or undefined where any of it is missing or unreadable. */
export async function readTexts(
  store: Store,
  serverId: string,
  wanted: readonly Row[],
): Promise<(Texts | undefined)[]> {
  const keys = wanted.map(row => [
    descriptionKey(serverId, row.id),
    ...pageKeys(serverId, row),
  ]);
  const stored = await store.read(keys.flat());
  return keys.map(({ length }) => {
    const [first, ...pages] = stored.splice(0, length);
    const description = decodeDescription(first);
    const comments = decodeComments(pages);
    return description && comments ? { description, comments } : undefined;
  });
}

const encode = ({ description, comments }: Texts) => [
  JSON.stringify(description),
  ...paginate(comments),
];

/** Writes what differs from the `stored` text of a row, and gives the new number of pages. */
export function writeTexts(
  draft: Draft,
  serverId: string,
  { id, pages: storedPages = 0 }: Pick<Row, 'id' | 'pages'>,
  texts: Texts,
  stored?: Texts,
) {
  const next = encode(texts);
  const earlier = stored ? encode(stored) : [];
  // Pages that were cut at another length share nothing with the new ones.
  const comparable = earlier.length === storedPages + 1;
  const pages = next.length - 1;
  const keys = [
    descriptionKey(serverId, id),
    ...pageKeys(serverId, { id, pages: Math.max(pages, storedPages) }),
  ];
  keys.forEach((key, index) => {
    const text = next[index];
    if (text === undefined) draft.remove(key);
    else if (!comparable || text !== earlier[index]) draft.write(key, text);
  });
  return pages;
}

export async function readCheckList(store: Store, serverId: string, row: Row) {
  const [text] = await store.read([checksKey(serverId, row.id)]);
  return decode<CheckList>(text, isCheckList);
}

export function writeCheckList(
  draft: Draft,
  serverId: string,
  row: Row,
  { commit, counts, checks }: Partial<CheckList> = {},
) {
  const key = checksKey(serverId, row.id);
  if (checks) draft.write(key, JSON.stringify({ commit, counts, checks }));
}

export async function readExtras(store: Store, serverId: string, row: Row) {
  const [text] = await store.read([extrasKey(serverId, row.id)]);
  return decode<Extras>(text, areExtras);
}

/** They have a key of their own, so a sync that fetches the item without them leaves them alone. */
export function writeExtras(
  draft: Draft,
  serverId: string,
  row: Row,
  extras: Extras,
) {
  draft.write(extrasKey(serverId, row.id), JSON.stringify(extras));
}
