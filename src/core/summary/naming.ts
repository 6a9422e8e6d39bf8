import type { Item } from '../model/item';
import type { Translate } from './ports';

/** In characters. With the caps on the number of items, it keeps the summary under 32 KB. */
const LONGEST_TITLE = 100;

export type Titler = (item: Item) => string;

/** An item's title as it may show outside the app. */
export function titler(
  privateServers: readonly string[],
  t: Translate,
): Titler {
  const untitled = {
    pr: t('summary.untitled.pr'),
    issue: t('summary.untitled.issue'),
  };
  return ({ server, row }) =>
    privateServers.includes(server.id) ? untitled[row.kind] : row.title;
}

/** Cuts between characters: half an emoji would make Swift refuse the whole summary. */
export function shorten(title: string) {
  const characters = Array.from(title);
  return characters.length > LONGEST_TITLE
    ? `${characters.slice(0, LONGEST_TITLE - 1).join('')}…`
    : title;
}
