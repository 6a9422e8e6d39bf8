import { Controller, useForm } from 'react-hook-form';
import { hostOf, parseRepoName } from '../../../core/github/hosts';
import { kindOf } from '../../../core/model/problem';
import type { Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { problemText, useSnapshot, useTracker } from '../../../shared/tracker';
import { ConfirmPrompt, TextField } from '../../../shared/ui';
import { ServerPicker } from './ServerPicker';

interface Props {
  visible: boolean;
  onClose: () => void;
  onAdded: (repo: Repository) => void;
}

export function AddRepositorySheet({ visible, onClose, onAdded }: Props) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const all = useSnapshot(snapshot => snapshot.servers);
  const servers = all.filter(server => server.enabled);
  const form = useForm({
    defaultValues: { name: '', serverId: servers[0]?.id },
  });
  const refuse = (message: string) => form.setError('name', { message });

  const add = form.handleSubmit(async ({ name, serverId }) => {
    // A pasted address names its server, whichever one is chosen.
    const fitting = servers.filter(server => parseRepoName(name, server));
    const server = fitting.find(({ id }) => id === serverId) ?? fitting[0];
    if (!server) {
      return refuse(
        t(`repositories.add.${servers.length > 0 ? 'badName' : 'noServer'}`),
      );
    }
    try {
      onAdded(await tracker.repos.add(server.id, name));
      form.reset({ name: '', serverId });
    } catch (error) {
      const kind = kindOf(error);
      refuse(
        kind === 'notFound'
          ? t('repositories.add.notFound', { host: hostOf(server) })
          : problemText(kind),
      );
    }
  });

  return (
    <ConfirmPrompt
      visible={visible}
      title={t('repositories.add.title')}
      confirmLabel={t('repositories.add.confirm')}
      busy={form.formState.isSubmitting}
      onClose={onClose}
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
