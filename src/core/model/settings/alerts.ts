import * as v from 'valibot';
import { names, oneOf, setting, toggle, wholeNumber } from './setting';

const reach = () => oneOf(['off', 'involved', 'all'], 'involved');

const minuteOfDay = wholeNumber(0, 24 * 60 - 1);
const quietSpan = v.object({
  from: minuteOfDay,
  to: minuteOfDay,
  /** The rest of the day is quiet too. A span that runs into the next day still does. */
  allDay: v.optional(v.literal(true)),
});

/** Minutes after local midnight. Unless `to` is the later one, it falls on the next day. */
export type QuietSpan = v.InferOutput<typeof quietSpan>;

export const NIGHT: QuietSpan = { from: 22 * 60, to: 7 * 60 };

export const alertSettings = {
  alertMention: toggle(true),
  alertReviewRequest: toggle(true),
  alertAssignment: toggle(true),
  alertNewCommits: toggle(true),
  alertConflict: toggle(true),
  alertDequeued: toggle(true),
  alertReadyToMerge: toggle(true),
  alertReady: reach(),
  alertNewItem: reach(),
  alertComment: reach(),
  alertMerge: reach(),
  alertClose: reach(),
  alertReopen: reach(),
  alertStatus: reach(),
  alertApproval: reach(),
  alertChangesRequested: reach(),
  /** Off, a status change alerts only when CI turns red. */
  alertCiPassed: toggle(true),
  /** Every new item alerts in the repositories that the user owns or added by hand. */
  alertOwnRepos: toggle(true),
  alertBots: toggle(false),

  quietHours: toggle(false),
  /** The span that begins on each weekday, Sunday first. */
  quietWeek: setting(
    v.pipe(v.array(v.nullable(quietSpan)), v.length(7)),
    Array.from({ length: 7 }, () => NIGHT),
  ),
  /** Lets mentions and review requests through. */
  quietAllowsUrgent: toggle(false),

  badgeSource: oneOf(['all', 'involved', 'myTurn', 'off'], 'all'),
  /** The user's own comment or review, made anywhere, marks what came before it read. */
  replyMarksRead: toggle(true),
  ignoredAuthors: names(),
  ignoreBots: toggle(false),
  /** Ids of the servers whose titles and text show only inside the app. */
  privateServers: names(),
};
