import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../ui';
import type { ServerForm } from './useServerForm';

interface Props extends ComponentProps<typeof TextField> {
  form: ServerForm;
  name: 'host' | 'token' | 'label';
}

export function ServerTextField({ form, name, ...input }: Props) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      {...input}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
