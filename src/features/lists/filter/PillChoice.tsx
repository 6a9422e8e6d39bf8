import { StyleSheet, View } from 'react-native';
import { space } from '../../../shared/theme';
import { Pill } from '../../../shared/ui';

interface Props<Value> {
  /** Spoken name of the group. */
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** Two to a line, so that none changes place when the tick moves. */
  grid?: boolean;
}

/** One of a few, all in view. */
export function PillChoice<Value>({
  label,
  values,
  labelOf,
  value,
  onChange,
  grid,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {values.map(option => (
        <Pill
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          icon={option === value ? 'check' : undefined}
          selected={option === value}
          style={grid && styles.cell}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '48.5%' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
  },
});
