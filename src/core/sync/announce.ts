import type { Change, Notice } from '../model/change';
import { unlessEmpty } from '../model/collections';
import type { Row } from '../model/item';
import type { RepoRef } from '../model/repository';
import { authorFilter } from '../model/rules';
import type { Settings } from '../model/settings';
import type { Draft } from '../store/slot';
import { marks, notices } from '../store/tables';

/** Saves an item's changes for the alerts to judge, and wakes it if one is a mention. */
export function announce(
  draft: Draft,
  repo: RepoRef,
  row: Row,
  found: { changes: Change[]; heard?: Notice['heard'] },
  settings: Settings,
) {
  const { id, number, kind } = row;
  const notice = notices.get(draft, repo, row) ?? { id, number, kind };
  notices.put(draft, repo, {
    ...notice,
    ci: undefined,
    heard: unlessEmpty(found.heard ?? notice.heard ?? {}),
    pending: unlessEmpty([...(notice.pending ?? []), ...found.changes]),
  });

  const mark = marks.get(draft, repo, row);
  if (mark?.snoozedUntil === undefined || mark.muted) return;
  const isIgnored = authorFilter(settings);
  const wakes = found.changes.some(
    ({ event, actor, bot }) =>
      event === 'mention' && !isIgnored({ author: actor ?? '', bot }),
  );
  if (wakes) marks.put(draft, repo, { ...mark, snoozedUntil: undefined });
}
