import { Controller } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { ConfirmPrompt, TextField } from '../../../shared/ui';
import { useAddRepository } from '../useAddRepository';
import { ServerPicker } from './ServerPicker';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function AddRepositorySheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  const { form, servers, busy, add, cancel } = useAddRepository(onClose);

  return (
    <ConfirmPrompt
      visible={visible}
      title={t('repositories.add.title')}
      confirmLabel={t('repositories.add.confirm')}
      busy={busy}
      onClose={() => {
        cancel();
        onClose();
      }}
      onConfirm={add}
    >
      {servers.length > 1 && (
        <Controller
          control={form.control}
          name="serverId"
          render={({ field }) => (
            <ServerPicker
              servers={servers}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            label={t('repositories.add.name')}
            help={t('repositories.add.help')}
            error={fieldState.error?.message}
            value={field.value}
            inputMode="url"
            enterKeyHint="go"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => add()}
          />
        )}
      />
    </ConfirmPrompt>
  );
}
