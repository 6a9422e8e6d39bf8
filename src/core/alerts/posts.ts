import { itemKey, type Item } from '../model/item';
import type { Settings } from '../model/settings';
import type { Draft } from '../store/slot';
import type { Tracker } from '../tracker';
import type { Snapshot } from '../tracker/snapshot';
import { byWeight, joinChanges, leadOf } from './events';
import { referenceOf } from './history';
import { editNotice, openNotices, type Lists } from './notices';
import type { Alert, News, Rollup } from './notifier';
import { postingsSlot, setPosting, type PostingState } from './postings';

/** A notification that the saved state calls for. */
export interface Post {
  id: string;
  alert: Alert;
  state: PostingState;
  advance(draft: Draft, state: 'posting' | 'shown'): void;
}

const ROLLUPS: readonly Rollup[] = ['digest', 'summary'];
const TOKEN_PREFIX = 'token/';

/** A restore from a backup brings a server back without its token, which is as silent as one that expired. */
const needingTokens = ({ servers, statuses }: Snapshot) =>
  servers.filter(
    ({ id, tokenRejected }) =>
      tokenRejected || statuses[id]?.lastError?.kind === 'tokenMissing',
  );

/** Every notification that should show, in the order to post them, and the ids of those to leave as they are. */
export function plannedPosts(tracker: Tracker) {
  const { settings } = tracker.snapshot();
  const postings = tracker.store.get(postingsSlot);
  const single = (id: string, alert: Alert): Post => ({
    id,
    alert,
    state: postings[id] ?? 'due',
    advance: (draft, state) => setPosting(draft, id, state),
  });

  const listed: { item: Item; lists: Lists }[] = [];
  const untouched = new Set<string>();
  for (const { repo, notice } of openNotices(tracker.store)) {
    const key = itemKey(repo.serverId, notice.id);
    const item = tracker.item(key);
    if (item) listed.push({ item, lists: notice });
    // Its row is being fetched again after Clear cache.
    else
      [key, ...ROLLUPS.filter(id => notice[id])].forEach(id =>
        untouched.add(id),
      );
  }

  const newsIn = (pick: (lists: Lists) => News['events']) =>
    byWeight(
      listed
        .map(({ item, lists }) => ({
          item,
          lists,
          events: pick(lists),
          concealed: settings.privateServers.includes(item.server.id),
        }))
        .filter(({ events }) => events.length > 0),
    );

  const tokens = needingTokens(tracker.snapshot())
    .filter(server => server.enabled)
    .map(server => single(TOKEN_PREFIX + server.id, { kind: 'token', server }));
  const items = newsIn(({ shown, posting, due }) =>
    joinChanges(shown, posting, due),
  ).map(({ lists, ...news }) => itemPost(news, lists));
  const rollups = ROLLUPS.flatMap(kind => {
    const news = newsIn(lists => lists[kind] ?? []);
    return news.length > 0 && !untouched.has(kind)
      ? [single(kind, { kind, news })]
      : [];
  });
  return { posts: [...tokens, ...items, ...rollups], untouched };
}

function itemPost(news: News, { due, posting }: Lists): Post {
  const { key, repo, row } = news.item;
  const fresh = due ?? posting;
  const unsettled = due ? 'due' : 'posting';
  return {
    id: key,
    alert: { kind: 'item', lead: leadOf(fresh ?? news.events), ...news },
    state: fresh ? unsettled : 'shown',
    advance: (draft, state) =>
      editNotice(draft, repo, row, lists =>
        state === 'posting'
          ? { due: [], posting: joinChanges(lists.posting, lists.due) }
          : { posting: [], shown: joinChanges(lists.shown, lists.posting) },
      ),
  };
}

/** Once a server has a working token again, the next one that expires alerts again. */
export function forgetMendedTokens(draft: Draft, tracker: Tracker) {
  const rejected = needingTokens(tracker.snapshot()).map(
    server => TOKEN_PREFIX + server.id,
  );
  for (const id of Object.keys(draft.get(postingsSlot))) {
    if (id.startsWith(TOKEN_PREFIX) && !rejected.includes(id)) {
      setPosting(draft, id, undefined);
    }
  }
}

/** A summary or digest names this many items, and counts the rest. */
export const NAMED_IN_ROLLUP = 5;

/** Changes whenever the notification's words would. */
export function versionOf(alert: Alert, { language }: Settings) {
  const gist = ({ item, events, concealed }: News) => [
    referenceOf(item),
    concealed || item.row.title,
    events.length,
    events.at(-1)?.id,
    events.at(-1)?.at,
  ];
  switch (alert.kind) {
    case 'item':
      return JSON.stringify([language, gist(alert)]);
    case 'summary':
    case 'digest':
      return JSON.stringify([
        language,
        alert.news.length,
        alert.news.slice(0, NAMED_IN_ROLLUP).map(gist),
      ]);
    default:
      return language;
  }
}
