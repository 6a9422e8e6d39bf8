import { fonts } from '../../platform/fonts';

export const space = {
  xs: 6,
  sm: 10,
  gutter: 12,
  md: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = { sm: 6, md: 8, lg: 12, pill: 999 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  topBar: 46,
  /** Forms, settings and sheets grow no wider. */
  readable: 640,
} as const;

export const typeScale = {
  display: { ...fonts.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
  title: { ...fonts.extraBold, fontSize: 15, lineHeight: 20 },
  rowTitle: { ...fonts.regular, fontSize: 15, lineHeight: 19 },
  label: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 22 },
  tab: { ...fonts.bold, fontSize: 13, lineHeight: 18 },
  code: { ...fonts.mono, fontSize: 13, lineHeight: 19 },
  meta: { ...fonts.semiBold, fontSize: 12, lineHeight: 17 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 17 },
  chip: { ...fonts.bold, fontSize: 11, lineHeight: 15 },
};

export type TextVariant = keyof typeof typeScale;
