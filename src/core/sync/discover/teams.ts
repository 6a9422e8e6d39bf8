import { uniq } from 'es-toolkit/array';
import type { RestPage } from '../../github/restList';
import { readMyTeams, type Team } from '../../github/teams';
import {
  kindOf,
  ongoing,
  REFUSALS,
  type ProblemKind,
} from '../../model/problem';
import { pagesOf } from '../../store/entryShapes';
import { teamNamesSlot } from '../../store/positions';
import { isString, listOf, objectWith } from '../../store/shapes';
import { merge, slot, type Draft } from '../../store/slot';
import {
  cachePrefix,
  patchServer,
  serverOf,
  statusSlot,
} from '../../store/slots';
import type { Connection } from '../connection';
import { queueForNewMe } from '../staleRows';

export const teamPagesSlot = (serverId: string) =>
  slot<RestPage<Team[]>[]>(
    `${cachePrefix(serverId)}team-pages`,
    [],
    pagesOf(listOf(objectWith({ id: isString, name: isString }))),
  );

const PASSING_FAULTS: ProblemKind[] = ['serverError', 'badReply'];

function saveTeams(
  draft: Draft,
  serverId: string,
  list: Awaited<ReturnType<typeof readMyTeams>>,
) {
  const earlier = serverOf(draft, serverId).teams;
  const found = list.pages.flatMap(({ entries }) => entries.flat());
  const hasGaps = list.hiddenBySso || list.pages.some(({ gap }) => gap);
  const names = found.map(({ name }) => name);
  const teams = uniq(hasGaps ? [...earlier, ...names] : names).sort();
  draft.set(teamPagesSlot(serverId), list.pages);
  merge(
    draft,
    teamNamesSlot(serverId),
    Object.fromEntries(found.map(({ id, name }) => [id, name])),
  );
  patchServer(draft, serverId, { teams });
  if (teams.some(team => !earlier.includes(team)))
    queueForNewMe(draft, serverId);
}

/** If the teams cannot be read, those that are known stay, and the sync goes on. */
export async function refreshTeams(connection: Connection) {
  const { store, serverId, client, save, now } = connection;
  const status = statusSlot(serverId);
  await store.load([teamPagesSlot(serverId)]);
  try {
    const list = await readMyTeams(client, store.get(teamPagesSlot(serverId)));
    await save(draft => {
      saveTeams(draft, serverId, list);
      merge(draft, status, { teamsAt: now(), teamsProblem: undefined });
    });
  } catch (error) {
    const kind = kindOf(error);
    if (PASSING_FAULTS.includes(kind)) return;
    if (!REFUSALS.includes(kind)) throw error;
    const teamsProblem = ongoing(store.get(status).teamsProblem, kind, now());
    await save(draft => merge(draft, status, { teamsAt: now(), teamsProblem }));
  }
}
