import { KEYS } from './syntax';

/** GitHub's search keys that mean nothing here. */
export const GITHUB_KEYS =
  `interactions language linked parent-issue project reactions`.split(' ');

const lettersOf = (key: string) => [...key.replace(/s$/, '')].sort().join('');

// Short keys jumble into real words, such as `on:`, and `team` into `meta:`.
const JUMBLED = KEYS.filter(key => key.length > 3 && key !== 'team').map(
  lettersOf,
);

/** Whether a name that is no key was still meant as one: it is GitHub's, or a slip such as `lable` or `labels`. */
export const isMeantAsKey = (name: string) =>
  GITHUB_KEYS.includes(name) || JUMBLED.includes(lettersOf(name));
