import type { EventsByStage } from '../model/alertState';
import { itemKey, referenceOf, type Item } from '../model/item';
import type { Settings } from '../model/settings';
import type { Draft } from '../store/slot';
import type { TrackerState } from '../store/trackerState';
import type { Snapshot } from '../model/snapshot';
import { byWeight, joinEvents, leadOf } from './events';
import type { Alert, News, Rollup } from './notifier';
import { postingsSlot, setPosting, type PostingState } from './postings';
import { allAlertStates, editAlertState } from './states';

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
export function plannedPosts(tracker: TrackerState) {
  const { settings } = tracker.snapshot();
  const postings = tracker.store.get(postingsSlot);
  const single = (id: string, alert: Alert): Post => ({
    id,
    alert,
    state: postings[id] ?? 'due',
    advance: (draft, state) => setPosting(draft, id, state),
  });

  const listed: { item: Item; lists: EventsByStage }[] = [];
  const untouched = new Set<string>();
  for (const { repo, state } of allAlertStates(tracker.store)) {
    const key = itemKey(repo.serverId, state.id);
    const item = tracker.item(key);
    if (item) listed.push({ item, lists: state });
    // Its row is being fetched again after Clear cache.
    else
      [key, ...ROLLUPS.filter(id => state[id])].forEach(id =>
        untouched.add(id),
      );
  }

  const newsIn = (pick: (lists: EventsByStage) => News['events']) =>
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
    joinEvents(shown, posting, due),
  ).map(({ lists, ...news }) => itemPost(news, lists));
  const rollups = ROLLUPS.flatMap(kind => {
    const news = newsIn(lists => lists[kind] ?? []);
    return news.length > 0 && !untouched.has(kind)
      ? [single(kind, { kind, news })]
      : [];
  });
  return { posts: [...tokens, ...items, ...rollups], untouched };
}

function itemPost(news: News, { due, posting }: EventsByStage): Post {
  const { key, repo, row } = news.item;
  const fresh = due ?? posting;
  const unsettled = due ? 'due' : 'posting';
  return {
    id: key,
    alert: { kind: 'item', lead: leadOf(fresh ?? news.events), ...news },
    state: fresh ? unsettled : 'shown',
    advance: (draft, state) =>
      editAlertState(draft, repo, row, lists =>
        state === 'posting'
          ? { due: [], posting: joinEvents(lists.posting, lists.due) }
          : { posting: [], shown: joinEvents(lists.shown, lists.posting) },
      ),
  };
}

/** Once a server has a working token again, the next one that expires alerts again. */
export function forgetMendedTokens(draft: Draft, tracker: TrackerState) {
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
  const gist = ({ item, events, concealed, excerpt }: News) => [
    excerpt,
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
