import { useState } from 'react';
import { hostOf } from '../../../core/github/hosts';
import { serverName, type Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { useServerForm, type ServerInput } from '../../../shared/serverForm';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { useToast } from '../../../shared/ui';
import { useDiscardGuard } from './useDiscardGuard';
import { useQuestion } from './useQuestion';

/** Test, Save and Delete for one server, or Test and Save for a new one. */
export function useServerEditor(
  server: Server | undefined,
  needsToken: boolean,
) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const toast = useToast();
  const { form, failure, submit, cancel } = useServerForm(server, needsToken);
  const { ask, prompt } = useQuestion();
  const leave = useDiscardGuard(form.formState.isDirty, ask, cancel);
  const [action, setAction] = useState<'test' | 'save' | null>(null);

  /** Wraps an action that would send the saved token wherever the form points. */
  const guarded = (
    name: 'test' | 'save',
    act: (input: ServerInput) => Promise<void>,
  ) =>
    submit(async input => {
      setAction(name);
      const staysHome =
        !server || !!input.token || input.bases.apiBase === server.apiBase;
      if (
        staysHome ||
        (await ask({
          title: t('servers.newHost.title'),
          message: t('servers.newHost.message', {
            from: hostOf(server),
            to: hostOf(input.bases),
          }),
          confirmLabel: t('servers.newHost.confirm'),
        }))
      ) {
        await act(input);
      }
    });

  const test = guarded('test', async input => {
    const { login } = await tracker.servers.verify({
      ...input,
      token: input.token || undefined,
      serverId: server?.id,
    });
    toast({ message: t('servers.testPassed', { login }) });
  });

  async function update({ id, login }: Server, input: ServerInput) {
    const changes = { ...input, token: input.token || undefined };
    const other = await tracker.servers.update(id, changes);
    if (!other) {
      return true;
    }
    const switching = await ask({
      title: t('servers.otherAccount.title'),
      message: t('servers.otherAccount.message', {
        from: login,
        to: other.otherLogin,
      }),
      confirmLabel: t('servers.otherAccount.confirm'),
      danger: true,
    });
    if (switching) {
      await tracker.servers.update(id, changes, { allowOtherAccount: true });
    }
    return switching;
  }

  const save = guarded('save', async input => {
    if (await (server ? update(server, input) : tracker.servers.add(input))) {
      leave();
    }
  });

  async function remove(saved: Server) {
    const sure = await ask({
      title: t('servers.remove.title', { server: serverName(saved) }),
      message: t('servers.remove.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure) {
      cancel();
      await attempt(tracker.servers.remove(saved.id));
    }
  }

  const busy = form.formState.isSubmitting ? action : null;
  return { form, failure, busy, prompt, test, save, remove };
}
