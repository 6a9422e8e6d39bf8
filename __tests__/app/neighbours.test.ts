import { neighbours } from '../../src/app/split/neighbours';

/** One letter an item; a capital is unread, M is muted too, s is snoozed and z is Done. */
const list = (letters: string) =>
  [...letters].map(letter => ({
    key: letter.toLowerCase(),
    unreadCount: letter === letter.toUpperCase() ? 1 : 0,
    muted: letter === 'M',
    snoozedUntil: letter === 's' ? 'reply' : null,
    done: letter === 'z',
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

test('Next unread also leads to an item that is only unseen', () => {
  const order = list('cde');
  order[2].unseen = true;
  expect(neighbours('c', order, order).nextUnread).toBe('e');
});

test('with no item chosen, the steps start at the top', () => {
  expect(neighbours(null, list('aB'), list('aB'))).toMatchObject({
    listed: false,
    previous: undefined,
    next: 'a',
    nextUnread: 'b',
  });
});

test.each([
  ['goes down the list', 'bcd', 'c', 'd'],
  ['skips what is Done, muted or snoozed', 'czMsd', 'c', 'd'],
  ['skips the rest of a selection', 'cdef', 'cde', 'f'],
  ['does not return to what was passed over', 'abcz', 'c', undefined],
])('triage %s', (_, letters, leaving, expected) => {
  const { nextToTriage } = neighbours('c', list(letters), list(letters));
  expect(nextToTriage([...leaving])).toBe(expected);
});
