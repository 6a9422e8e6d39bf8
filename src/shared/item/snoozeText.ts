import type { SnoozeEnd } from '../../core/model/mark';
import { t } from '../../i18n';
import { dateTime } from './time';

export const snoozeText = (end: SnoozeEnd, now: number) =>
  typeof end === 'number'
    ? t('lists.snooze.until', { time: dateTime(end, now) })
    : t(`lists.snooze.ends.${end}`);
