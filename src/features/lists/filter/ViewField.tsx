import { useController } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { TextField } from '../../../shared/ui';
import type { useViewForm } from './useViewForm';

interface Props {
  form: ReturnType<typeof useViewForm>;
  name: 'name' | 'query';
  help?: string;
  onSubmit: () => void;
}

export function ViewField({ form, name, help, onSubmit }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      label={t(`filter.views.${name}`)}
      help={help}
      error={fieldState.error?.message}
      value={field.value}
      autoCapitalize={name === 'name' ? 'sentences' : 'none'}
      enterKeyHint="done"
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
