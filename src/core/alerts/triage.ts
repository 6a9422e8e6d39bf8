import type { AlertEvent } from '../model/change';
import { itemKey, type Item } from '../model/item';
import type { Draft } from '../store/slot';
import { rows } from '../store/tables';
import { isRefilling } from '../sync/feed';
import type { Tracker } from '../tracker';
import type { Burst } from './burst';
import { byWeight, isUrgent, joinChanges } from './events';
import { record, type Outcome, type Verdict } from './history';
import {
  editNotice,
  linkComments,
  NO_CHANGES,
  openNotices,
  STAGES,
  type AlertState,
  type Lists,
  type TrackedChange,
} from './notices';
import type { Rollup } from './notifier';
import { postingsSlot, setPosting } from './postings';
import { userRules, type Rule } from './rules';

/** Android drops whatever an app posts beyond 50 notifications, group headers included. */
const MOST_SHOWN = 24;

export interface Conditions {
  quiet: boolean;
  permitted: boolean;
  blocked: readonly AlertEvent[];
  burst: Burst;
  /** Whether a notification that was posted has not been dismissed since. */
  isShowing(id: string): boolean;
}

/** One item's changes on their way through a pass. */
interface Case {
  item: Item;
  lists: Lists;
  /** Not yet told, and held back by no rule. */
  events: TrackedChange[];
  /** Newly found, each with the rule that holds it back. */
  found: Map<TrackedChange, Rule | null>;
  outcome: Outcome;
}

/** Moves every change to its next stage, and records what became of the new ones. It posts nothing. */
export function triage(draft: Draft, tracker: Tracker, conditions: Conditions) {
  const { settings } = tracker.snapshot();
  const rulesFor = userRules(draft, settings);
  const cases: Case[] = [];
  for (const { repo, notice } of openNotices(draft)) {
    const item = tracker.item(itemKey(repo.serverId, notice.id));
    if (item) {
      cases.push(judge(draft, item, notice, rulesFor(item), conditions));
    } else if (
      rows.get(draft, repo, notice) ||
      !isRefilling(draft, repo, notice.kind)
    ) {
      editNotice(draft, repo, notice, () => NO_CHANGES);
    }
  }

  const passesQuiet = ({ events }: Case) =>
    settings.quietAllowsUrgent && events.some(({ event }) => isUrgent(event));
  let room = conditions.burst.room();
  for (const each of byWeight(cases.filter(({ events }) => events.length))) {
    const { item, lists, events } = each;
    if (conditions.quiet && !passesQuiet(each)) {
      lists.held = joinChanges(lists.held, events);
      each.outcome = 'quietHours';
    } else if (room > 0 && !conditions.burst.has(item.key)) {
      room -= 1;
      gather(lists, 'due', events);
    } else if (hasOwnNotification(lists)) {
      gather(lists, 'posting', events);
    } else {
      fold(lists, 'summary', events);
      each.outcome = 'summary';
      const sounded = conditions.burst.has('summary');
      setPosting(draft, 'summary', sounded ? 'posting' : 'due');
    }
  }
  if (!conditions.quiet) releaseHeld(draft, cases);
  makeRoom(draft, cases);

  for (const { item, lists } of cases) {
    editNotice(draft, item.repo, item.row, () => lists);
  }
  record(draft, cases.flatMap(verdictsOf), tracker.now());
}

/** Applies the rules to new changes, and again to all that were let through earlier. */
function judge(
  draft: Draft,
  item: Item,
  notice: AlertState,
  userRule: (change: TrackedChange) => Rule | null,
  { permitted, blocked, isShowing }: Conditions,
): Case {
  const lists: Lists = { pending: [] };
  for (const stage of STAGES) {
    lists[stage] = notice[stage]?.filter(change => !userRule(change));
  }
  if (!lists.posting?.length && !isShowing(item.key)) lists.shown = [];
  for (const rollup of ['summary', 'digest'] as const) {
    const posted = draft.get(postingsSlot)[rollup] === 'shown';
    if (posted && !isShowing(rollup)) lists[rollup] = [];
  }

  const systemRule = ({ event }: TrackedChange) => {
    if (!permitted) return 'noPermission';
    return blocked.includes(event) ? 'blockedBySystem' : null;
  };
  const found = new Map(
    linkComments(notice.pending).map(change => [
      change,
      userRule(change) ?? systemRule(change),
    ]),
  );
  const passed = [...found.keys()].filter(change => !found.get(change));
  const events = joinChanges(lists.due, passed);
  return {
    item,
    lists: { ...lists, due: [] },
    events,
    found,
    outcome: 'alerted',
  };
}

const hasOwnNotification = ({ due, posting, shown }: Lists) =>
  [due, posting, shown].some(list => list?.length);

/** An item's own notification tells all that waits for it, so that none of it is told again. */
function gather(
  lists: Lists,
  stage: 'due' | 'posting',
  events: TrackedChange[],
) {
  lists[stage] = joinChanges(lists[stage], lists.held, events);
  // Both roll-ups are later than what is shown, but either may be the later of the two.
  const rolledUp = [...(lists.digest ?? []), ...(lists.summary ?? [])];
  rolledUp.sort((a, b) => a.at - b.at);
  lists.shown = joinChanges(lists.shown, rolledUp);
  lists.held = lists.summary = lists.digest = [];
}

function fold(lists: Lists, rollup: Rollup, events: TrackedChange[]) {
  lists[rollup] = joinChanges(lists[rollup], events).map(change => ({
    ...change,
    excerpt: undefined,
  }));
}

function releaseHeld(draft: Draft, cases: Case[]) {
  for (const { lists } of cases) {
    if (!lists.held?.length) continue;
    fold(lists, 'digest', lists.held);
    lists.held = [];
    setPosting(draft, 'digest', 'due');
  }
}

/** When notifications pile up unread, the least weighty move into the summary, without sound. */
function makeRoom(draft: Draft, cases: Case[]) {
  const own = cases.filter(({ lists }) => hasOwnNotification(lists));
  if (own.length <= MOST_SHOWN) return;
  const settled = own
    .filter(({ lists }) => !lists.due?.length && !lists.posting?.length)
    .map(({ item, lists }) => ({ item, lists, events: lists.shown ?? [] }));
  for (const { lists, events } of byWeight(settled).slice(
    MOST_SHOWN - own.length,
  )) {
    fold(lists, 'summary', events);
    lists.shown = [];
    if (draft.get(postingsSlot).summary !== 'due') {
      setPosting(draft, 'summary', 'posting');
    }
  }
}

/** A comment that mentions the user is one change: the mention, unless only the comment alerts. */
function verdictsOf({ item, found, outcome }: Case): Verdict[] {
  const byId = new Map<string, Verdict>();
  for (const [change, rule] of found) {
    const id = change.inComment ? change.id : `${change.event} ${change.id}`;
    const other = byId.get(id);
    const otherRule = other && found.get(other.change);
    const prevails = !rule === !otherRule ? change.event !== 'comment' : !rule;
    if (!other || prevails) {
      byId.set(id, { item, change, outcome: rule ?? outcome });
    }
  }
  return [...byId.values()];
}
