import * as fc from 'fast-check';
import { withEmoji } from '../../src/core/text';
import { arrangeLabels, countFitting } from '../../src/shared/item/labelLayout';
import { labelPaint } from '../../src/shared/item/labelPaint';
import { colorsFor } from '../../src/shared/theme';

/** WCAG 2's formula, written out so that the colour library does not check itself. */
function contrast(...pair: string[]) {
  const [dark, light] = pair
    .map(hex => {
      const [r, g, b] = [1, 3, 5]
        .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
        .map(part =>
          part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
        );
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const anyHex = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => value.toString(16).padStart(6, '0'));
const labelsNamed = (...names: string[]) =>
  names.map(name => ({ name, color: 'ededed', description: '' }));

describe.each(['light', 'dark'] as const)('in the %s theme', scheme => {
  const theme = { scheme, colors: colorsFor(scheme, 'blue') };

  test.each(['filled', 'tinted', 'dot'] as const)(
    'a %s chip of any colour can be read',
    style => {
      fc.assert(
        fc.property(anyHex, hex => {
          const { ink, ground } = labelPaint(hex, style, theme);
          return contrast(ink, ground) >= 4.5;
        }),
        {
          seed: 1,
          numRuns: 5000,
          examples: [
            ['000000'],
            ['ffffff'],
            ['757575'],
            ['777777'],
            ['ffff00'],
            ['0000ff'],
          ],
        },
      );
    },
  );

  test('a filled chip is exactly GitHub’s colour', () => {
    expect(labelPaint('D73A4A', 'filled', theme).ground).toBe('#d73a4a');
  });
});

test('pinned labels lead in the order of pinning, whatever their case, and hidden ones go', () => {
  const arranged = arrangeLabels(
    labelsNamed('a', 'Noise', 'Bug', 'b', 'P1'),
    ['p1', 'bug'],
    ['noise'],
  );
  expect(arranged.map(label => label.name)).toEqual(['P1', 'Bug', 'a', 'b']);
});

test('fewer chips fit with less room or wider characters, but always one', () => {
  const latin = labelsNamed('aaaaa', 'bbbbb', 'ccccc', 'ddddd');
  const chinese = labelsNamed('需要更多信', '需要更多息', '需要更多的');
  expect(
    [220, 180, 120, 0].map(width => countFitting(latin, width, 16)),
  ).toEqual([4, 3, 2, 1]);
  expect(countFitting(chinese, 220, 16)).toBe(2);
});

test.each([
  [':bug: crash', '🐛 crash'],
  [':+1::tada:', '👍🎉'],
  ['type:bug', 'type:bug'],
  [':no_such_emoji:', ':no_such_emoji:'],
  [':constructor:', ':constructor:'],
])('%s is drawn as %s', (name, drawn) => {
  expect(withEmoji(name)).toBe(drawn);
});

test('a family is pinned or hidden as one, but a choice about one label goes first', () => {
  const arranged = arrangeLabels(
    labelsNamed('a', 'size/S', 'size/XL', 'Area: ui', 'area: docs'),
    ['area:*', 'size/xl'],
    ['size/*', 'area: docs'],
  );
  expect(arranged.map(label => label.name)).toEqual([
    'Area: ui',
    'size/XL',
    'a',
  ]);
});
