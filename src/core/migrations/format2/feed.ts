import { largest } from '../../model/collections';
import type { Kind } from '../../model/item';
import { isUnread, keepsItem } from '../../model/mark';
import type { Me } from '../../model/me';
import type { Problem } from '../../model/problem';
import type { RepoRef } from '../../model/repository';
import { movePosition } from '../../store/positions';
import { PRIORITY, queue } from '../../store/queue';
import { merge, type Draft } from '../../store/slot';
import { baselinesSlot } from '../../store/slots';
import { alertStates, marks, rows } from '../../store/tables';
import type { Texts } from '../../store/texts';
import { withoutOldEvents } from '../../sync/save/row';
import { priorityOf } from '../../sync/staleRows';
import { changesIn, toStages } from './changes';
import type { OldItem, OldLedger, OldProgress } from './format1';
import { convertMark, extendLine } from './mark';
import { convertRow, lastKnownOf } from './row';

interface OldFeed extends OldLedger, OldProgress {
  repo: RepoRef;
  kind: Kind;
  items: OldItem[];
  /** By item id. */
  texts: Map<string, Texts | undefined>;
  problem?: Problem;
  /** Some of its rows could not be read. */
  damaged: boolean;
}

const heardTimes = ({ notice }: OldItem) => Object.values(notice?.heard ?? {});

/** Whether the lists may hold items that are neither stored nor queued. An entry in the queue needs its item's number. */
const isUnfinished = ({ watermark, damaged, owed = {}, items }: OldFeed) =>
  watermark === undefined ||
  damaged ||
  Object.keys(owed).some(id => !items.some(item => item.id === id));

/** For an item with no row and no entry in the queue, where history ends. */
function historyEndOf(feed: OldFeed) {
  const { heardThrough, baselineAt, watermark, damaged, owed = {} } = feed;
  const known = Math.max(heardThrough, baselineAt);
  if (watermark === undefined) return known;
  const gone = feed.items.filter(({ id, row }) => !row && !(id in owed));
  return largest(damaged ? [watermark] : gone.flatMap(heardTimes), known);
}

/** Converts a feed whose first sync had begun. */
export function convertFeed(draft: Draft, feed: OldFeed, me: Me, now: number) {
  const { repo, kind, floor, owed = {}, revisit = {} } = feed;
  const since = historyEndOf(feed);
  const unfinished = isUnfinished(feed);
  // A first sync marked what lay between the two as read, item by item.
  const baseline = feed.baselined && !feed.partial ? floor : feed.baselineAt;
  merge(draft, baselinesSlot(repo), { [kind]: baseline });
  movePosition(draft, feed, {
    since,
    watermark: feed.watermark ?? since,
    backlog: unfinished ? { of: 'all' } : undefined,
    listedAt: largest(Object.values(revisit)) || undefined,
    retentionDays: feed.keptDays,
    problem: feed.problem,
  });

  for (const item of feed.items) {
    const mark = convertMark(item, floor);
    const isAwaited = item.id in owed || (unfinished && item.notice);
    if (!item.row && !isAwaited) {
      const orphanedAt = item.mark && !unfinished ? now : undefined;
      marks.put(draft, repo, { ...mark, orphanedAt });
      continue;
    }
    const row = item.row
      ? convertRow(
          item.row,
          feed.texts.get(item.id),
          changesIn(item.notice),
          me,
        )
      : lastKnownOf(item, largest(heardTimes(item)));
    const line = mark.read ?? { after: floor };
    const read = extendLine(line, item, row);
    const followsBaseline =
      !mark.read &&
      row.events.every(
        event => isUnread(event, read) === isUnread(event, { after: baseline }),
      );
    marks.put(draft, repo, followsBaseline ? mark : { ...mark, read });
    if (item.notice) {
      const unread = row.events.filter(event => isUnread(event, read));
      alertStates.patch(draft, repo, item, toStages(item.notice, unread));
    }

    if (!item.row) {
      queue.patch(draft, repo, item, {
        priority: PRIORITY.backlog,
        since: Math.max(since, row.updatedAt),
        lastKnown: row,
      });
      continue;
    }
    rows.put(draft, repo, withoutOldEvents(row, read, me));
    if (item.id in owed || item.id in revisit) {
      const priority = priorityOf(row, me, 'change');
      queue.patch(draft, repo, item, { priority, fetchedAt: revisit[item.id] });
    }
  }
}

/** Of a hidden feed only the marks were kept. No list may reach a muted or flagged item once it is shown again. */
export function convertUnsynced(draft: Draft, repo: RepoRef, items: OldItem[]) {
  for (const item of items) {
    marks.put(draft, repo, convertMark(item, undefined));
    if (keepsItem(item.mark))
      queue.patch(draft, repo, item, { priority: PRIORITY.backlog });
  }
}
