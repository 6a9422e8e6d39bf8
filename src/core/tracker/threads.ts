import { itemKey, webUrlOf, type Item, type ItemKey } from '../model/item';
import { authorFilter, unreadOf } from '../model/rules';
import type { Settings } from '../model/settings';
import type { Comment, ItemLink, Thread } from '../model/thread';
import { readFloor } from '../store/slots';
import { marks } from '../store/tables';
import {
  decodeComments,
  decodeOpening,
  openingKey,
  pageKeys,
  readTexts,
} from '../store/texts';
import type { Core } from './core';

/** Text stored under other sync options may hold more than the current ones show. */
function allowedComments(comments: Comment[], settings: Settings) {
  const { syncComments, syncReviews } = settings;
  return comments
    .map(comment => ({
      ...comment,
      body: syncComments ? comment.body : '',
      verdict: syncReviews ? comment.verdict : undefined,
      reactions: syncReviews ? comment.reactions : undefined,
    }))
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

/** Reads stored text. Nothing here makes a request. */
export function threadReaders({ state, store, whenReady }: Core) {
  async function thread(key: ItemKey): Promise<Thread | null> {
    await whenReady();
    const item = state.item(key);
    if (!item) return null;
    const { server, repo, row } = item;
    const mark = marks.get(store, repo, row);
    const stored = await readTexts(store, server.id, row);
    // A sync saved the item meanwhile, so the text may not match the row.
    if (state.item(key)?.row !== row) return thread(key);
    if (!stored) return null;

    const { settings, items } = state.snapshot();
    const { opening, comments, checkList } = stored;
    const floor = readFloor(store, repo, row.kind);
    const isIgnored = authorFilter(settings);
    const unread = settings.syncComments ? unreadOf(row, mark, floor) : [];
    const links = settings.syncLinks
      ? [...opening.links, ...closersOf(item, items.pr)]
      : [];
    const ci = settings.syncStatuses ? row.pull?.ci : undefined;
    const current =
      checkList?.commit === ci?.commit && checkList?.counts === ci?.counts;
    return {
      body: opening.body,
      reactions: settings.syncReviews ? opening.reactions : [],
      links: [...new Map(links.map(link => [link.key, link])).values()],
      comments: allowedComments(comments, settings),
      checks:
        item.ci === null ? [] : current && checkList ? checkList.checks : null,
      unreadIds: new Set(
        unread.filter(stub => !isIgnored(stub)).map(({ id }) => id),
      ),
    };
  }

  /** One string for each key, to search in. */
  async function texts(keys: readonly ItemKey[], part: 'body' | 'comments') {
    await whenReady();
    const wanted = keys.map(key => {
      const item = state.item(key);
      if (!item) return [];
      if (part === 'body') return [openingKey(item.server.id, item.row.id)];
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
        ? (decodeOpening(own[0])?.body ?? '')
        : (decodeComments(own) ?? []).map(({ body }) => body).join('\n');
    });
  }

  return { thread, texts };
}
