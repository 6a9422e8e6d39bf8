import { memoize } from 'es-toolkit/function';
import type { Item } from '../../model/item';
import { fold, nameKey } from '../fold';
import { nameMatcher } from '../wildcards';
import { readCount, readDate, readRange } from './ranges';

type ValueTest = (item: Item) => unknown;
type NamesOf = (item: Item) => readonly string[];

/** What one key means. */
export interface KeyRule {
  /** Undefined for a value that has no meaning. */
  testFor(value: string, now: number): ValueTest | undefined;
  /** What such a value should have been. */
  expects: 'choice' | 'date' | 'count';
  /** Values to suggest, whatever the items hold. */
  examples: readonly string[];
  /** Set where the items' own values are counted, for suggestions and pickers. */
  namesOf?: NamesOf;
}

export const ME = '@me';

/** `changes_requested`, `changes-requested` and `"changes requested"` are one value. */
const choiceKey = (value: string) => fold(value).replace(/[ _]/g, '-');

export const choices = (tests: Record<string, ValueTest>): KeyRule => ({
  expects: 'choice',
  examples: Object.keys(tests),
  testFor: value =>
    Object.entries(tests).find(
      ([name]) => choiceKey(name) === choiceKey(value),
    )?.[1],
});

export const equalsEach = (
  values: readonly string[],
  valueOf: (item: Item) => unknown,
) =>
  Object.fromEntries(
    values.map(value => [value, (item: Item) => valueOf(item) === value]),
  );

const range =
  (expects: 'date' | 'count', examples: string[]) =>
  (valueOf: (item: Item) => number | undefined): KeyRule => ({
    expects,
    examples,
    testFor(value, now) {
      const readPoint = expects === 'date' ? readDate : readCount;
      const span = readRange(fold(value), readPoint, now);
      if (!span) return undefined;
      return item => {
        const own = valueOf(item);
        return own !== undefined && own >= span.min && own <= span.max;
      };
    },
  });

export const dates = range('date', ['>1d', '>7d', '>30d', '<7d', '<30d']);
export const counts = (examples: string[]) => range('count', examples);

/** For names that come from the items. `spellings` gives each folded way to write one. */
export const names = (namesOf: NamesOf, spellings = (name: string) => [name]) =>
  ({
    namesOf,
    expects: 'choice',
    examples: [],
    testFor(value: string): ValueTest {
      const matches = nameMatcher(value);
      const isNamed = memoize((name: string) =>
        spellings(nameKey(name)).some(matches),
      );
      return item => namesOf(item).some(isNamed);
    },
  }) satisfies KeyRule;

export function people(loginsOf: NamesOf): KeyRule {
  const byLogin = names(loginsOf, login => [
    login,
    `@${login}`,
    `${login}[bot]`,
    `app/${login}`,
  ]);
  // Or `author:a*` would find every login through its `app/` spelling.
  const byPattern = names(loginsOf, login => [login, `@${login}`]);
  return {
    ...byLogin,
    examples: [ME],
    testFor: value =>
      fold(value) === ME
        ? item => loginsOf(item).includes(item.server.login)
        : (value.includes('*') ? byPattern : byLogin).testFor(value),
  };
}
