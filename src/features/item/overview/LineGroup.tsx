import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { stylesHook } from '../../../shared/theme';

/** Lines about one thing, over a hairline. */
export function LineGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = stylesHook(({ colors }) => ({
  group: { paddingVertical: 4, borderBottomWidth: 1, borderColor: colors.line },
}));
