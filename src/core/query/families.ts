import { withEmoji } from '../text';

const PREFIX = /^[^:/*]+[:/](?=.*\S)/;

/** What a label's name shares with others, in lower case: `kind/` for `Kind/bug`, `area:` for `area: ui`. */
export const familyOf = (name: string) =>
  PREFIX.exec(withEmoji(name))?.[0].toLowerCase();

/** Stands for a whole family, in a query and among the pinned and hidden labels. */
export const wholeFamily = (family: string) => `${family}*`;
