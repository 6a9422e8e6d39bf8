import * as fc from 'fast-check';
import { entryPicker } from '../../src/core/summary/searchEntries';
import { summarizer } from '../../src/core/summary/summary';
import { t } from '../../src/i18n';
import { makeItem } from '../support/makeItem';

const facts = fc.record({
  row: fc.record({
    kind: fc.constantFrom('pr', 'issue'),
    title: fc.constantFrom('a', 'b'),
    state: fc.constantFrom('open', 'open', 'closed'),
    updatedAt: fc.nat(5),
    author: fc.constantFrom('me', 'other'),
  }),
  unreadCount: fc.nat(3),
  muted: fc.constantFrom(false, false, false, true),
});
const step = fc.record({
  added: fc.array(facts, { maxLength: 2 }),
  edits: fc.array(fc.tuple(fc.nat(), fc.option(facts)), { maxLength: 4 }),
  privateServers: fc.constantFrom([], [], [], ['s1']),
});

function edited(items, [place, to]) {
  const at = place % items.length;
  if (!to || items.length === 0) return items.toSpliced(at, 1);
  const { id, number } = items[at].row;
  return items.with(at, makeItem({ ...to, row: { ...to.row, id, number } }));
}

const picking = limit => () => {
  const pick = entryPicker(limit, t);
  return snapshot => {
    const { sums, on } = pick(snapshot);
    return { sums, entries: on({ has: () => true }) };
  };
};

test.each([
  ['the summary', () => summarizer(t)],
  ['a search index of every item', picking(Infinity)],
  ['a search index of four items', picking(4)],
])('%s is the same after any changes as after a restart', (_, start) => {
  fc.assert(
    fc.property(
      fc.array(facts, { maxLength: 50, size: 'max' }),
      fc.array(step, { maxLength: 12 }),
      (first, steps) => {
        const follow = start();
        let all = first.map(makeItem);
        for (const { added, edits, privateServers } of steps) {
          all = edits.reduce(edited, all.concat(added.map(makeItem)));
          const snapshot = {
            items: {
              pr: all.filter(({ row }) => row.kind === 'pr'),
              issue: all.filter(({ row }) => row.kind === 'issue'),
            },
            totals: { unread: { pr: 0, issue: 0 }, turns: { pr: 0, issue: 0 } },
            settings: { privateServers },
          };
          expect(follow(snapshot)).toEqual(start()(snapshot));
        }
      },
    ),
    { seed: 20270106, numRuns: 60 },
  );
});
