import { Platform, type TextStyle } from 'react-native';

export type Fonts = Record<
  'regular' | 'italic' | 'semiBold' | 'bold' | 'extraBold' | 'mono',
  Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>
>;

// iOS finds a face by its PostScript name and Android by its file name, so the two match.
// Adding `fontWeight` to one of these would send Android back to the system font.
export const fonts: Fonts = {
  regular: { fontFamily: 'Inter-Regular' },
  italic: { fontFamily: 'Inter-Italic' },
  semiBold: { fontFamily: 'Inter-SemiBold' },
  bold: { fontFamily: 'Inter-Bold' },
  extraBold: { fontFamily: 'Inter-ExtraBold' },
  mono: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
};
