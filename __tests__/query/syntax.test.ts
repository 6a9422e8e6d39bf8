import * as fc from 'fast-check';
import { parse } from '../../src/core/query/parse';
import { KEYS, print } from '../../src/core/query/parse/syntax';
import { tokenize } from '../../src/core/query/parse/tokens';
import { labelled, list } from './lists';
import { makeItem } from '../support/makeItem';

const seeded = { seed: 20270106, numRuns: 3000 };

const pieces = [
  ...KEYS.map(key => `${key}:`),
  ...'-:,"“”„\\#@<>=* \t\n，：é漢😀',
  ..."()（）'’「」、＂–",
  ' OR ',
  ' AND ',
  'NOT ',
  'project:',
  '{{',
  '}}',
  '/',
  '..',
  '7d',
  '12',
  'me',
  'bug',
  '2027-01-06',
  'constructor',
];
const typed = fc.oneof(
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 14 })
    .map(parts => parts.join('')),
  fc.string({ unit: 'binary' }),
);

test('whatever is typed, printing its terms and parsing them gives the same terms', () => {
  fc.assert(
    fc.property(typed, text => {
      expect(parse(print(parse(text)))).toEqual(parse(text));
    }),
    seeded,
  );
});

test('any name survives as a value', () => {
  const term = fc.record({
    key: fc.constantFrom(...KEYS),
    negated: fc.boolean(),
    values: fc.array(typed.filter(Boolean), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(term, { maxLength: 4 }), terms => {
      expect(parse(print(terms))).toEqual(terms);
    }),
    seeded,
  );
});

test('tokens cover all that is not space', () => {
  fc.assert(
    fc.property(typed, text => {
      const covered = tokenize(text).map(({ start, end }) =>
        text.slice(start, end),
      );
      expect(covered.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    seeded,
  );
});

test('no text or caret makes a query throw', () => {
  const items = [makeItem({ labels: labelled('bug') }), makeItem()];
  fc.assert(
    fc.property(typed, fc.nat(), (text, place) => {
      const { count } = list(items, text, { caret: place % (text.length + 1) });
      expect(count).toBeLessThanOrEqual(2);
    }),
    seeded,
  );
});

test.each([
  ['label:bug,docs', ['bug', 'docs']],
  ['LABEL:"good first issue",bug', ['good first issue', 'bug']],
  ['label:“needs review”', ['needs review']],
  ['label:"say \\"hi\\""', ['say "hi"']],
  ['label:"a,b"', ['a,b']],
  ['label:area:ui', ['area:ui']],
  ['label：错误，文档', ['错误', '文档']],
  ['label:"still open', ['still open']],
  ['label:bug,', ['bug']],
])('%s', (text, values) => {
  expect(parse(text)).toEqual([{ key: 'label', negated: false, values }]);
});
