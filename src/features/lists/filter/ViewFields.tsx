import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { SwitchRow, TextField } from '../../../shared/ui';
import { canAlert, type useViewForm } from './useViewForm';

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
      placeholder={name === 'query' ? t('filter.views.everything') : undefined}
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

interface SwitchProps extends Pick<Props, 'form'> {
  /** What it shows until the user sets it. */
  untouched?: boolean;
}

export function ViewAlertsSwitch({
  form: { control },
  untouched = false,
}: SwitchProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'alerts' });
  const possible = canAlert(useWatch({ control, name: 'query' }));
  return (
    <SwitchRow
      label={t('filter.views.alerts')}
      help={possible ? undefined : t('filter.views.cannotAlert')}
      disabled={!possible}
      value={possible && (field.value ?? untouched)}
      onChange={field.onChange}
    />
  );
}
