import { useTranslation } from '../../i18n';
import { ServerTextField } from './ServerTextField';
import type { ServerForm } from './useServerForm';

interface Props {
  form: ServerForm;
  help?: string;
  onSubmit: () => void;
}

export function TokenField({ form, help, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <ServerTextField
      form={form}
      name="token"
      label={t('servers.form.token')}
      help={help}
      secureTextEntry
      autoComplete="off"
      importantForAutofill="no"
      enterKeyHint="go"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
