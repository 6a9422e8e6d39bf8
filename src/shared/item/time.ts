import moment from 'moment';
import { t } from '../../i18n';

const UNITS = ['years', 'months', 'days', 'hours', 'minutes'] as const;

/** A server's clock may run ahead of the device's, which must not read as the future. */
export const relativeTime = (at: number, now: number) =>
  now - at < 60_000 ? t('lists.time.justNow') : moment(at).from(now);

export function shortAge(at: number, now: number): string {
  for (const unit of UNITS) {
    const amount = moment(now).diff(at, unit);
    if (amount > 0) {
      return t(`lists.time.${unit}`, { amount });
    }
  }
  return t('lists.time.now');
}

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
