import type { Fetched } from '../../github/toItem';
import { countsAsComment, type Comment } from '../../model/conversation';
import { eventId, type EventType, type ItemEvent } from '../../model/event';
import type { Authored, Row } from '../../model/item';
import { isByMe, namesOf, type Me } from '../../model/me';
import { OVERLAP_MS } from '../../model/time';
import { findMentions } from '../../text';

type WrittenText = Authored & Pick<Comment, 'id' | 'at' | 'editedAt' | 'body'>;

const VERDICT_EVENTS: Record<string, EventType | undefined> = {
  approved: 'approval',
  changes_requested: 'changesRequested',
};

const eventOf = (
  text: WrittenText,
  type: EventType,
  id = text.id,
): ItemEvent => ({
  id,
  type,
  at: text.at,
  actor: text.author,
  bot: text.bot,
  editedAt: text.editedAt,
});

/** Each reviewer's last review with a verdict, or else their last. The author's own are replies. */
export function standingReviews({ row, comments }: Fetched) {
  const byAuthor = new Map<string, Comment>();
  for (const review of comments) {
    if (!review.verdict || review.author === row.author) continue;
    const earlier = byAuthor.get(review.author)?.verdict ?? 'commented';
    if (review.verdict !== 'commented' || earlier === 'commented')
      byAuthor.set(review.author, review);
  }
  return [...byAuthor.values()];
}

/** The opening, the comments, the mentions in both, and the verdicts. Without a previous row, edits count from `since`. */
export function writtenEvents(
  item: Fetched,
  previous: Row | undefined,
  me: Me,
  since: number,
): ItemEvent[] {
  const known = new Map(previous?.events.map(({ id, at }) => [id, at]));

  /** A mention that is new in a text that is not was added by an edit, and counts from then. */
  function mentionTime({ at, editedAt = 0 }: WrittenText) {
    const byEdit = previous
      ? at <= previous.updatedAt && editedAt > previous.updatedAt - OVERLAP_MS
      : editedAt > since;
    return byEdit ? editedAt : at;
  }

  function mentionsIn(text: WrittenText): ItemEvent[] {
    if (isByMe(text, me)) return [];
    const names = findMentions(text.body, namesOf(me));
    const teams = names.includes(me.login) ? [undefined] : names;
    return teams.map(team => {
      const id = eventId(text.id, 'mention', team);
      const at = known.get(id) ?? mentionTime(text);
      return { ...eventOf(text, 'mention', id), at, team };
    });
  }

  const { row, description, editedAt } = item;
  const opening = { ...row, ...description, at: row.createdAt, editedAt };
  return [
    eventOf(opening, 'newItem'),
    ...mentionsIn(opening),
    ...item.comments
      .filter(countsAsComment)
      .flatMap(one => [eventOf(one, 'comment'), ...mentionsIn(one)]),
    ...standingReviews(item).flatMap(review => {
      const type = VERDICT_EVENTS[review.verdict ?? ''];
      return type ? [eventOf(review, type, eventId(review.id, 'verdict'))] : [];
    }),
  ];
}
