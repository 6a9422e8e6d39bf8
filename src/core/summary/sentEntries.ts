import type { ItemKey } from '../model/item';
import { slot } from '../store/slot';
import type { Store } from '../store/store';

/**
 * What system search holds, which the system cannot be asked: a fingerprint an entry, spread over
 * pages by key, and one sum a page. Only a page whose sum differs is read or written.
 */
export const PAGES = 128;

/** Marks an entry while it is being sent, when the system may hold the old one, the new one or none. */
export const IN_DOUBT = -1;

type Page = Record<ItemKey, number>;

export interface SentEntry {
  page: number;
  key: ItemKey;
  /** Null for an entry that is gone. */
  fingerprint: number | null;
}

const sumsSlot = slot<number[]>('search/sums', []);
const pageSlot = (page: number) => slot<Page>(`search/${page}`, {});
const sumOf = (page: Page) =>
  Object.values(page).reduce((sum, fingerprint) => sum + fingerprint, 0);

export const emptySums = () => new Array<number>(PAGES).fill(0);

/** The pages whose sums are not the wanted ones, or null if nothing is stored or it is damaged. */
export async function differingPages(store: Store, wanted: readonly number[]) {
  await store.load([sumsSlot]);
  const sums = store.get(sumsSlot);
  if (sums.length !== PAGES) return null;
  const pages = [...sums.keys()].filter(page => sums[page] !== wanted[page]);
  await store.load(pages.map(pageSlot));
  const held = new Map(pages.map(page => [page, store.get(pageSlot(page))]));
  return [...held].every(([page, sent]) => sumOf(sent) === sums[page])
    ? held
    : null;
}

export const releasePages = (store: Store, pages: readonly number[]) =>
  store.unload(pages.map(pageSlot));

/** Empties the index and what is stored about it. The sums go first and return last, so a kill makes it start over. */
export async function forgetSent(store: Store, clear: () => Promise<void>) {
  await store.update(draft => draft.remove(sumsSlot.key));
  await clear();
  await store.purge('search/');
  await store.update(draft => draft.set(sumsSlot, emptySums()));
}

/** The pages must be loaded. */
export const recordSent = (store: Store, sent: readonly SentEntry[]) =>
  store.update(draft => {
    const pages = new Map<number, Page>();
    for (const { page, key, fingerprint } of sent) {
      const held = pages.get(page) ?? { ...draft.get(pageSlot(page)) };
      if (fingerprint === null) delete held[key];
      else held[key] = fingerprint;
      pages.set(page, held);
    }
    const sums = [...draft.get(sumsSlot)];
    for (const [page, held] of pages) {
      draft.set(pageSlot(page), held);
      sums[page] = sumOf(held);
    }
    draft.set(sumsSlot, sums);
  });
