import type { Fonts } from './fonts';

// The faces are declared in web/page.css.
const fontFamily = 'Inter, system-ui, sans-serif';

export const fonts: Fonts = {
  regular: { fontFamily, fontWeight: '400' },
  italic: { fontFamily, fontWeight: '400', fontStyle: 'italic' },
  semiBold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
  extraBold: { fontFamily, fontWeight: '800' },
  mono: { fontFamily: 'ui-monospace, Menlo, Consolas, monospace' },
};
