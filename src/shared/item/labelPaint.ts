import { colord, extend, type Colord } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import type { Theme } from '../theme';
import type { RowSettings } from './useRowSettings';

extend([a11y, mix]);

type LabelStyle = RowSettings['labelStyle'];

interface Paint {
  ground: string;
  ink: string;
  border: string;
}

const LEAST_CONTRAST = 4.5;

/** Where white falls short, black is always enough. */
const blackOrWhiteOn = (ground: Colord) =>
  ground.contrast('#ffffff') >= LEAST_CONTRAST ? '#ffffff' : '#000000';

/** Keeps the hue, and moves the lightness away from the ground until the text can be read. */
function readableOn(ground: string, colour: Colord): string {
  const step = colord(ground).isDark() ? 0.02 : -0.02;
  let ink = colour;
  while (colord(ink.toHex()).contrast(ground) < LEAST_CONTRAST) {
    ink = ink.lighten(step);
  }
  return ink.toHex();
}

const painters: Record<LabelStyle, (colour: Colord, theme: Theme) => Paint> = {
  filled: (colour, { colors }) => ({
    ground: colour.toHex(),
    ink: blackOrWhiteOn(colour),
    border: colour.contrast(colors.card) < 1.2 ? colors.line : colour.toHex(),
  }),
  tinted: (colour, { colors }) => {
    // On the inset colour, so that even a white label has a shape.
    const ground = colord(colors.inset).mix(colour, 0.12).toHex();
    return { ground, ink: readableOn(ground, colour), border: ground };
  },
  dot: (_, { colors }) => ({
    ground: colors.card,
    ink: colors.text,
    border: colors.line,
  }),
};

const painted = new Map<string, Paint>();

/** The colours of a label's chip, from GitHub's six hex digits. */
export function labelPaint(
  hex: string,
  style: LabelStyle,
  theme: Theme,
): Paint {
  const key = `${hex} ${style} ${theme.scheme}`;
  const paint = painted.get(key) ?? painters[style](colord(`#${hex}`), theme);
  painted.set(key, paint);
  return paint;
}
