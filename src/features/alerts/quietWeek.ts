import moment from 'moment';
import type { QuietSpan } from '../../core/model/settings/alerts';
import { t } from '../../i18n';

export const ALL_DAY: QuietSpan = { from: 0, to: 0 };

export const isAllDay = ({ from, to }: QuietSpan) => from === 0 && to === 0;

/** Monday first; the numbers are those of `Date.getDay`. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** On a day when no clocks change. */
export const timeAt = (minutes: number) => new Date(2001, 0, 1, 0, minutes);

export const minutesOf = (time: Date) =>
  time.getHours() * 60 + time.getMinutes();

export function spanText(span: QuietSpan | null | undefined) {
  if (!span) return t('alerts.quiet.none');
  if (isAllDay(span)) return t('alerts.quiet.allDay');
  return t(
    span.to > span.from ? 'alerts.quiet.span' : 'alerts.quiet.overnight',
    {
      from: moment(timeAt(span.from)).format('LT'),
      to: moment(timeAt(span.to)).format('LT'),
    },
  );
}
