import moment, { type Moment } from 'moment';

const MORNING_HOUR = 9;
const morningOf = (day: Moment) => day.startOf('day').hour(MORNING_HOUR);

const ends = {
  hour: now => now.add(1, 'hour'),
  fourHours: now => now.add(4, 'hours'),
  day: now => now.add(1, 'day'),
  week: now => now.add(1, 'week'),
  tomorrow: now => morningOf(now.add(1, 'day')),
  nextWeek: now => morningOf(now.startOf('isoWeek').add(1, 'week')),
} satisfies Record<string, (now: Moment) => Moment>;

type SnoozeSpan = keyof typeof ends;

export const SNOOZE_SPANS = Object.keys(ends) as SnoozeSpan[];

export const snoozeTime = (span: SnoozeSpan, now: number) =>
  ends[span](moment(now)).valueOf();
