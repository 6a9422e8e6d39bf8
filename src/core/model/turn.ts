import type { EventType, ItemEvent } from './event';
import type { PullFacts, Row, Verdict } from './item';
import { actorOf, isByMe, type Me } from './me';
import { concernsMe, isAssigned, whoIsAsked } from './rules';

/** Why an open item waits for the user, weightiest first. */
export const TURNS = [
  'review',
  'commits',
  'mention',
  'assigned',
  'changes',
  'ci',
  'conflict',
  'merge',
] as const;
export type Turn = (typeof TURNS)[number];

export interface Reason {
  turn: Turn;
  /** The events that gave it, oldest first. There are none if it is older than the first sync and GitHub does not date it. */
  events: ItemEvent[];
}

/** What an item of the user's waits for. `replies` is for their own issue. */
export interface Wait {
  on: 'reviewers' | 'ci' | 'author' | 'queue' | 'replies';
  /** Logins and teams. It may be empty. */
  who: string[];
  since: number;
}

export const reviewersWho = (state: Verdict['state'], pull?: PullFacts) =>
  (pull?.verdicts ?? [])
    .filter(verdict => verdict.state === state)
    .map(({ login }) => login);

export const awaitedReviews = (pull?: PullFacts) =>
  (pull?.requested?.length ?? 0) + (pull?.unnamedTeams ?? 0);

export const hasNewCommits = ({ pull }: Row, { login }: Me) =>
  pull?.myReview?.outdated === true &&
  reviewersWho('changes_requested', pull).includes(login);

export function isReadyToMerge(row: Row, me: Me) {
  const { pull } = row;
  return (
    pull !== undefined &&
    isByMe(row, me) &&
    reviewersWho('approved', pull).length > 0 &&
    reviewersWho('changes_requested', pull).length === 0 &&
    awaitedReviews(pull) === 0 &&
    (pull.ci?.state ?? 'success') === 'success' &&
    !(pull.conflict ?? pull.draft ?? pull.inMergeQueue ?? pull.autoMerge)
  );
}

interface TurnRule {
  /** The type of event that starts it. */
  type: EventType;
  counts?(event: ItemEvent): boolean;
  holds(row: Row, me: Me, events: ItemEvent[]): boolean | undefined;
}

const RULES: Record<Turn, TurnRule> = {
  review: {
    type: 'reviewRequest',
    holds: (row, me) => !row.pull?.draft && whoIsAsked(row, me) !== undefined,
  },
  commits: { type: 'newCommits', holds: hasNewCommits },
  mention: {
    type: 'mention',
    counts: ({ bot, answered }) => !bot && !answered,
    holds: (_row, _me, events) => events.length > 0,
  },
  assigned: {
    type: 'assignment',
    holds(row, me) {
      const event = row.events.find(({ type }) => type === 'assignment');
      const assigner = event?.actor ? actorOf(event) : row;
      const answered = event ? event.answered : row.participated;
      return isAssigned(row, me) && !isByMe(assigner, me) && !answered;
    },
  },
  changes: {
    type: 'changesRequested',
    holds: (row, me) =>
      isByMe(row, me) &&
      reviewersWho('changes_requested', row.pull).some(
        login => !row.pull?.requested?.includes(login),
      ),
  },
  ci: {
    type: 'status',
    holds: (row, me) => isByMe(row, me) && row.pull?.ci?.state === 'failure',
  },
  conflict: {
    type: 'conflict',
    holds: (row, me) => isByMe(row, me) && row.pull?.conflict,
  },
  merge: { type: 'readyToMerge', holds: isReadyToMerge },
};

/** Every reason that makes an item the user's turn, weightiest first. */
export function reasonsOf(row: Row, me: Me): Reason[] {
  if (row.state !== 'open') return [];
  return TURNS.flatMap(turn => {
    const { type, counts = () => true, holds } = RULES[turn];
    const events = row.events.filter(
      event => event.type === type && concernsMe(event, me) && counts(event),
    );
    return holds(row, me, events) ? [{ turn, events }] : [];
  });
}

/** What an open item waits for, if the user wrote it, is assigned or has reviewed it. */
export function waitOf(row: Row, me: Me): Wait | null {
  const { pull } = row;
  const wroteIt = isByMe(row, me);
  if (row.state !== 'open') return null;
  if (!wroteIt && !isAssigned(row, me) && !pull?.myReview) return null;
  const since = row.myReply?.at ?? row.createdAt;
  const queue: Wait = { on: 'queue', who: [], since: row.updatedAt };
  if (pull?.inMergeQueue) return queue;
  if (!wroteIt) return { on: 'author', who: [row.author], since };
  if (!pull) {
    const who = row.assignees?.filter(login => login !== me.login) ?? [];
    return { on: 'replies', who, since };
  }
  if (awaitedReviews(pull) === 0) {
    const pendingSince = pull.ci?.pendingSince;
    if (pendingSince) return { on: 'ci', who: [], since: pendingSince };
    if (pull.autoMerge) return queue;
  }
  const who = pull.requested ?? [];
  return { on: 'reviewers', who, since: pull.requestedAt ?? row.createdAt };
}
