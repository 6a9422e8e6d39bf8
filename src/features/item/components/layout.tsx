import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

/** Wider than a form, for the sake of code and tables. */
const WIDEST = 820;

/** Keeps its children to a readable width in a wide pane. */
export function Column({ children }: PropsWithChildren) {
  return <View style={styles.column}>{children}</View>;
}

export function Inset({ children }: PropsWithChildren) {
  return <View style={useStyles().inset}>{children}</View>;
}

export function Wrap({ children }: PropsWithChildren) {
  return <View style={styles.wrap}>{children}</View>;
}

export function Note({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="quiet">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
});

const useStyles = stylesHook(({ colors }) => ({
  inset: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
}));
