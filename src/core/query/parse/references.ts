import { hostOf } from '../../github/hosts';
import type { Item } from '../../model/item';
import { fold } from '../fold';
import { COMMAS, isWord, type Term } from './syntax';

/** One item, or every repository's item of that number. */
interface Reference {
  host?: string;
  repo?: string;
  number: number;
}

const NUMBERS = new RegExp(`^#\\d*([${COMMAS}]\\s*#?\\d*)*$`);
const SHORTHAND = new RegExp(`^([\\w-]+/[\\w.-]+)#(\\d+)[${COMMAS}]?$`);
const ADDRESS =
  /^(?:https?:\/\/)?(?:www\.)?([^/]+)\/([\w-]+\/[\w.-]+)\/(?:pull|issues)\/(\d+)\b/;

/** Reads `#12,#15`, `acme/app#12` and an item's address. Null for any other term. */
export function referencesOf(term: Term): Reference[] | null {
  if (!isWord(term) || term.quoted) {
    return null;
  }
  const text = fold(term.text);
  if (NUMBERS.test(text)) {
    return (text.match(/\d+/g) ?? []).map(digits => ({
      number: Number(digits),
    }));
  }
  const short = SHORTHAND.exec(text);
  if (short) {
    return [{ repo: short[1], number: Number(short[2]) }];
  }
  const [, host, repo, digits] = ADDRESS.exec(text) ?? [];
  return digits ? [{ host, repo, number: Number(digits) }] : null;
}

export const refersTo = ({ host, repo, number }: Reference, item: Item) =>
  item.row.number === number &&
  (!repo || repo === fold(item.repo.fullName)) &&
  (!host || host === hostOf(item.server));
