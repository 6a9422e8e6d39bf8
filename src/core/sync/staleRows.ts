import type { Row } from '../model/item';
import { meOn, type Me } from '../model/me';
import { involvesMe } from '../model/rules';
import { covers, coversAll, scopeOf, withoutPart } from '../model/scope';
import type { Settings } from '../model/settings';
import { restartSearches } from '../store/positions';
import { enqueue, PRIORITY, queue } from '../store/queue';
import type { Draft } from '../store/slot';
import { reposOf, serverOf } from '../store/slots';
import { rows } from '../store/tables';

/** Of the rows that no one is waiting for, this many are fetched again in each sync. */
const HOUSEKEEPING_ROWS = 100;

export const priorityOf = (
  row: Row | undefined,
  me: Me,
  otherwise: keyof typeof PRIORITY,
) => PRIORITY[row && involvesMe(row, me) ? 'involvesMe' : otherwise];

export function narrowScopes(
  draft: Draft,
  serverId: string,
  narrow: (scope: number) => number,
) {
  for (const repo of reposOf(draft, serverId)) {
    for (const row of rows.all(draft, repo)) {
      const scope = narrow(row.scope);
      if (scope !== row.scope) rows.put(draft, repo, { ...row, scope });
    }
  }
}

/** With a new login or team, any row may lack mentions and requests. Search finds those that do first. */
export function queueForNewMe(draft: Draft, serverId: string) {
  narrowScopes(draft, serverId, scope =>
    withoutPart(withoutPart(scope, 'basics'), 'timeline'),
  );
  restartSearches(draft, serverId);
}

/** Queues the rows that lack a part which is synced now. */
export function queueStaleRows(
  draft: Draft,
  serverId: string,
  settings: Settings,
) {
  const scope = scopeOf(settings);
  const me = meOn(serverOf(draft, serverId), settings);
  let room = HOUSEKEEPING_ROWS;
  for (const repo of reposOf(draft, serverId)) {
    for (const row of rows.all(draft, repo)) {
      if (coversAll(row.scope, scope) || queue.get(draft, repo, row)) continue;
      const wasAskedFor = covers(row.scope, 'basics');
      const priority = priorityOf(
        row,
        me,
        wasAskedFor ? 'backlog' : 'housekeeping',
      );
      if (priority !== PRIORITY.housekeeping || room-- > 0)
        enqueue(draft, repo, row, { priority });
    }
  }
}
