import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { TextBlock } from '../../../core/text';
import { radius, space, stylesHook } from '../../../shared/theme';

/** Given to the blocks that hold other blocks, so that imports run one way. */
export type DrawBlocks = (blocks: readonly TextBlock[]) => ReactNode;

export function Bordered({ children }: PropsWithChildren) {
  return <View style={useStyles().bordered}>{children}</View>;
}

/** Wrapping would change what code and tables say. */
export function ScrollsSideways({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.filling}
    >
      {children}
    </ScrollView>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = stylesHook(({ colors }) => ({
  bordered: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
  },
  scroller: { flexGrow: 0 },
  filling: { flexGrow: 1 },
  rule: { height: 2, marginVertical: space.xs, backgroundColor: colors.line },
}));
