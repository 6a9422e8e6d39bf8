import { unsupported } from '../graphql/errors';
import type { Issue } from '../world/issue';
import type { Pull } from '../world/pull';
import type { World } from '../world/world';
import { mentions } from './mentions';
import type { IndexEntry } from './searchIndex';

type Test = (entry: IndexEntry, item: Issue | Pull) => boolean;

const IS: Record<string, Test | undefined> = {
  pr: (_, item) => item.type === 'PullRequest',
  issue: (_, item) => item.type === 'Issue',
  open: entry => entry.state === 'OPEN',
  closed: entry => entry.state !== 'OPEN',
};

const TIME = /^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d))?$/;
const DAY = 86_400_000;

/** The first and last millisecond of a date or a time. GitHub documents no fractions of a second. */
function span(text: string): [number, number] {
  if (text === '*') {
    return [-Infinity, Infinity];
  }
  const start = TIME.test(text)
    ? Date.parse(text)
    : unsupported(`the search time ${text}`);
  return [start, text.includes('T') ? start : start + DAY - 1];
}

function timeRange(value: string): [number, number] {
  const [from = '', to] = value.split('..');
  if (to !== undefined) {
    return [span(from)[0], span(to)[1]];
  }
  const operator = /^[<>]=?/.exec(value)?.[0] ?? '';
  const [start, end] = span(value.slice(operator.length));
  const ranges: Record<string, [number, number] | undefined> = {
    '>=': [start, Infinity],
    '>': [end + 1, Infinity],
    '<=': [-Infinity, end],
    '<': [-Infinity, start - 1],
  };
  return ranges[operator] ?? [start, end];
}

const mentioned =
  (name: string): Test =>
  entry =>
    [entry, ...entry.replies].some(post => mentions(post.body, name));

const wrote =
  (type: string) =>
  (login: string): Test =>
  entry =>
    entry.replies.some(post => post.type === type && post.author === login);

const asked =
  (names: string[]): Test =>
  ({ reviewRequests = [] }) =>
    reviewRequests.some(name => names.includes(name));

const QUALIFIERS: Record<
  string,
  ((value: string, world: World) => Test | undefined) | undefined
> = {
  is: value => IS[value],
  archived: value => (_, item) => String(item.repo.archived) === value,
  updated: value => {
    const [from, to] = timeRange(value);
    return entry => entry.updatedAt >= from && entry.updatedAt <= to;
  },
  author: login => (_, item) => item.author === login,
  assignee: login => entry => entry.assignees.includes(login),
  mentions: mentioned,
  team: mentioned,
  commenter: wrote('IssueComment'),
  involves: (login, world) => {
    const tests = ['author', 'assignee', 'commenter', 'mentions'].map(name =>
      testFor(`${name}:${login}`, world),
    );
    return (entry, item) => tests.some(test => test(entry, item));
  },
  'reviewed-by': wrote('PullRequestReview'),
  'review-requested': (login, world) => asked([login, ...world.teamsOf(login)]),
  'user-review-requested': login => asked([login]),
  'team-review-requested': team => asked([team]),
};

/** The test for one `name:value` term. It throws on a term that it does not know. */
export function testFor(term: string, world: World): Test {
  if (term.startsWith('-')) {
    const test = testFor(term.slice(1), world);
    return (entry, item) => !test(entry, item);
  }
  const [, name = '', value = ''] = /^([^:]+):(.+)$/.exec(term) ?? [];
  return (
    QUALIFIERS[name]?.(value, world) ?? unsupported(`the search term ${term}`)
  );
}
