import { space, stylesHook } from '../theme';

export const useRowStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
