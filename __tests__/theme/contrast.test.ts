import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { accentNames, colorsFor } from '../../src/shared/theme/colors';

extend([a11y]);

const tones = ['quiet', 'accent', 'success', 'warning', 'danger', 'merged'];
const sharedGrounds = ['page', 'card', 'inset', 'quietTint', 'accentTint'];

const pairs = [
  ...sharedGrounds.flatMap(ground =>
    ['text', ...tones].map(ink => [ink, ground]),
  ),
  ...tones.flatMap(tone =>
    ['text', 'quiet', tone].map(ink => [ink, `${tone}Tint`]),
  ),
  ...['text', ...tones].map(ground => ['onStrong', ground]),
];

describe.each(['light', 'dark'] as const)('the %s theme', scheme => {
  test.each(accentNames)('keeps text at 4.5:1 with the %s accent', accent => {
    const colors = colorsFor(scheme, accent);
    const faint = pairs
      .map(([ink, ground]) => ({
        ink,
        ground,
        ratio: colord(colors[ink]).contrast(colors[ground]),
      }))
      .filter(({ ratio }) => ratio < 4.5);
    expect(faint).toEqual([]);
  });
});
