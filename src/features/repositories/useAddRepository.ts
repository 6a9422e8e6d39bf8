import { useForm } from 'react-hook-form';
import { locateRepo } from '../../core/github/repoAddress';
import { kindOf } from '../../core/model/problem';
import { feedsOf, isFollowed, repoKey } from '../../core/model/repository';
import { serverName, type Server } from '../../core/model/server';
import { useTranslation } from '../../i18n';
import {
  serverProblemText,
  useCancel,
  useSnapshot,
  useTracker,
} from '../../shared/tracker';
import { useToast } from '../../shared/ui';

/** The form of Add repository. `onAdded` is not called after `cancel`, and nothing is added. */
export function useAddRepository(onAdded: () => void) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const toast = useToast();
  const { start, cancel } = useCancel();
  const all = useSnapshot(snapshot => snapshot.servers);
  const servers = all.filter(server => server.enabled);
  const form = useForm({
    defaultValues: { name: '', serverId: servers[0]?.id },
  });
  const refuse = (message: string) => form.setError('name', { message });

  async function addTo(server: Server, fullName: string) {
    const before = tracker.snapshot().repositories;
    const repo = await tracker.repos.add(server.id, fullName, start());
    const known = before.find(other => repoKey(other) === repoKey(repo));
    const result = known && feedsOf(known).every(isFollowed) ? 'known' : 'done';
    onAdded();
    form.reset({ name: '', serverId: form.getValues('serverId') });
    toast({
      message: t(`repositories.add.${result}`, { name: repo.fullName }),
    });
  }

  function explain(error: unknown, server: Server) {
    const kind = kindOf(error);
    if (kind === 'notFound') {
      refuse(t('repositories.add.notFound', { server: serverName(server) }));
    } else if (kind !== 'stopped') {
      refuse(serverProblemText(server, kind));
    }
  }

  const add = form.handleSubmit(async ({ name, serverId }) => {
    const place = locateRepo(name, all);
    if (!place?.servers[0]) return refuse(t('repositories.add.badName'));
    const enabled = place.servers.filter(server => server.enabled);
    const server = enabled.find(({ id }) => id === serverId) ?? enabled[0];
    if (!server) {
      const disabled = serverName(place.servers[0]);
      return refuse(t('repositories.add.disabled', { server: disabled }));
    }
    await addTo(server, place.fullName).catch(error => explain(error, server));
  });

  return { form, servers, busy: form.formState.isSubmitting, add, cancel };
}
