import type { Fetched } from '../../github/toItem';
import { meOn } from '../../model/me';
import { ongoing, type ProblemKind } from '../../model/problem';
import { dropItem, orphanMark } from '../../store/dropping';
import { teamNamesSlot } from '../../store/positions';
import { PRIORITY, queue, type Queued } from '../../store/queue';
import type { Draft } from '../../store/slot';
import { repoSlot, serverOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { writeExtras, writeTexts, type Texts } from '../../store/texts';
import type { Connection } from '../connection';
import { rereadPlanner } from '../freshness';
import { priorityOf } from '../staleRows';
import { saveLabels } from './labels';
import { noteMissing } from './problems';
import { saveRow, type RowUpdate } from './row';

type FreshItem = RowUpdate &
  Texts &
  Pick<Fetched, 'labels' | 'extras'> & { stored: Texts | undefined };

export interface FetchResult extends Queued {
  found: FreshItem | 'gone' | 'needsTimeline' | ProblemKind;
}

const SHOWN_AS: Partial<Record<ProblemKind, ProblemKind>> = {
  tooLarge: 'itemTooLarge',
  sso: 'sso',
  ipAllowList: 'ipAllowList',
  notFound: 'notFound',
};

/** Leaves an item in the queue for a later sync. */
export function postpone(
  draft: Draft,
  { repo, entry }: Queued,
  kind: ProblemKind,
  now: number,
) {
  if (!draft.get(repoSlot(repo))) return;
  const shown = SHOWN_AS[kind] ?? 'itemsUnreadable';
  const problem = ongoing(entry.problem, shown, now);
  queue.patch(draft, repo, entry, { priority: entry.priority, problem });
  noteMissing(draft, repo, kind);
}

/** Reactions are read only when an item is opened, so other fetches keep those that are stored. */
function withStoredReactions({ description, comments, stored }: FreshItem) {
  const known = new Map(stored?.comments.map(one => [one.id, one.reactions]));
  const reactions = stored?.description.reactions ?? [];
  return {
    description: { ...description, reactions },
    comments: comments.map(one => ({ ...one, reactions: known.get(one.id) })),
  };
}

/** Saves what a fetch found in one write: rows, texts, marks, alerts and the queue. */
export function saveBatch(
  connection: Connection,
  fetched: { results: FetchResult[]; teamNames: Record<string, string> },
  opened: boolean,
) {
  const { store, serverId, settings, now } = connection;
  const me = meOn(serverOf(store, serverId), settings);
  const planReread = rereadPlanner(connection);

  function saveFresh(draft: Draft, item: FreshItem) {
    const { repo, row, previous, stored } = item;
    const storedAt = rows.get(draft, repo, row)?.updatedAt;
    const texts = opened ? item : withStoredReactions(item);
    const pages = writeTexts(draft, serverId, previous ?? row, texts, stored);
    if (item.extras) writeExtras(draft, serverId, row, item.extras);
    saveLabels(draft, repo, () => Object.entries(item.labels));
    saveRow(draft, connection, {
      ...item,
      row: { ...row, pages: pages || undefined },
    });

    const entry = queue.get(draft, repo, row);
    const { id, number, kind, updatedAt } = row;
    const moved = updatedAt !== storedAt && !repo.isArchived;
    const fetchedAt = planReread(
      moved ? updatedAt : undefined,
      entry?.fetchedAt,
    );
    // While an opened item was being fetched, a list may have shown a later change.
    if (fetchedAt || (entry?.updatedAt ?? 0) > updatedAt) {
      const priority = priorityOf(row, me, 'backlog');
      queue.put(draft, repo, { id, number, kind, priority, fetchedAt });
    } else queue.remove(draft, repo, row);
  }

  return connection.save(draft => {
    draft.set(teamNamesSlot(serverId), fetched.teamNames);
    for (const { found, ...queued } of fetched.results) {
      const { repo, entry } = queued;
      if (!draft.get(repoSlot(repo))) continue;
      if (found === 'gone') {
        dropItem(draft, repo, entry);
        orphanMark(draft, repo, entry, now());
      } else if (found === 'needsTimeline') {
        queue.patch(draft, repo, entry, { priority: PRIORITY.involvesMe });
      } else if (typeof found === 'string') {
        postpone(draft, queued, found, now());
      } else saveFresh(draft, found);
    }
  });
}
