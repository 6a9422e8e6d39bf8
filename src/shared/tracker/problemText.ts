import type { ProblemKind } from '../../core/model/problem';
import { serverName, type Server } from '../../core/model/server';
import type { SyncRun } from '../../core/model/syncRun';
import { t } from '../../i18n';

export const problemText = (kind: ProblemKind) => t(`problems.${kind}`);

export const serverProblemText = (server: Server, kind: ProblemKind) =>
  t('servers.about', { server: serverName(server), text: problemText(kind) });

/** A line for each server that failed in a sync. Empty if none did. */
export function runProblemText(
  { outcome, problems }: SyncRun,
  servers: readonly Server[],
) {
  if (outcome === 'done') return '';
  const lines = servers.flatMap(server => {
    const kind = problems?.[server.id];
    return kind ? serverProblemText(server, kind) : [];
  });
  // The server may have been deleted since.
  return lines.join('\n') || problemText(outcome);
}
