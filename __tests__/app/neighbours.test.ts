import { neighbours } from '../../src/app/split/neighbours';

/** One letter an item; a capital is unread, and M is muted too. */
const list = (letters: string) =>
  [...letters].map(letter => ({
    key: letter.toLowerCase(),
    badgeCount: letter === letter.toUpperCase() && letter !== 'M' ? 1 : 0,
  }));

test.each([
  ['in the middle', 'abcdE', 'abcdE', 'b d e'],
  ['at the top', 'cd', 'cd', '- d -'],
  ['at the bottom, where only Next unread wraps', 'Abc', 'Abc', 'b - a'],
  ['gone from the Unread view', 'ABCDE', 'ABDE', 'b d d'],
  ['gone with its neighbours', 'ABCDE', 'AE', 'a e e'],
  ['gone from the end', 'ABC', 'AB', 'b - a'],
  ['moved away by reading or snoozing it', 'aCDe', 'aDec', 'a d d'],
  ['after a new sort', 'abcde', 'edcba', 'd b -'],
  ['with a new neighbour', 'bcd', 'bcXd', 'b x x'],
  ['on the other tab', 'bcd', 'xY', '- x y'],
  ['opened before the list had loaded', '', 'bcd', 'b d -'],
  ['before a muted item', 'cMN', 'cMN', '- m n'],
  ['alone, and unread again', 'C', 'C', '- - -'],
])('the open item %s', (_, atOpening, now, expected) => {
  const { previous, next, nextUnread } = neighbours(
    'c',
    list(atOpening),
    list(now),
  );
  expect([previous, next, nextUnread].map(key => key ?? '-').join(' ')).toBe(
    expected,
  );
});
