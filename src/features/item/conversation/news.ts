import { uniq, uniqBy } from 'es-toolkit/array';
import type { Conversation } from '../../../core/model/conversation';
import { isComment, type ItemEvent } from '../../../core/model/event';
import type { Item } from '../../../core/model/item';
import { isPush, type TimelineEntry } from '../../../core/model/timeline';
import { t } from '../../../i18n';
import { describeEvent } from '../../../i18n/describeEvent';

/** What was new when a visit read it. It stays marked until the visit ends. */
export interface SinceLastLook {
  events: readonly ItemEvent[];
  pushes: readonly TimelineEntry[];
}

export const NO_NEWS: SinceLastLook = { events: [], pushes: [] };

export function withNews(
  news: SinceLastLook,
  more: SinceLastLook,
): SinceLastLook {
  const events = uniqBy([...news.events, ...more.events], ({ id }) => id);
  const pushes = uniqBy([...news.pushes, ...more.pushes], ({ id }) => id);
  const isSame =
    events.length === news.events.length &&
    pushes.length === news.pushes.length;
  return isSame ? news : { events, pushes };
}

/**
 * A timeline is stored only by opening its item, so what `earlier` lacks came after the last look.
 * Where none is stored, only a reply of the user's shows that they have looked before.
 */
export function newPushes(
  { row, server }: Item,
  earlier: Conversation | null,
  latest: Conversation,
) {
  if (!earlier?.extras && !row.myReply) return [];
  const seen = new Set(earlier?.extras?.timeline.map(({ id }) => id));
  return (latest.extras?.timeline ?? []).filter(
    entry =>
      isPush(entry) &&
      !seen.has(entry.id) &&
      entry.author !== server.login &&
      entry.at > (row.myReply?.at ?? 0),
  );
}

function phraseOf(event: ItemEvent) {
  switch (event.type) {
    case 'comment':
      return [];
    case 'status':
      return event.ci ? t(`item.news.ci.${event.ci}`) : [];
    case 'newItem':
    case 'mention':
    case 'reviewRequest':
    case 'approval':
    case 'changesRequested':
      return describeEvent(event);
    default:
      return t(`item.news.events.${event.type}`);
  }
}

/** "3 comments, 2 commits, ana approved", or nothing. */
export function newsText({ events, pushes }: SinceLastLook) {
  const comments = events.filter(isComment).length;
  const commits = pushes.filter(({ type }) => type === 'commit').length;
  const phrases = [
    comments > 0 && t('item.counts.comments', { count: comments }),
    commits > 0 && t('item.counts.commits', { count: commits }),
    commits < pushes.length &&
      t('item.counts.forcePushes', { count: pushes.length - commits }),
    ...events
      .filter(({ type }) => type !== 'newCommits' || pushes.length === 0)
      .flatMap(phraseOf),
  ];
  return uniq(phrases.filter(Boolean)).join(t('item.comma'));
}
