import * as v from 'valibot';
import { TrackerError } from '../model/problem';
import type { Client } from './client';

const PER_PAGE = 100;

export interface RestPage<Entry> {
  url: string;
  etag?: string;
  next?: string;
  entries: Entry[];
  /** Some entry could not be read. */
  gap: boolean;
}

/** Reads a list to its end, reusing the earlier pages that have not changed. */
export async function readRestList<Entry>(
  client: Client,
  path: string,
  schema: v.GenericSchema<unknown, Entry>,
  earlier: readonly RestPage<Entry>[],
) {
  const pages: RestPage<Entry>[] = [];
  let scopes: string | undefined;
  let hiddenBySso = false;

  async function readPage(url: string): Promise<RestPage<Entry>> {
    const known = earlier.find(page => page.url === url);
    // A full last page stays the same when a new page begins after it.
    const reusable =
      known?.next || known?.entries.length !== PER_PAGE ? known : undefined;
    const { status, body = [], header } = await client.get(url, reusable?.etag);
    scopes ??= header('x-oauth-scopes');
    hiddenBySso ||= /partial-results/.test(header('x-github-sso') ?? '');
    if (status === 304 && reusable) return reusable;
    if (!Array.isArray(body)) throw new TrackerError('badReply');
    const entries = body.flatMap(entry => {
      const parsed = v.safeParse(schema, entry);
      return parsed.success ? [parsed.output] : [];
    });
    const next = /<([^>]+)>;\s*rel="next"/.exec(header('link') ?? '')?.[1];
    const gap = entries.length < body.length;
    return { url, etag: header('etag'), next, entries, gap };
  }

  let url: string | undefined =
    `${client.bases.apiBase}${path}?per_page=${PER_PAGE}`;
  while (url) {
    if (pages.some(page => page.url === url))
      throw new TrackerError('badReply');
    const page: RestPage<Entry> = await readPage(url);
    pages.push(page);
    url = page.next;
  }
  // Only a classic token has scopes.
  const lacksScope =
    scopes !== undefined && !scopes.split(/,\s*/).includes('repo');
  return { pages, lacksScope, hiddenBySso };
}
