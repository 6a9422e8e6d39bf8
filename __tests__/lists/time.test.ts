import { setLanguage } from '../../src/i18n';
import { dateTime, shortAge, relativeTime } from '../../src/shared/item/time';
import { snoozeTime } from '../../src/shared/item/snoozeTimes';

const now = new Date(2027, 5, 15, 14, 30).getTime();
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

afterEach(() => setLanguage('en'));

test.each([
  [-5 * MINUTE, 'now', 'just now'],
  [59_000, 'now', 'just now'],
  [5 * MINUTE, '5 min', '5 minutes ago'],
  [120 * MINUTE, '2 h', '2 hours ago'],
  [3 * DAY, '3 d', '3 days ago'],
  [65 * DAY, '2 mo', '2 months ago'],
  [800 * DAY, '2 y', '2 years ago'],
])('%d ms ago is "%s", spoken as "%s"', (age, short, spoken) => {
  expect([shortAge(now - age, now), relativeTime(now - age, now)]).toEqual([
    short,
    spoken,
  ]);
});

test('a date names the day and the year only when they differ', () => {
  expect(dateTime(now - 60 * MINUTE, now)).toBe('1:30 PM');
  expect(dateTime(now + DAY, now)).toBe('Jun 16, 2:30 PM');
  expect(dateTime(now - 365 * DAY, now)).toBe('Jun 15, 2026 2:30 PM');
});

test('times follow the language', () => {
  setLanguage('zh');
  expect([shortAge(now - 3 * DAY, now), dateTime(now + DAY, now)]).toEqual([
    '3 天前',
    '6月16日 14:30',
  ]);
});

test.each([
  ['tomorrow', new Date(2027, 5, 15, 23, 50), new Date(2027, 5, 16, 9)],
  ['nextWeek', new Date(2027, 5, 14, 8), new Date(2027, 5, 21, 9)],
  ['nextWeek', new Date(2027, 5, 20, 22), new Date(2027, 5, 21, 9)],
])('a snooze until %s from %s ends in the morning', (span, from, end) => {
  expect(snoozeTime(span, from.getTime())).toBe(end.getTime());
});
