import { uniq } from 'es-toolkit/array';
import type { Item, ItemKey } from '../model/item';
import { kindOf, TrackerError, type ProblemKind } from '../model/problem';
import type { SyncProgress } from '../model/snapshot';
import type { SyncRequest } from '../model/syncRun';
import { DAY_MS, isWithin } from '../model/time';
import { restartSearches, rotationSlot } from '../store/positions';
import { PRIORITY, type Priority } from '../store/queue';
import { merge } from '../store/slot';
import { statusSlot } from '../store/slots';
import { applyChoices } from './choices';
import type { Connection } from './connection';
import { listBacklog, listChanges } from './discover/list';
import { choosePolled } from './discover/poll';
import { planProbes, runProbes } from './discover/probe';
import { searchMine } from './discover/search';
import { refreshTeams } from './discover/teams';
import { isWatchListDue, refreshWatchList } from './discover/watchList';
import { queueFetcher } from './fetch/queue';
import { runHousekeeping } from './housekeeping';
import { dropExpired } from './retention';
import { queueStaleRows } from './staleRows';

/** The rest of the app, as a sync sees it. */
export interface SyncObserver {
  visible(): ReadonlySet<ItemKey>;
  item(key: ItemKey): Item | undefined;
  /** Posts the alerts that have been saved, if there are any. */
  postAlerts(): Promise<void>;
  report(progress: SyncProgress): void;
}

/** Failures of a REST list that say nothing of the server's other services. */
const REST_FAULTS: ProblemKind[] = [
  'serverError',
  'badReply',
  'moved',
  'timeout',
];

const labelsOnScreen = ({ visible, item }: SyncObserver, serverId: string) =>
  uniq(
    [...visible()]
      .map(item)
      .flatMap(one => (one?.server.id === serverId && one.row.labelIds) || []),
  );

/** Brings one server up to date, what involves the user first. It can stop at any point, and the next sync gets further. */
export async function syncServer(
  connection: Connection,
  { trigger, deadline, watchList: forced }: SyncRequest,
  app: SyncObserver,
) {
  const { store, client, serverId, settings, save, now } = connection;
  const fetchQueued = queueFetcher(connection, app.visible, app.postAlerts);
  const fetchMine = () => fetchQueued(PRIORITY.involvesMe);
  const teamsAt = () => store.get(statusSlot(serverId)).teamsAt;
  let restFault: ProblemKind | undefined;

  async function catchUp(upTo: Priority) {
    await listChanges(connection);
    await fetchQueued(upTo);
  }

  /** Items need no REST call, so a pause skips only this step, and a failure is thrown when the rest is done. */
  async function withRest(step: (connection: Connection) => Promise<void>) {
    await step(connection).catch(error => {
      const kind = kindOf(error);
      if (kind === 'rateLimited' && !client.rate.isPaused('graphql')) return;
      if (!REST_FAULTS.includes(kind) || !client.answered) throw error;
      restFault = kind;
    });
  }

  if (forced || !teamsAt()) await withRest(refreshTeams);
  if (forced) {
    await withRest(refreshWatchList);
    await save(draft => restartSearches(draft, serverId));
  }
  await save(draft => applyChoices(draft, serverId, settings));
  const { own, urgent, inTurn } = choosePolled(
    connection,
    trigger === 'background' ? null : app.visible(),
  );

  const unpolled = settings.syncInvolved
    ? await searchMine(connection, own, fetchMine)
    : own;
  await fetchMine();
  await catchUp(PRIORITY.change);

  const probes = await planProbes(
    connection,
    { urgent: [...unpolled, ...urgent], inTurn },
    trigger === 'pull' && settings.syncLabels
      ? labelsOnScreen(app, serverId)
      : [],
  );
  // Runs that are too short for all probes take up where the last one ended, or the steps below would never come.
  const resumeAt = deadline ? store.get(rotationSlot(serverId)).probed : 0;
  await runProbes(connection, probes.slice(resumeAt));
  await catchUp(PRIORITY.backlog);

  if (isWatchListDue(connection)) await withRest(refreshWatchList);
  if (!isWithin(DAY_MS, teamsAt(), now())) await withRest(refreshTeams);
  await listBacklog(
    connection,
    () => fetchQueued(PRIORITY.backlog),
    app.report,
  );
  await runHousekeeping(connection);
  await save(draft => queueStaleRows(draft, serverId, settings));
  await fetchQueued(PRIORITY.housekeeping);
  await save(draft => dropExpired(draft, serverId, settings, now()));

  if (resumeAt > 0) {
    await runProbes(connection, probes.slice(0, resumeAt));
    await catchUp(PRIORITY.backlog);
    await save(draft => merge(draft, rotationSlot(serverId), { probed: 0 }));
  }
  if (restFault) throw new TrackerError(restFault);
}
