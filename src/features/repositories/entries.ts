import { repoKey, type Repository } from '../../core/model/repository';
import type { Server } from '../../core/model/server';

export type RepositoryEntry =
  | { type: 'server'; key: string; server: Server; count: number }
  | { type: 'repo'; key: string; repo: Repository };

export function byName(repos: readonly Repository[]) {
  return repos
    .map(repo => ({ repo, name: repo.fullName.toLowerCase() }))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ repo }) => repo);
}

/** Keeps the repositories whose name holds every word, in any letter case. */
export function search(repos: readonly Repository[], text: string) {
  const words = text.toLowerCase().split(/\s+/);
  return repos.filter(({ fullName }) => {
    const name = fullName.toLowerCase();
    return words.every(word => name.includes(word));
  });
}

/** Each server's heading, then its repositories. A search leaves out the servers with no match. */
export function entriesOf(
  servers: readonly Server[],
  repos: readonly Repository[],
  searching: boolean,
) {
  return servers.flatMap((server): RepositoryEntry[] => {
    const own = repos
      .filter(repo => repo.serverId === server.id)
      .map((repo): RepositoryEntry => ({
        type: 'repo',
        key: repoKey(repo),
        repo,
      }));
    return searching && own.length === 0
      ? []
      : [{ type: 'server', key: server.id, server, count: own.length }, ...own];
  });
}
