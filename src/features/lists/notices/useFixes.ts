import { tokenSettingsUrl } from '../../../core/github/hosts';
import type { Server } from '../../../core/model/server';
import { useOpenOnWeb, useRootNavigation } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { useRefresh } from '../hooks/useRefresh';
import type { Fix } from './notice';

/** What each of a notice's buttons does. */
export function useFixes(): Record<Fix, (server?: Server) => void> {
  const navigation = useRootNavigation();
  const { syncNow } = useSync();
  const refresh = useRefresh();
  const openOnWeb = useOpenOnWeb();
  const edit = (server?: Server) =>
    navigation.navigate('ServerEdit', { serverId: server?.id });
  return {
    retry: refresh,
    checkAgain: () => syncNow('pull', { watchList: true }),
    token: edit,
    tokenSettings: server => server && openOnWeb(tokenSettingsUrl(server)),
    server: edit,
    servers: () => navigation.navigate('Servers'),
    repositories: () => navigation.navigate('Repositories'),
  };
}
