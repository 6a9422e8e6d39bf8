import moment from 'moment';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/model/time';
import { t } from '../../i18n';

const MINUTES = ['minutes', MINUTE_MS] as const;
const UNITS = [
  ['years', 365 * DAY_MS],
  ['months', 30 * DAY_MS],
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  MINUTES,
] as const;

/** A server's clock may run ahead of the device's, which must not read as the future. */
export const relativeTime = (at: number, now: number) =>
  now - at < MINUTE_MS ? t('lists.time.justNow') : moment(at).from(now);

/** In its largest whole unit, such as "2 d". */
export function duration(from: number, to: number): string {
  const [unit, length] = UNITS.find(([, ms]) => to - from >= ms) ?? MINUTES;
  const amount = Math.max(1, Math.floor((to - from) / length));
  return t(`lists.time.${unit}`, { amount });
}

export const shortAge = (at: number, now: number) =>
  now - at < MINUTE_MS
    ? t('lists.time.now')
    : t('lists.time.age', { duration: duration(at, now) });

/** Leaves out the day and the year while they are the present ones. */
export function dateTime(at: number, now: number): string {
  const time = moment(at);
  if (time.isSame(now, 'day')) {
    return time.format('LT');
  }
  return time.format(
    time.isSame(now, 'year') ? t('lists.time.thisYear') : 'lll',
  );
}
