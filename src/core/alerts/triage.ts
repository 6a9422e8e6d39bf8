import {
  STAGES,
  type AlertState,
  type EventsByStage,
} from '../model/alertState';
import { sourceOf, type EventType, type ItemEvent } from '../model/event';
import { itemKey, type Item } from '../model/item';
import { queue } from '../store/queue';
import type { Draft } from '../store/slot';
import { alertStates } from '../store/tables';
import type { TrackerState } from '../store/trackerState';
import type { Burst } from './burst';
import { byWeight, isUrgent, joinEvents } from './events';
import { record, type Outcome, type Verdict } from './history';
import type { Rollup } from './notifier';
import { postingsSlot, setPosting } from './postings';
import { userRules, type Rule } from './rules';
import { allAlertStates, editAlertState } from './states';

/** Android drops whatever an app posts beyond 50 notifications, group headers included. */
const MOST_SHOWN = 24;

export interface Conditions {
  quiet: boolean;
  permitted: boolean;
  blocked: readonly EventType[];
  burst: Burst;
  /** Whether a notification that was posted has not been dismissed since. */
  isShowing(id: string): boolean;
}

/** One item's changes on their way through a pass. */
interface Case {
  item: Item;
  lists: EventsByStage;
  /** Not yet told, and held back by no rule. */
  events: ItemEvent[];
  /** Newly found, each with the rule that holds it back. */
  found: Map<ItemEvent, Rule | null>;
  outcome: Outcome;
}

/** Moves every change to its next stage, and records what became of the new ones. It posts nothing. */
export function triage(
  draft: Draft,
  tracker: TrackerState,
  conditions: Conditions,
) {
  const { settings } = tracker.snapshot();
  const rulesFor = userRules(settings);
  const cases: Case[] = [];
  for (const { repo, state } of allAlertStates(draft)) {
    const item = tracker.item(itemKey(repo.serverId, state.id));
    if (item) {
      cases.push(judge(draft, item, state, rulesFor(item), conditions));
    } else if (!queue.get(draft, repo, state)?.lastKnown?.scope) {
      // Only an item that is being fetched again after Clear cache keeps its alerts while it is not listed.
      alertStates.remove(draft, repo, state);
    }
  }

  const passesQuiet = ({ events }: Case) =>
    settings.quietAllowsUrgent && events.some(({ type }) => isUrgent(type));
  let room = conditions.burst.room();
  for (const each of byWeight(cases.filter(({ events }) => events.length))) {
    const { item, lists, events } = each;
    if (conditions.quiet && !passesQuiet(each)) {
      lists.held = joinEvents(lists.held, events);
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
    editAlertState(draft, item.repo, item.row, () => lists);
  }
  record(draft, cases.flatMap(verdictsOf), tracker.now());
}

/** Applies the rules to new changes, and again to all that were let through earlier. */
function judge(
  draft: Draft,
  item: Item,
  state: AlertState,
  userRule: (change: ItemEvent) => Rule | null,
  { permitted, blocked, isShowing }: Conditions,
): Case {
  const lists: EventsByStage = { pending: [] };
  for (const stage of STAGES) {
    lists[stage] = state[stage]?.filter(change => !userRule(change));
  }
  if (!lists.posting?.length && !isShowing(item.key)) lists.shown = [];
  for (const rollup of ['summary', 'digest'] as const) {
    const posted = draft.get(postingsSlot)[rollup] === 'shown';
    if (posted && !isShowing(rollup)) lists[rollup] = [];
  }

  const systemRule = ({ type }: ItemEvent) => {
    if (!permitted) return 'noPermission';
    return blocked.includes(type) ? 'blockedBySystem' : null;
  };
  const found = new Map(
    (state.pending ?? []).map(change => [
      change,
      userRule(change) ?? systemRule(change),
    ]),
  );
  const passed = [...found.keys()].filter(change => !found.get(change));
  const events = joinEvents(lists.due, passed);
  return {
    item,
    lists: { ...lists, due: [] },
    events,
    found,
    outcome: 'alerted',
  };
}

const hasOwnNotification = ({ due, posting, shown }: EventsByStage) =>
  [due, posting, shown].some(list => list?.length);

/** An item's own notification tells all that waits for it, so that none of it is told again. */
function gather(
  lists: EventsByStage,
  stage: 'due' | 'posting',
  events: ItemEvent[],
) {
  lists[stage] = joinEvents(lists[stage], lists.held, events);
  // Both roll-ups are later than what is shown, but either may be the later of the two.
  const rolledUp = [...(lists.digest ?? []), ...(lists.summary ?? [])];
  rolledUp.sort((a, b) => a.at - b.at);
  lists.shown = joinEvents(lists.shown, rolledUp);
  lists.held = lists.summary = lists.digest = [];
}

function fold(lists: EventsByStage, rollup: Rollup, events: ItemEvent[]) {
  lists[rollup] = joinEvents(lists[rollup], events).map(change => ({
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
    const id =
      change.type === 'mention' && sourceOf(change) !== item.row.id
        ? sourceOf(change)
        : change.id;
    const other = byId.get(id);
    const otherRule = other && found.get(other.change);
    const prevails = !rule === !otherRule ? change.type !== 'comment' : !rule;
    if (!other || prevails) {
      byId.set(id, { item, change, outcome: rule ?? outcome });
    }
  }
  return [...byId.values()];
}
