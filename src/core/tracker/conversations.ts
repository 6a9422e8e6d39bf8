import { uniqBy } from 'es-toolkit/array';
import type { Comment, Conversation, ItemLink } from '../model/conversation';
import { itemKey, webUrlOf, type Item, type ItemKey } from '../model/item';
import type { Settings } from '../model/settings';
import {
  decodeComments,
  decodeDescription,
  descriptionKey,
  pageKeys,
  readCheckList,
  readExtras,
  readTexts,
} from '../store/texts';
import type { Core } from './core';

/** Text stored under other sync options may hold more than the current ones show. */
function allowedComments(comments: Comment[], settings: Settings) {
  const { syncComments, syncReviews } = settings;
  return comments
    .map(comment => (syncComments ? comment : { ...comment, body: '' }))
    .map(comment =>
      syncReviews
        ? comment
        : { ...comment, verdict: undefined, reactions: undefined },
    )
    .filter(({ type, body, verdict }) =>
      type === 'review'
        ? body !== '' || (verdict !== undefined && verdict !== 'commented')
        : syncComments,
    );
}

/** Older Enterprise servers cannot say what closes an issue, but the synced pull requests can. */
const closersOf = ({ server, row }: Item, pulls: readonly Item[]) =>
  pulls
    .filter(
      pull =>
        pull.row.pull?.closes?.includes(row.id) && pull.server.id === server.id,
    )
    .map((pull): ItemLink => ({
      relation: 'closedBy',
      key: itemKey(server.id, pull.row.id),
      repoName: pull.repo.fullName,
      number: pull.row.number,
      webUrl: webUrlOf(pull),
    }));

/** A linked item changes without touching this one, so its own row is used where that is newer. */
function withLatestTarget(link: ItemLink, synced: Item | undefined): ItemLink {
  if (!synced || synced.row.updatedAt < (link.target?.updatedAt ?? 0))
    return link;
  const { title, state, updatedAt } = synced.row;
  return { ...link, target: { title, state, updatedAt } };
}

/** Reads stored text. Nothing here makes a request. */
export function conversationReaders({ state, store, whenReady }: Core) {
  async function conversation(key: ItemKey): Promise<Conversation | null> {
    await whenReady();
    const item = state.item(key);
    if (!item) return null;
    const { server, row } = item;
    const [[stored], checkList, extras] = await Promise.all([
      readTexts(store, server.id, [row]),
      readCheckList(store, server.id, row),
      readExtras(store, server.id, row),
    ]);
    // A sync saved the item meanwhile, so the text may not match the row.
    if (state.item(key) !== item) return conversation(key);
    if (!stored) return null;

    const { settings, items } = state.snapshot();
    const { description, comments } = stored;
    const links = settings.syncLinks
      ? [...description.links, ...closersOf(item, items.pr)]
      : [];
    const ci = row.pull?.ci;
    const current =
      checkList?.commit === ci?.commit && checkList?.counts === ci?.counts;
    return {
      body: description.body,
      reactions: settings.syncReviews ? description.reactions : [],
      links: uniqBy(links, link => link.key).map(link =>
        withLatestTarget(link, state.item(link.key)),
      ),
      comments: allowedComments(comments, settings),
      checks:
        item.ci === null ? [] : current && checkList ? checkList.checks : null,
      extras,
      unread: item.unread,
    };
  }

  /** One string for each key, to search in. */
  async function texts(keys: readonly ItemKey[], part: 'body' | 'comments') {
    await whenReady();
    const wanted = keys.map(key => {
      const item = state.item(key);
      if (!item) return [];
      if (part === 'body') return [descriptionKey(item.server.id, item.row.id)];
      return state.settings().syncComments
        ? pageKeys(item.server.id, item.row)
        : [];
    });
    const stored = await store.read(wanted.flat());
    let end = 0;
    return wanted.map(({ length }) => {
      end += length;
      const own = stored.slice(end - length, end);
      return part === 'body'
        ? (decodeDescription(own[0])?.body ?? '')
        : (decodeComments(own) ?? []).map(({ body }) => body).join('\n');
    });
  }

  return { conversation, texts };
}
