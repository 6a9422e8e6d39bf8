import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../shared/theme';
import { Card, Text } from '../../../shared/ui';

/** Wider than a form, for the sake of code and tables. */
const WIDEST = 820;

/** Keeps its children to a readable width in a wide pane. */
export function Column({ style, ...rest }: ViewProps) {
  return <View style={[styles.column, style]} {...rest} />;
}

interface Props {
  title: string;
  /** Stands after the title. */
  mark?: ReactNode;
  children?: ReactNode;
}

export function Block({ title, mark, children }: Props) {
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {mark}
      </View>
      {children}
    </View>
  );
}

/** A card whose rows reach its edges. */
export function Rows({ children }: { children: ReactNode }) {
  return <Card style={styles.rows}>{children}</Card>;
}

export function Wrap({ children }: { children: ReactNode }) {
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
  block: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
});
