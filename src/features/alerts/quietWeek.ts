import moment from 'moment';
import type { QuietSpan } from '../../core/model/settings/alerts';
import { t } from '../../i18n';

/** Monday first; the numbers are those of `Date.getDay`. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** On a day when no clocks change. */
export const timeAt = (minutes: number) => new Date(2001, 0, 1, 0, minutes);

export const minutesOf = (time: Date) =>
  time.getHours() * 60 + time.getMinutes();

export function spanText(span: QuietSpan | null | undefined) {
  if (!span) return t('alerts.quiet.none');
  const from = moment(timeAt(span.from)).format('LT');
  const to = moment(timeAt(span.to)).format('LT');
  const overnight = span.to <= span.from;
  if (!span.allDay)
    return t(`alerts.quiet.${overnight ? 'overnight' : 'span'}`, { from, to });
  return overnight && span.to > 0
    ? t('alerts.quiet.allDayUntil', { to })
    : t('alerts.quiet.allDay');
}
