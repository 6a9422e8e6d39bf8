import { alertsForAll } from '../../alerts/reach';
import { fetchChecks } from '../../github/checks';
import { meOn } from '../../model/me';
import { involvesMe } from '../../model/rules';
import { serverOf } from '../../store/slots';
import { inBatches } from '../batches';
import { isSameResult } from '../compare/polledEvents';
import type { Connection } from '../connection';
import type { RowUpdate } from '../save/row';

/**
 * Adds the list of checks where the counts have moved and cannot be trusted alone: a red result may
 * rest on a run that has since passed, and one that could alert must name a check or rest on a test.
 */
export function addCheckLists(connection: Connection, updates: RowUpdate[]) {
  const { client, store, serverId, settings } = connection;
  const me = meOn(serverOf(store, serverId), settings);
  const wanted = updates.filter(({ ci, repo, row, previous, since }) => {
    if (!ci?.state || ci.checks || isSameResult(ci, previous?.pull?.ci))
      return false;
    const couldAlert =
      (previous !== undefined || row.createdAt > since) &&
      (involvesMe(row, me) || alertsForAll('status', repo, settings, me.login));
    return ci.state === 'failure' || couldAlert;
  });
  return inBatches(connection, wanted, {
    name: 'checks',
    mostEntries: 25,
    async request(batch) {
      const ids = batch.map(({ row }) => row.id);
      const results = await fetchChecks(client, ids);
      batch.forEach((update, index) => (update.ci = results[index]));
    },
    giveUp: update => (update.ci = undefined),
  });
}
