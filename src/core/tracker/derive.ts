import { sameJson } from '../model/collections';
import {
  itemKey,
  type Item,
  type Kind,
  type Label,
  type Row,
} from '../model/item';
import type { Mark } from '../model/mark';
import { visibilityOf, type Repository } from '../model/repository';
import {
  authorFilter,
  involvesMe,
  sectionOf,
  turnOf,
  unreadOf,
} from '../model/rules';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import { NO_LABELS, type Sharing } from './sharing';

export interface Context {
  server: Server;
  repo: Repository;
  labels: Record<string, Label>;
  floors: Record<Kind, number>;
  settings: Settings;
  now: number;
  sharing: Sharing;
}

/** Joins rows with the user's choices, and leaves out those that are not listed. */
export function deriveItems(stored: Row[], marked: Mark[], context: Context) {
  const { server, repo, settings, now } = context;
  const share = context.sharing.within(context.labels);
  const keyStart = itemKey(server.id, '');
  const isIgnored = authorFilter(settings);
  const marksById = new Map(marked.map(mark => [mark.id, mark]));
  const items: Item[] = [];
  for (const row of stored) {
    const labels = share(row);
    const visibility = visibilityOf(repo, row.kind);
    const involved = involvesMe(row);
    if (visibility === 'hidden' || (visibility === 'mine' && !involved))
      continue;

    const found = marksById.get(row.id);
    const mark = found?.number === row.number ? found : undefined;
    const until = mark?.snoozedUntil;
    const snoozedUntil = until !== undefined && until > now ? until : null;
    const checks = settings.syncStatuses ? row.pull?.ci : undefined;
    const ci = checks?.state ?? null;
    const unread =
      settings.syncComments && row.unread
        ? unreadOf(row, mark, context.floors[row.kind]).filter(
            stub => !isIgnored(stub),
          ).length
        : 0;
    items.push({
      key: keyStart + row.id,
      server,
      repo,
      row,
      labels: settings.syncLabels ? labels : NO_LABELS,
      ci,
      ciChanged:
        checks?.turnedAt !== undefined && checks.turnedAt !== mark?.ciSeen,
      section: sectionOf(row, snoozedUntil !== null),
      involved,
      turn: involved
        ? turnOf(row, server.login, ci, settings.syncReviews)
        : null,
      unreadCount: unread === 0 && mark?.flagged ? 1 : unread,
      muted: mark?.muted === true,
      snoozedUntil,
    });
  }
  return items;
}

export const sameItem = (a: Item, b: Item) =>
  a.row === b.row &&
  a.unreadCount === b.unreadCount &&
  a.muted === b.muted &&
  a.snoozedUntil === b.snoozedUntil &&
  a.ci === b.ci &&
  a.ciChanged === b.ciChanged &&
  a.turn === b.turn &&
  a.repo === b.repo &&
  a.server === b.server &&
  sameJson(a.labels, b.labels);
