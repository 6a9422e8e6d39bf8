import type { Server, ServerStatus } from '../../core/model/server';

/** Why only a new token will make the server sync again, if that is so. */
export function tokenProblem(server: Server, status: ServerStatus | undefined) {
  if (server.tokenRejected) {
    return 'tokenRejected';
  }
  return status?.lastError?.kind === 'tokenMissing' ? 'tokenMissing' : null;
}
