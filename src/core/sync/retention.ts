import { ORPHAN_LIFETIME_MS } from '../model/mark';
import { meOn } from '../model/me';
import { isMerelyFound, isFollowed } from '../model/repository';
import { involvesMe, outlastsRetention, retentionStart } from '../model/rules';
import type { Settings } from '../model/settings';
import { dropRepo, dropRow, orphanMark } from '../store/dropping';
import { queue } from '../store/queue';
import type { Draft } from '../store/slot';
import { reposOf, serverOf } from '../store/slots';
import { marks, readLineOf, rows, TABLES } from '../store/tables';

/** Merged and closed items leave once the retention time has passed. Their marks follow, and then a repository that held only them. */
export function dropExpired(
  draft: Draft,
  serverId: string,
  settings: Settings,
  now: number,
) {
  const me = meOn(serverOf(draft, serverId), settings);
  const start = retentionStart(settings, now);
  for (const repo of reposOf(draft, serverId)) {
    for (const row of rows.all(draft, repo)) {
      if (row.updatedAt >= start) continue;
      const stays =
        row.state === 'open'
          ? isFollowed({ repo, kind: row.kind }) || involvesMe(row, me)
          : outlastsRetention(
              row,
              marks.get(draft, repo, row),
              readLineOf(draft, repo, row),
              me,
              now,
            );
      if (stays || queue.get(draft, repo, row)?.updatedAt) continue;
      dropRow(draft, repo, row);
      orphanMark(draft, repo, row, now);
    }
    for (const mark of marks.all(draft, repo)) {
      if (now - (mark.orphanedAt ?? now) > ORPHAN_LIFETIME_MS)
        marks.remove(draft, repo, mark);
    }
    const isSpent =
      isMerelyFound(repo) && TABLES.every(one => one.isEmpty(draft, repo));
    if (isSpent) dropRepo(draft, repo);
  }
}
