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
}

/** One of a few, all in view. */
export function PillChoice<Value>({
  label,
  values,
  labelOf,
  value,
  onChange,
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
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
  },
});
