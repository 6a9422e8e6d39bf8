import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { Run } from './inlines';

interface Parent {
  children: ReactNode;
}

export function Group({ children }: Parent) {
  return <View style={useStyles().group}>{children}</View>;
}

export function Quote({ children }: Parent) {
  return <View style={useStyles().quote}>{children}</View>;
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

export function Heading({ depth, children }: Parent & { depth: number }) {
  const styles = useStyles();
  const major = depth <= 2;
  return (
    <Run
      role="heading"
      variant={major ? 'heading' : 'label'}
      style={major && styles.major}
    >
      {children}
    </Run>
  );
}

/** Scrolls sideways, since wrapping would change what code and tables say. */
export function Wide({ children }: Parent) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.wide}
      contentContainerStyle={styles.filling}
    >
      {children}
    </ScrollView>
  );
}

export function Code({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Wide>
      <View style={styles.code}>
        <Text selectable variant="code">
          {text}
        </Text>
      </View>
    </Wide>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  group: { gap: 4 },
  quote: {
    gap: space.sm,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: colors.line,
  },
  rule: { height: 2, marginVertical: space.xs, backgroundColor: colors.line },
  major: { paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.line },
  wide: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
  },
  filling: { flexGrow: 1 },
  code: { flexGrow: 1, padding: space.sm, backgroundColor: colors.inset },
}));
