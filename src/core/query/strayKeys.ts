import { KEYS } from './syntax';

/** GitHub's search keys that mean nothing here. */
export const GITHUB_KEYS = `archived closed commenter draft has head
  interactions involves language linked mentions merged parent-issue project
  reactions reason review review-requested reviewed-by sort team
  team-review-requested type user user-review-requested`.split(/\s+/);

const lettersOf = (key: string) => [...key.replace(/s$/, '')].sort().join('');

// Short keys jumble into real words, such as `on:`.
const JUMBLED = KEYS.filter(key => key.length > 3).map(lettersOf);

/** Whether a name that is no key was still meant as one: it is GitHub's, or a slip such as `lable` or `labels`. */
export const isMeantAsKey = (name: string) =>
  GITHUB_KEYS.includes(name) || JUMBLED.includes(lettersOf(name));
