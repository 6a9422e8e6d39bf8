import { colord } from 'colord';
import { colorsFor, type Scheme } from '../../../src/shared/theme/colors';
import { jsonFile, noticeFor, resources } from './notice';

const SOURCE = 'src/shared/theme/colors.ts';
const FACE_COLORS = [
  'card',
  'text',
  'quiet',
  'accent',
  'success',
  'warning',
  'danger',
] as const;

const palette = (scheme: Scheme) => colorsFor(scheme, 'blue');

function components(hex: string) {
  const { r, g, b } = colord(hex).toRgb();
  const share = (byte: number) => (byte / 255).toFixed(3);
  return { red: share(r), green: share(g), blue: share(b) };
}

const androidColors = (scheme: Scheme) =>
  resources(
    SOURCE,
    ([...FACE_COLORS, 'page', 'line'] as const).map(
      name => `<color name="${name}">${palette(scheme)[name]}</color>`,
    ),
  );

function swiftPalette(scheme: Scheme) {
  const colors = FACE_COLORS.map(name => {
    const { red, green, blue } = components(palette(scheme)[name]);
    return `    ${name}: Color(red: ${red}, green: ${green}, blue: ${blue})`;
  });
  return `  static let ${scheme} = Palette(\n${colors.join(',\n')}\n  )`;
}

const launchGround = (scheme: Scheme) => ({
  idiom: 'universal',
  color: {
    'color-space': 'srgb',
    components: { ...components(palette(scheme).page), alpha: '1.000' },
  },
});

export const assetContents = (contents: object) =>
  jsonFile({ ...contents, info: { author: 'xcode', version: 1 } });

export const colors = () => ({
  'android/app/src/main/res/values/colors.xml': androidColors('light'),
  'android/app/src/main/res/values-night/colors.xml': androidColors('dark'),
  'android/wear/src/main/res/values/colors.xml': androidColors('dark'),
  'ios/Faces/Palette.generated.swift': `// ${noticeFor(SOURCE)}

import SwiftUI

struct Palette {
${FACE_COLORS.map(name => `  let ${name}: Color`).join('\n')}

${swiftPalette('light')}

${swiftPalette('dark')}
}
`,
  'ios/PRTracker/Images.xcassets/LaunchGround.colorset/Contents.json':
    assetContents({
      colors: [
        launchGround('light'),
        {
          ...launchGround('dark'),
          appearances: [{ appearance: 'luminosity', value: 'dark' }],
        },
      ],
    }),
});
