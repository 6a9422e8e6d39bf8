import {
  DateTimePicker,
  type DateTimePickerProps,
} from '../../platform/dateTime';
import { stylesHook, useTheme } from '../theme';
import { Card } from './Card';
import { forgetTap } from './doubleTap';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & Omit<DateTimePickerProps, 'look'>;

export function DateTimeField({
  mode,
  value,
  onChange,
  minimum,
  ...field
}: Props) {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  return (
    <Field {...field}>
      <Card style={[styles.box, !!field.error && styles.invalid]}>
        <DateTimePicker
          label={field.label}
          mode={mode}
          value={value}
          onChange={date => {
            forgetTap();
            onChange(date);
          }}
          minimum={minimum}
          look={{ scheme, ink: colors.text, accent: colors.accent }}
        />
      </Card>
    </Field>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  box: { padding: 0 },
  invalid: { borderColor: colors.danger },
}));
