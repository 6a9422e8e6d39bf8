import { Field, type FieldProps } from './Field';
import { InputBox, type InputProps } from './InputBox';

export function TextField({
  label,
  help,
  error,
  style,
  ...input
}: FieldProps & InputProps) {
  return (
    <Field label={label} help={help} error={error} style={style}>
      <InputBox aria-label={label} invalid={!!error} {...input} />
    </Field>
  );
}
