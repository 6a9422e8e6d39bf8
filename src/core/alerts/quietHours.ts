import type { Settings } from '../model/settings';

/**
 * Whether the device's local time is within quiet hours. Spans are compared as instants,
 * so the hour that repeats when clocks go back cannot begin or end one a second time.
 */
export function isQuiet(
  { quietHours, quietWeek }: Pick<Settings, 'quietHours' | 'quietWeek'>,
  now: number,
) {
  const today = new Date(now);
  const local = (days: number, minutes: number) =>
    new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + days,
      0,
      minutes,
    ).getTime();

  const covers = (days: number) => {
    const span = quietWeek[(today.getDay() + days + 7) % 7];
    if (!span) return false;
    if (span.allDay && days === 0) return true;
    const lastDay = span.to > span.from ? days : days + 1;
    return local(days, span.from) <= now && now < local(lastDay, span.to);
  };
  return quietHours && (covers(0) || covers(-1));
}
