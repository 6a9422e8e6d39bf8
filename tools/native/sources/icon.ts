import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { colorsFor } from '../../../src/shared/theme/colors';
import { assetContents } from './colors';
import { indented, xmlFile } from './notice';

// A pull request whose branch ends in an unread dot, on Android's 108-unit canvas, of which the middle 72 show.

const GROUND = colorsFor('light', 'blue').accent;
const UNREAD = colorsFor('dark', 'blue').warning;
const WHITE = '#ffffff';

interface Shape {
  path: string;
  color: string;
  /** Filled if there is none. */
  stroke?: number;
}

const circle = (x: number, y: number, r: number) =>
  `M${x - r},${y} a${r},${r} 0,1 0,${2 * r},0 a${r},${r} 0,1 0,${-2 * r},0 Z`;

const mark = (dot: string): Shape[] => [
  {
    path: [
      circle(39.5, 39, 5.25),
      circle(39.5, 69, 5.25),
      'M39.5,44.5 V63.5',
      'M67.5,56.5 V47 a8,8 0,0 0,-8,-8 H53',
      'M57.5,33.5 L52,39 L57.5,44.5',
    ].join(' '),
    color: WHITE,
    stroke: 4,
  },
  { path: circle(67.5, 69, 7.75), color: dot },
];

const square: Shape = { path: 'M0,0 H108 V108 H0 Z', color: GROUND };
const disc: Shape = { path: circle(54, 54, 36), color: GROUND };

/** An Android drawable of the canvas's middle `side` units. */
function vector(shapes: Shape[], side: number, dp: number) {
  const paths = shapes.map(({ path, color, stroke }) => {
    const paint = stroke
      ? `android:strokeColor="${color}" android:strokeWidth="${stroke}" android:strokeLineCap="round" android:strokeLineJoin="round"`
      : `android:fillColor="${color}"`;
    return `<path android:pathData="${path}" ${paint} />`;
  });
  const shift = (side - 108) / 2;
  return xmlFile('tools/native/sources/icon.ts', [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    ...indented([
      `android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">`,
      `<group android:translateX="${shift}" android:translateY="${shift}">`,
      ...indented(paths),
      '</group>',
    ]),
    '</vector>',
  ]);
}

function picture(shapes: Shape[], pixels: number) {
  const paths = shapes.map(({ path, color, stroke }) =>
    stroke
      ? `<path d="${path}" fill="none" stroke="${color}" stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round"/>`
      : `<path d="${path}" fill="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="18 18 72 72">${paths.join('')}</svg>`;
  return new Resvg(svg).render().asPng();
}

const PHONE = 'ios/PRTracker/Images.xcassets';
const WATCH = 'ios/Watch/Images.xcassets';
const LAUNCH_POINTS = 96;
const LAUNCH_SCALES = [2, 3];

const iconSet = (platform: string) =>
  assetContents({
    images: [
      { filename: 'icon.png', idiom: 'universal', platform, size: '1024x1024' },
    ],
  });

export function iconSources() {
  const drawable = 'android/shared/src/main/res/drawable';
  return {
    [`${drawable}/ic_launcher_ground.xml`]: vector([square], 108, 108),
    [`${drawable}/ic_launcher_mark.xml`]: vector(mark(UNREAD), 108, 108),
    [`${drawable}/ic_notification.xml`]: vector(mark(WHITE), 50, 24),
    // For Android 7, which has no adaptive icons.
    'android/app/src/main/res/mipmap-anydpi/ic_launcher.xml': vector(
      [disc, ...mark(UNREAD)],
      72,
      48,
    ),
    [`${PHONE}/AppIcon.appiconset/Contents.json`]: iconSet('ios'),
    [`${PHONE}/LaunchMark.imageset/Contents.json`]: assetContents({
      images: LAUNCH_SCALES.map(scale => ({
        filename: `mark@${scale}x.png`,
        idiom: 'universal',
        scale: `${scale}x`,
      })),
    }),
    [`${WATCH}/Contents.json`]: assetContents({}),
    [`${WATCH}/AppIcon.appiconset/Contents.json`]: iconSet('watchos'),
  };
}

export function iconPictures() {
  // The App Store refuses an icon with an alpha channel.
  const opaque = PNG.sync.write(
    PNG.sync.read(picture([square, ...mark(UNREAD)], 1024)),
    { colorType: 2 },
  );
  return {
    [`${PHONE}/AppIcon.appiconset/icon.png`]: opaque,
    [`${WATCH}/AppIcon.appiconset/icon.png`]: opaque,
    ...Object.fromEntries(
      LAUNCH_SCALES.map(scale => [
        `${PHONE}/LaunchMark.imageset/mark@${scale}x.png`,
        picture([disc, ...mark(UNREAD)], LAUNCH_POINTS * scale),
      ]),
    ),
  };
}
