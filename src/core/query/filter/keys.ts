import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { hostOf } from '../../github/hosts';
import { ITEM_STATES, KINDS, SECTIONS, type Item } from '../../model/item';
import { awaitedReviews, reviewersWho, TURNS } from '../../model/turn';
import { fold } from '../fold';
import type { QueryKey, Qualifier } from '../parse/syntax';
import {
  askedDirectly,
  askedPeople,
  askedTeams,
  involvedPeople,
  mentionedPeople,
  mentionedTeams,
  reviewers,
} from './people';
import {
  choices,
  counts,
  dates,
  equalsEach,
  names,
  people,
  type KeyRule,
} from './valueTests';

const STATES = equalsEach(ITEM_STATES, item => item.row.state);
const TYPES = equalsEach(KINDS, item => item.row.kind);
const PRESENT = {
  label: (item: Item) => item.labels.length,
  assignee: (item: Item) => item.row.assignees?.length,
  milestone: (item: Item) => item.row.milestone,
};

const withoutOwner = (name: string) => name.slice(name.indexOf('/') + 1);
const teamSpellings = (name: string) => [name, `@${name}`, withoutOwner(name)];
const owners = names(({ repo }) => repo.fullName.split('/', 1));
const heads = names(({ row }) => (row.pull ? [row.pull.head] : []));

function reviewState({ row: { pull } }: Item) {
  const verdicts = ['changes_requested', 'approved'] as const;
  const verdict = verdicts.find(state => reviewersWho(state, pull).length > 0);
  return pull && (verdict ?? 'none');
}

/** What each key means. `in:` and `sort:` are not here, because they say nothing about an item. */
export const KEY_RULES: Record<Exclude<QueryKey, 'in' | 'sort'>, KeyRule> = {
  repo: names(
    item => [item.repo.fullName],
    name => [name, withoutOwner(name)],
  ),
  org: owners,
  user: owners,
  server: names(({ server }) => uniq([server.label, hostOf(server)])),
  label: names(item => item.labels.map(({ name }) => name)),
  milestone: names(({ row }) => (row.milestone ? [row.milestone] : [])),
  base: names(({ row }) => (row.pull ? [row.pull.base] : [])),
  // On GitHub it is the start of the name.
  head: { ...heads, testFor: value => heads.testFor(`${value}*`) },

  author: people(item => [item.row.author]),
  assignee: people(item => item.row.assignees ?? []),
  commenter: people(item => item.row.commenters ?? []),
  involves: people(involvedPeople),
  mentions: people(mentionedPeople),
  team: names(mentionedTeams, teamSpellings),
  'reviewed-by': people(reviewers),
  'review-requested': people(askedPeople),
  'user-review-requested': people(askedDirectly),
  'team-review-requested': names(askedTeams, teamSpellings),

  state: { ...choices(STATES), namesOf: item => [item.row.state] },
  type: choices(TYPES),
  section: choices(equalsEach(SECTIONS, item => item.section)),
  turn: choices(equalsEach(TURNS, item => item.turn)),
  status: choices(
    equalsEach(['success', 'pending', 'failure'], item => item.ci),
  ),
  review: choices({
    ...equalsEach(['none', 'approved', 'changes_requested'], reviewState),
    required: item =>
      reviewState(item) === 'none' && awaitedReviews(item.row.pull),
  }),
  reason: choices(
    equalsEach(
      ['completed', 'not_planned', 'duplicate'],
      ({ row: { kind, state, closeReason = 'completed' } }) =>
        kind === 'issue' && state === 'closed' && closeReason,
    ),
  ),
  draft: choices({
    true: ({ row }) => row.pull?.draft,
    false: ({ row }) => row.pull && !row.pull.draft,
  }),
  archived: choices(
    equalsEach(['true', 'false'], item => String(item.repo.isArchived)),
  ),
  is: choices({
    unread: item => item.unreadCount > 0 || item.unseen,
    'my-turn': item => item.turn,
    waiting: item => item.waiting,
    unseen: item => item.unseen,
    starred: item => item.starred,
    done: item => item.done,
    'review-requested': item => item.asked,
    draft: item => item.row.pull?.draft,
    conflict: item => item.row.pull?.conflict,
    muted: item => item.muted,
    snoozed: item => item.snoozedUntil !== null,
    bot: item => item.row.bot,
    queued: item => item.row.pull?.inMergeQueue,
    unmerged: ({ row }) => row.kind === 'pr' && row.state !== 'merged',
    ...STATES,
    ...TYPES,
  }),
  has: choices(PRESENT),
  no: choices(mapValues(PRESENT, has => (item: Item) => !has(item))),

  created: dates(item => item.row.createdAt),
  updated: dates(item => item.row.updatedAt),
  closed: dates(({ row }) => (row.state === 'open' ? undefined : row.closedAt)),
  merged: dates(({ row }) =>
    row.state === 'merged' ? row.closedAt : undefined,
  ),
  comments: counts(['0', '>0', '>10', '1..5'])(item => item.row.commentCount),
  size: counts(['<10', '<100', '100..500', '>500'])(
    ({ row: { pull } }) => pull && pull.additions + pull.deletions,
  ),
};

/** The key that a term is about: GitHub's `is:open` is about the state, and `user:` about the owner. */
export function subjectOf({ key, values }: Qualifier): QueryKey {
  const isState = (value: string) => Object.hasOwn(STATES, fold(value));
  if (key === 'is' && values.length > 0 && values.every(isState))
    return 'state';
  return key === 'user' ? 'org' : key;
}

/** Repeating one of these means either value: an item has one of each, and GitHub reads `involves:` so too. */
export const EITHER_IF_REPEATED: readonly QueryKey[] = [
  'repo',
  'org',
  'server',
  'author',
  'milestone',
  'base',
  'head',
  'state',
  'section',
  'status',
  'turn',
  'reason',
  'involves',
];
