import { groupBy, uniq } from 'es-toolkit/array';
import type { Fetched } from '../../github/toItem';
import { present, unlessEmpty } from '../../model/collections';
import { countsAsComment, type Comment } from '../../model/conversation';
import { isPolled, sourceOf, type ItemEvent } from '../../model/event';
import { flag, type PullFacts, type Row, type Verdict } from '../../model/item';
import { isByMe, type Me } from '../../model/me';
import { partOf } from '../../model/rules';
import { covers } from '../../model/scope';
import { awaitedReviews } from '../../model/turn';
import type { QueueEntry } from '../../store/queue';
import { actionEvents, lastRequest } from './actionEvents';
import { earliestNews } from './news';
import { standingReviews, writtenEvents } from './writtenEvents';

/** What the comments tell. While those are not synced, what was known stays. */
function conversationFacts(
  { comments, participants }: Fetched,
  known: Row | undefined,
  me: Me,
) {
  const counted = comments.filter(countsAsComment);
  const own = comments.findLast(comment => isByMe(comment, me));
  const myReply =
    own && own.at >= (known?.myReply?.at ?? 0)
      ? { id: own.id, at: own.at }
      : known?.myReply;
  return {
    commentCount: known?.commentCount ?? counted.length,
    commenters:
      known?.commenters ??
      unlessEmpty(uniq(counted.map(({ author }) => author))),
    participated: flag(
      myReply ?? known?.participated ?? participants.includes(me.login),
    ),
    myReply,
  };
}

function verdictFacts(
  item: Fetched,
  previous: PullFacts | undefined,
  me: Me,
): Pick<PullFacts, 'verdicts' | 'myReview'> {
  const reviews = standingReviews(item);
  const verdicts = reviews.map(({ author, verdict }): Verdict => {
    const stands = verdict === 'approved' || verdict === 'changes_requested';
    return { login: author, state: stands ? verdict : 'commented' };
  });
  const own = reviews.find(review => isByMe(review, me));
  // A rebase can move a review to the new head, so the commit that was first seen is kept.
  const known = own?.id === previous?.myReview?.id ? previous?.myReview : null;
  const commit = known?.commit ?? own?.commit;
  const outdated = flag(commit && commit !== item.headCommit);
  return {
    verdicts: unlessEmpty(verdicts),
    myReview: own && { id: own.id, commit, outdated },
  };
}

function requestedAt({ actions }: Fetched, pull: PullFacts, otherwise: number) {
  if (awaitedReviews(pull) === 0) return undefined;
  const times = present(
    pull.requested?.map(name => lastRequest(actions, name)?.at),
  );
  return times.length > 0 ? Math.min(...times) : otherwise;
}

/** Within one second, GitHub tells the order only within a list: the conversation, the reviews or one thread. */
function precedeOwn(comments: Comment[], me: Me) {
  const lists = groupBy(comments, ({ threadId, type }) => threadId ?? type);
  const earlier = Object.values(lists).flatMap(list =>
    list.slice(0, list.findLastIndex(one => isByMe(one, me)) + 1),
  );
  return new Map(earlier.map(({ id, at }) => [id, at]));
}

function answerTest(item: Fetched, row: Row, me: Me) {
  const earlier = precedeOwn(item.comments, me);
  if (row.myReply) earlier.set(row.id, row.createdAt);
  return (event: ItemEvent) =>
    event.at < (row.myReply?.at ?? 0) ||
    event.at === earlier.get(sourceOf(event));
}

/** A fetched item as a row with all its events. Its CI and conflict are still the previous row's. */
export function toRow(
  item: Fetched,
  previous: Row | undefined,
  entry: QueueEntry,
  me: Me,
  scope: number,
): Row {
  const { pull, createdAt, updatedAt } = item.row;
  // What the rows show to be new, or what made search find the item, came with its last update.
  const isNew = previous ? covers(previous.scope, 'basics') : entry.searchedAt;
  const guessedAt = isNew ? updatedAt : createdAt;
  const known = covers(scope, 'comments') ? undefined : previous;
  const before = previous?.pull;
  const row: Row = {
    ...item.row,
    ...conversationFacts(item, known, me),
    pull: pull && {
      ...pull,
      ...(covers(scope, 'reviews') && verdictFacts(item, before, me)),
      requestedAt: requestedAt(item, pull, before?.requestedAt ?? guessedAt),
      conflict: before?.conflict,
      ci: before?.ci,
    },
    events: [],
    scope,
  };

  const wasRead = (event: ItemEvent) =>
    covers(scope, partOf(event, row)) && !isPolled(event);
  const isAnswered = answerTest(item, row, me);
  const events = [
    ...writtenEvents(item, previous, me, earliestNews(entry)).filter(wasRead),
    ...actionEvents(item, row, previous, me, guessedAt),
    ...(previous?.events.filter(event => !wasRead(event)) ?? []),
  ]
    .map(event => ({ ...event, answered: flag(isAnswered(event)) }))
    .sort((a, b) => a.at - b.at);
  return { ...row, events };
}
