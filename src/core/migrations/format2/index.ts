import { omit } from 'es-toolkit/object';
import { unfilteredMe } from '../../model/me';
import { repoKey } from '../../model/repository';
import type { Server } from '../../model/server';
import { isObject, isString, listOf } from '../../store/shapes';
import { convert, removal, type Migration, type StoredData } from '../part';
import { alertDeliveries, alertHistory, quietDays } from './alerts';
import { repository } from './repository';
import { views } from './views';

type OldData = Pick<StoredData, 'read'>;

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

export const isFormat1 = async (data: OldData) =>
  (await readServers(data)).some(({ teams }) => !teams);

/** From what release 1 stored. */
export const toFormat2: Migration = async (data, now) => {
  const servers = await readServers(data);
  const [settings] = await data.read<{ silencedRepos?: unknown }>(['settings']);
  const silenced = orNone(settings?.silencedRepos);
  const repoIds = await data.read(
    servers.map(({ id }) => `s/${id}/kept/repos`),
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
      ...orNone(repoIds[index])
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
    convert('settings', old =>
      isObject(old) ? omit(old, ['silencedRepos']) : old,
    ),
    // Last, because the servers tell the format if its version is lost.
    convert('servers', (old: Server[]) => old.map(withTeams)),
  ];
};
