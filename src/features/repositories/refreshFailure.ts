import { serverName } from '../../core/model/server';
import type { Snapshot } from '../../core/model/snapshot';
import type { SyncRun } from '../../core/model/syncRun';
import { t } from '../../i18n';
import { runProblemText, serverProblemText } from '../../shared/tracker';

/** Why Refresh watchlist did not read every server's list. Empty if it did. */
export function refreshFailure(run: SyncRun, { servers, statuses }: Snapshot) {
  if (run.outcome !== 'done') return runProblemText(run, servers);
  const lines = servers
    .filter(server => server.enabled)
    .flatMap(server => {
      const status = statuses[server.id];
      // While only REST is paused, a sync skips the list and still succeeds.
      if ((status?.watchListAt ?? 0) < run.startedAt)
        return serverProblemText(server, 'rateLimited');
      if (status?.watchListGap !== 'refused') return [];
      const text = t('notices.gaps.refused.title');
      return t('servers.about', { server: serverName(server), text });
    });
  return lines.join('\n');
}
