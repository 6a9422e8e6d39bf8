import moment from 'moment';

/** Whole numbers, both ends included. */
interface Range {
  min: number;
  max: number;
}

interface Point extends Range {
  /** Written alone, it means "from then on". */
  since?: boolean;
}

export type PointReader = (text: string, now: number) => Point | null;

const UNITS = {
  h: 'hours',
  d: 'days',
  w: 'weeks',
  m: 'months',
  y: 'years',
} as const;
const AGO = /^(\d{1,4})([hdwy])$/;
/** GitHub's `@today-1w`, and gh-dash's `{{ nowModify "-1w" }}`. */
const DAY_AGO =
  /^(?:@today|\{\{\s*nowmodify\s+")(?:-(\d{1,4})([hdwmy])o?)?(?:"\s*\}\})?$/;
const TIME = /^\d{4}-\d\d-\d\dt\d\d:\d\d/;
const DAY = /^\d{4}[-/.年]\d\d?[-/.月]\d\d?日?$/;
const EVERYTHING: Range = { min: -Infinity, max: Infinity };

export const readCount: PointReader = text =>
  /^\d+$/.test(text) ? { min: Number(text), max: Number(text) } : null;

const before = (now: number, [, amount = '0', unit = 'd']: RegExpExecArray) =>
  moment(now).subtract(Number(amount), UNITS[unit as keyof typeof UNITS]);

const whole = (unit: 'day' | 'second', time: moment.Moment) =>
  time.isValid()
    ? { min: time.startOf(unit).valueOf(), max: time.endOf(unit).valueOf() }
    : null;

/** A whole day in the device's time zone, an exact time, or the moment that was `7d` ago. */
export const readDate: PointReader = (text, now) => {
  const [ago, dayAgo] = [AGO.exec(text), DAY_AGO.exec(text)];
  if (ago) {
    const then = before(now, ago).valueOf();
    return { min: then, max: then, since: true };
  }
  if (dayAgo) return whole('day', before(now, dayAgo));
  if (TIME.test(text))
    return whole('second', moment(text.toUpperCase(), moment.ISO_8601));
  return DAY.test(text) ? whole('day', moment(text, 'YYYY-M-D')) : null;
};

function between(
  from: string,
  to: string,
  read: (end: string) => Point | null,
) {
  const open = (end: string) => end === '' || end === '*';
  if (open(from) && open(to)) {
    return EVERYTHING;
  }
  const first = read(open(from) ? to : from);
  const last = read(open(to) ? from : to);
  return (
    first &&
    last && {
      min: open(from) ? -Infinity : Math.min(first.min, last.min),
      max: open(to) ? Infinity : Math.max(first.max, last.max),
    }
  );
}

/** Reads `5`, `>5`, `<=5`, `2..5` and `5..*`; null if it is none of them. */
export function readRange(
  text: string,
  readPoint: PointReader,
  now: number,
): Range | null {
  const [from = '', to, ...extra] = text.split('..');
  if (to !== undefined) {
    return extra.length ? null : between(from, to, end => readPoint(end, now));
  }
  const sign = /^[<>]=?/.exec(text)?.[0] ?? '';
  const point = readPoint(text.slice(sign.length), now);
  if (!point) {
    return null;
  }
  switch (sign) {
    case '>':
      return { min: point.max + 1, max: Infinity };
    case '>=':
      return { min: point.min, max: Infinity };
    case '<':
      return { min: -Infinity, max: point.min - 1 };
    case '<=':
      return { min: -Infinity, max: point.max };
    default:
      return { min: point.min, max: point.since ? Infinity : point.max };
  }
}
