import { uniq } from 'es-toolkit/array';
import type { Server } from '../../../core/model/server';
import { problemText } from '../../../shared/tracker';
import { ageText, fixFor, type Fix, type Notice, type Sources } from './notice';

const NAMED_REPOSITORIES = 3;

/** One notice for each reason, however many of the server's repositories share it. */
export function repositoryNotices(
  server: Server,
  { repoProblems, now }: Sources,
): Notice[] {
  const reported = repoProblems.filter(
    ({ repo }) => repo.serverId === server.id && repo.missing !== 'ask',
  );
  return uniq(reported.map(({ problem }) => problem.kind)).map(kind => {
    const alike = reported.filter(({ problem }) => problem.kind === kind);
    const times = alike.map(({ problem }) => problem.since);
    const names = alike
      .slice(0, NAMED_REPOSITORIES)
      .map(({ repo }) => repo.fullName);
    const more = alike.length - names.length;
    // The server answers, so its address is not at fault.
    const fixes = uniq<Fix>([fixFor(kind, server), 'repositories']).filter(
      fix => fix !== 'server',
    );
    return {
      // Another failing repository brings a dismissed notice back.
      id: `${server.id}/${kind}/${Math.max(...times)}`,
      title: problemText(kind),
      facts: [
        names.join(', ') + (more > 0 ? ` +${more}` : ''),
        ageText(Math.min(...times), now),
      ],
      tone: 'warning',
      fixes,
      dismissible: true,
    };
  });
}
