export type Scheme = 'light' | 'dark';

export const accentNames = ['blue', 'teal', 'green', 'orange'] as const;
export type AccentName = (typeof accentNames)[number];

/** A meaning with two colours: `colors[tone]` for ink and fills, `colors[tone + 'Tint']` for a pale ground. */
export type Tone =
  'quiet' | 'accent' | 'success' | 'warning' | 'danger' | 'merged';

const light = {
  page: '#f7f8fa',
  card: '#ffffff',
  inset: '#f1f3f5',
  line: '#d8dee4',
  scrim: '#101418',
  text: '#101418',
  /** Ink on a tone's strong colour. */
  onStrong: '#ffffff',
  quiet: '#5c6570',
  quietTint: '#edf0f3',
  success: '#047857',
  successTint: '#daf8e7',
  warning: '#a84c08',
  warningTint: '#fff7df',
  danger: '#c21f1f',
  dangerTint: '#fee2e2',
  merged: '#7540d1',
  mergedTint: '#f3eaff',
};

const dark: typeof light = {
  page: '#0d1117',
  card: '#161b22',
  inset: '#21262d',
  line: '#30363d',
  scrim: '#000000',
  text: '#f0f6fc',
  onStrong: '#0d1117',
  quiet: '#949da7',
  quietTint: '#262c34',
  success: '#57d364',
  successTint: '#132619',
  warning: '#f2cc60',
  warningTint: '#2d2410',
  danger: '#ff7b72',
  dangerTint: '#31191b',
  merged: '#bc8cff',
  mergedTint: '#261c3d',
};

interface Accent {
  accent: string;
  accentTint: string;
}

const accents: Record<AccentName, Record<Scheme, Accent>> = {
  blue: {
    light: { accent: '#0969da', accentTint: '#ddf4ff' },
    dark: { accent: '#58a6ff', accentTint: '#10233a' },
  },
  teal: {
    light: { accent: '#0f766e', accentTint: '#d9f6f2' },
    dark: { accent: '#4fd1c5', accentTint: '#0f2a2a' },
  },
  green: {
    light: { accent: '#2f6f4f', accentTint: '#e1f4e8' },
    dark: { accent: '#7cd992', accentTint: '#14281b' },
  },
  orange: {
    light: { accent: '#a84d1c', accentTint: '#ffeee0' },
    dark: { accent: '#f6a66f', accentTint: '#322013' },
  },
};

export type Colors = typeof light & Accent;

export function colorsFor(scheme: Scheme, accent: AccentName): Colors {
  return { ...{ light, dark }[scheme], ...accents[accent][scheme] };
}

/** Ink for code. It is drawn on `inset`, and in a diff on `successTint` and `dangerTint`. */
export const syntaxColors = {
  light: {
    keyword: light.danger,
    string: '#0a3069',
    comment: light.quiet,
    type: light.merged,
    property: '#0550ae',
  },
  dark: {
    keyword: dark.danger,
    string: '#a5d6ff',
    comment: dark.quiet,
    type: dark.merged,
    property: '#79c0ff',
  },
};
