import * as fc from 'fast-check';
import { defaultTreeAdapter } from 'parse5';
import {
  colorLines,
  excerptOf,
  findMentions,
  firstPages,
} from '../../src/core/text';
import { spansOf } from '../../src/core/text/contents';
import { PAGE_VIEWS } from '../../src/core/text/firstPages';
import { toHtml } from '../../src/core/text/toHtml';
import { hostileTexts, MARKS, MAX_BODY_LENGTH } from './hostileTexts';
import { parse } from './outline';

const SEEDED = { seed: 1, numRuns: Number(process.env.TEXT_RUNS ?? 1500) };

// The HTML parser calls these for each element that it makes, and each open one that it searches.
let parserSteps = 0;
for (const name of ['createElement', 'getNamespaceURI']) {
  const original = defaultTreeAdapter[name];
  defaultTreeAdapter[name] = (...values) => {
    parserSteps++;
    return original(...values);
  };
}

function expectBounded(text: string) {
  parserSteps = 0;
  const blocks = parse(text) ?? [];
  expect(parserSteps).toBeGreaterThan(0);
  expect(parserSteps).toBeLessThan(20_000 + 40 * text.length);
  expect(toHtml(text).length).toBeLessThan(20_000 + 25 * text.length);
  expect(spansOf(firstPages(blocks, 1).blocks).length).toBeLessThanOrEqual(
    PAGE_VIEWS,
  );
}

test.each(Object.entries(hostileTexts))(
  'work is in line with size: %s',
  (_, make) => {
    expectBounded(make(MAX_BODY_LENGTH / 4));
  },
);

test.each(['*a ', '>', '<b>', '- '])(
  'a mention is found before the greatest size of %j',
  unit => {
    const text = `@me\n\n${unit.repeat(MAX_BODY_LENGTH / unit.length)}a`;
    expect(findMentions(text, ['me'])).toEqual(['me']);
    expect(excerptOf(text)).toMatch(/^@me/);
  },
);

const mixture = (maxLength: number) =>
  fc
    .array(fc.constantFrom(...MARKS), { minLength: 1, maxLength, size: 'max' })
    .map(parts => parts.join(''));

test('work is in line with size for any repeated mixture of marks', () => {
  fc.assert(
    fc.property(mixture(3), mixture(5), (start, unit) =>
      expectBounded(start + unit.repeat(8000 / unit.length)),
    ),
    { ...SEEDED, numRuns: SEEDED.numRuns / 15 },
  );
});

test('no mixture of marks throws, or gives an address that is not on the web', () => {
  fc.assert(
    fc.property(mixture(40), text => {
      expect(JSON.stringify(parse(text))).not.toMatch(
        /"(href|src)":"(?!https?:)/,
      );
      expect([...excerptOf(text)].length).toBeLessThanOrEqual(160);
      expect(findMentions(`@me\n\n${text}`, ['me'])).toEqual(['me']);
    }),
    SEEDED,
  );
});

test('colours never change the code', () => {
  const language = fc.constantFrom(
    'tsx',
    'py',
    'html',
    'css',
    'sh',
    'md',
    'rs',
  );
  fc.assert(
    fc.property(mixture(30), language, (code, name) => {
      const lines = code.split('\n');
      expect(
        colorLines(lines, name).map(line =>
          line.map(token => token.text).join(''),
        ),
      ).toEqual(lines);
    }),
    SEEDED,
  );
});

test('enough pages hold the whole text', () => {
  const blocks = parse(hostileTexts['a very long table'](10_000));
  expect(firstPages(blocks, 1).hasMore).toBe(true);
  expect(firstPages(blocks, 5)).toEqual({ blocks, hasMore: false });
});
