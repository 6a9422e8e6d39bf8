import { omit } from 'es-toolkit/object';
import { unfilteredMe } from '../../model/me';
import { repoKey } from '../../model/repository';
import type { Server } from '../../model/server';
import { isObject, isString, listOf } from '../../store/shapes';
import {
  convert,
  convertSettings,
  removal,
  type Migration,
  type OldData,
} from '../part';
import { alertDeliveries, alertHistory, quietDays } from './alerts';
import { repository } from './repository';
import { views } from './views';

const withTeams = (server: Server): Server => ({
  ...server,
  teams: [],
  teamsOff: [],
});

const orNone = (names: unknown) =>
  listOf(isString)(names) ? (names as string[]) : [];

async function readServers(data: OldData) {
  const [servers] = await data.read<Server[]>(['servers']);
  return Array.isArray(servers) ? servers.filter(isObject) : [];
}

/** If the list is damaged, the stored repositories stand in for it. */
async function readRepoIds(data: OldData, serverId: string) {
  const [ids = []] = await data.read([`s/${serverId}/kept/repos`], null);
  return listOf(isString)(ids)
    ? (ids as string[])
    : (await data.keysUnder(`s/${serverId}/kept/repo/`)).sort();
}

export const isFormat1 = async (data: OldData) =>
  (await readServers(data)).some(({ teams }) => !teams);

/** From what release 1 stored. */
export const toFormat2: Migration = async (data, now) => {
  const servers = await readServers(data);
  const [settings] = await data.read<{ silencedRepos?: unknown }>(['settings']);
  const silenced = orNone(settings?.silencedRepos);
  const repoIds = await Promise.all(
    servers.map(({ id }) => readRepoIds(data, id)),
  );

  const ofServers = servers.flatMap((server, index) => {
    const serverId = server.id;
    const me = unfilteredMe(withTeams(server));
    return [
      removal(`s/${serverId}/cache/watch-list`),
      convert(`s/${serverId}/status`, (old: { ciTurn: number }) =>
        omit(old, ['ciTurn']),
      ),
      alertHistory(serverId),
      ...(repoIds[index] ?? [])
        .map(id => ({ serverId, id }))
        .map(ref => repository(ref, me, silenced.includes(repoKey(ref)), now)),
    ];
  });
  return [
    removal('first-repos'),
    ...ofServers,
    views,
    alertDeliveries,
    quietDays,
    convertSettings((old: { silencedRepos: unknown }) =>
      omit(old, ['silencedRepos']),
    ),
    // Last, because the servers tell the format if its version is lost.
    convert('servers', (old: Server[]) => old.map(withTeams)),
  ];
};
