import { newTokenUrl } from '../../core/github/hosts';
import { useTranslation } from '../../i18n';
import { useOpenOnWeb } from '../navigation';
import { Button, Text } from '../ui';
import { basesOf } from './schema';
import type { ServerForm } from './useServerForm';

/** Opens the token page of the server that the form names, or says what is wrong with its host. */
export function TokenLink({ form }: { form: ServerForm }) {
  const { t } = useTranslation();
  const openOnWeb = useOpenOnWeb();

  function open() {
    const bases = basesOf(form.getValues());
    if (typeof bases === 'string') {
      form.trigger('host', { shouldFocus: true });
    } else {
      form.clearErrors('host');
      openOnWeb(newTokenUrl(bases));
    }
  }

  return (
    <>
      <Text variant="caption" tone="quiet">
        {t('servers.form.scope')}
      </Text>
      <Button
        role="link"
        variant="outlined"
        icon="open-in-new"
        label={t('servers.form.createToken')}
        onPress={open}
      />
    </>
  );
}
