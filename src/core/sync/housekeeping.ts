import { KINDS } from '../model/item';
import { visibilityOf } from '../model/repository';
import { isHeld, retentionStart } from '../model/rules';
import { sharedScope } from '../model/scope';
import { dropRow } from '../store/dropping';
import { merge, type Draft } from '../store/slot';
import { ledgersSlot, readFloor, repoCacheSlot, reposOf } from '../store/slots';
import { marks, notices, rows } from '../store/tables';
import { ledgerOf, rowsOf } from './feed';
import type { Session } from './session';

/** Parts that are no longer synced go stale, so rows stop claiming them and are fetched again if they return. */
export function narrowScope(draft: Draft, serverId: string, scope: number) {
  for (const repo of reposOf(draft, serverId)) {
    for (const row of rows.all(draft, repo)) {
      const shared = sharedScope(row.scope, scope);
      if (shared !== row.scope)
        rows.put(draft, repo, { ...row, scope: shared });
    }
  }
}

/** Drops what was synced of hidden feeds. Marks stay, and showing one again starts with a silent first sync. */
export function dropHidden(draft: Draft, serverId: string) {
  for (const repo of reposOf(draft, serverId)) {
    for (const kind of KINDS) {
      const feed = { repo, kind };
      if (visibilityOf(repo, kind) !== 'hidden' || !ledgerOf(draft, feed))
        continue;
      rowsOf(draft, feed).forEach(row => dropRow(draft, repo, row));
      for (const notice of notices.all(draft, repo)) {
        if (notice.kind === kind)
          notices.put(draft, repo, {
            ...notice,
            heard: undefined,
            ci: undefined,
          });
      }
      merge(draft, ledgersSlot(repo), { [kind]: undefined });
      merge(draft, repoCacheSlot(repo), { [kind]: undefined });
    }
  }
}

/** Merged and closed items leave once the retention time has passed. */
export function dropExpired(draft: Draft, { server, settings, now }: Session) {
  const start = retentionStart(settings, now());
  for (const repo of reposOf(draft, server.id)) {
    for (const row of rows.all(draft, repo)) {
      if (row.state === 'open' || row.updatedAt >= start) continue;
      const floor = readFloor(draft, repo, row.kind);
      if (!isHeld(row, marks.get(draft, repo, row), floor, now()))
        dropRow(draft, repo, row);
    }
  }
}
