import { hostOf } from '../github/hosts';
import { ITEM_STATES, SECTIONS, type Item } from '../model/item';
import { fold, nameKey } from './fold';
import { memoize } from 'es-toolkit/function';
import { readCount, readDate, readRange, type PointReader } from './ranges';
import type { Key, Qualifier } from './syntax';

type Test = (item: Item) => boolean;

/** Whether any of an item's values passes. It makes no list of them, because it runs on every item. */
type SomeValue = (item: Item, test: (value: string) => boolean) => boolean;

export interface Filter {
  /** The test for "any of these values", or the first value that has no meaning. */
  test(values: readonly string[], now: number): Test | { bad: string };
  /** What a bad value should have been. */
  expects: 'choice' | 'date' | 'count';
  /** Values to suggest, whatever the items hold. */
  examples: readonly string[];
  /** Set where values are counted, for suggestions and pickers. */
  some?: SomeValue;
}

export const ME = '@me';
const ANY = '*';

/** A filter whose values are each read by themselves. */
const eachValue =
  (read: (value: string, now: number) => Test | undefined): Filter['test'] =>
  (values, now) => {
    let any: Test | undefined;
    for (const value of values) {
      const [earlier, test] = [any, read(fold(value), now)];
      if (!test) {
        return { bad: value };
      }
      any = earlier ? item => earlier(item) || test(item) : test;
    }
    return any ?? (() => true);
  };

function flags(tests: Record<string, Test>): Filter {
  const byName = new Map(Object.entries(tests));
  return {
    test: eachValue(value => byName.get(value)),
    expects: 'choice',
    examples: Object.keys(tests),
  };
}

const equalsEach = (
  values: readonly string[],
  valueOf: (item: Item) => string | null,
) =>
  Object.fromEntries(
    values.map(value => [value, (item: Item) => valueOf(item) === value]),
  );

const range = (
  expects: Filter['expects'],
  readPoint: PointReader,
  examples: string[],
  valueOf: (item: Item) => number,
): Filter => ({
  expects,
  examples,
  test: eachValue((value, now) => {
    const span = readRange(value, readPoint, now);
    return span
      ? item => valueOf(item) >= span.min && valueOf(item) <= span.max
      : undefined;
  }),
});

const date = (valueOf: (item: Item) => number) =>
  range('date', readDate, ['>1d', '>7d', '>30d', '<7d', '<30d'], valueOf);

/** A filter on names that come from the items. `spellings` gives each folded way to write one. */
const names = (
  some: SomeValue,
  spellings = (name: string) => [name],
): Filter => ({
  some,
  expects: 'choice',
  examples: [],
  test(values) {
    const wanted = new Set(values.map(nameKey));
    const isWanted = memoize(
      (name: string) =>
        wanted.has(ANY) ||
        spellings(nameKey(name)).some(spelling => wanted.has(spelling)),
    );
    return item => some(item, isWanted);
  },
});

function people(some: SomeValue): Filter {
  const byLogin = names(some, login => [
    login,
    `@${login}`,
    `${login}[bot]`,
    `app/${login}`,
  ]);
  return {
    ...byLogin,
    examples: [ME],
    test(values, now) {
      const others = values.filter(value => fold(value) !== ME);
      const isOther = byLogin.test(others, now);
      if (others.length === values.length || 'bad' in isOther) {
        return isOther;
      }
      const isMe: Test = item =>
        some(item, login => login === item.server.login);
      return others.length ? item => isMe(item) || isOther(item) : isMe;
    },
  };
}

const STATES = equalsEach(ITEM_STATES, item => item.row.state);

/** What each key means. `in:` is not here, because it says where words are looked for. */
export const FILTERS: Record<Exclude<Key, 'in'>, Filter> = {
  repo: names(
    (item, test) => test(item.repo.fullName),
    name => [name, name.slice(name.indexOf('/') + 1)],
  ),
  org: names(({ repo: { fullName } }, test) =>
    test(fullName.slice(0, fullName.indexOf('/'))),
  ),
  server: names(
    ({ server }, test) =>
      test(server.label) ||
      (hostOf(server) !== server.label && test(hostOf(server))),
  ),
  label: names((item, test) => item.labels.some(label => test(label.name))),
  author: people((item, test) => test(item.row.author)),
  assignee: people(({ row }, test) => !!row.assignees?.some(test)),
  milestone: names(({ row }, test) => !!row.milestone && test(row.milestone)),
  base: names(({ row }, test) => !!row.pull && test(row.pull.base)),
  state: { ...flags(STATES), some: (item, test) => test(item.row.state) },
  section: flags(equalsEach(SECTIONS, item => item.section)),
  status: flags(equalsEach(['success', 'pending', 'failure'], item => item.ci)),
  is: flags({
    unread: item => item.unreadCount > 0,
    'my-turn': item => item.turn !== null,
    'review-requested': item => item.asked !== null,
    draft: item => !!item.row.pull?.draft,
    conflict: item => !!item.row.pull?.conflict,
    muted: item => item.muted,
    snoozed: item => item.snoozedUntil !== null,
    bot: item => !!item.row.bot,
    // As in a query pasted from GitHub.
    ...STATES,
    ...equalsEach(['pr', 'issue'], item => item.row.kind),
  }),
  no: flags({
    label: item => item.labels.length === 0,
    assignee: item => !item.row.assignees?.length,
    milestone: item => !item.row.milestone,
  }),
  created: date(item => item.row.createdAt),
  updated: date(item => item.row.updatedAt),
  comments: range(
    'count',
    readCount,
    ['0', '>0', '>10', '1..5'],
    item => item.row.commentCount,
  ),
};

/** The key that a term is about: GitHub's `is:open` is about the state. */
export const subjectOf = ({ key, values }: Qualifier): Key =>
  key === 'is' &&
  values.length > 0 &&
  values.every(value => Object.hasOwn(STATES, fold(value)))
    ? 'state'
    : key;

/** An item has one of each, so two terms about the same one can only mean either. */
export const SINGLE_VALUED: readonly Key[] = [
  'repo',
  'org',
  'server',
  'author',
  'milestone',
  'base',
  'state',
  'section',
  'status',
];

export const PLACES = ['title', 'body', 'comments'] as const;
export type Place = (typeof PLACES)[number];

export const examplesOf = (key: Key) =>
  key === 'in' ? PLACES : FILTERS[key].examples;
