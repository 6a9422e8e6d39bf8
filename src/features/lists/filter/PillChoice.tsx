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

type OptionProps<Value> = Omit<Props<Value>, 'values' | 'labelOf'> & {
  chosen: boolean;
};

function Option<Value>({
  label,
  value,
  chosen,
  grid,
  onChange,
}: OptionProps<Value>) {
  return (
    <Pill
      role="radio"
      label={label}
      icon={chosen ? 'check' : undefined}
      selected={chosen}
      style={grid && styles.cell}
      onPress={() => onChange(value)}
    />
  );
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
        <Option
          key={String(option)}
          value={option}
          label={labelOf(option)}
          chosen={option === value}
          grid={grid}
          onChange={onChange}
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
