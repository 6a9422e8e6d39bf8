import type { components } from '@octokit/openapi-types';
import { z } from 'zod';
import { kindOf, TrackerError } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import type { Client } from './client';

type Schemas = components['schemas'];

const userSchema = z.object({
  login: z.string().min(1),
  node_id: z.string(),
}) satisfies z.ZodType<Pick<Schemas['public-user'], 'login' | 'node_id'>>;

const repoSchema = z.object({
  node_id: z.string(),
  full_name: z.string(),
  fork: z.boolean(),
  archived: z.boolean().optional(),
}) satisfies z.ZodType<
  Pick<
    Schemas['minimal-repository'],
    'node_id' | 'full_name' | 'fork' | 'archived'
  >
>;

const latestItemSchema = z.array(
  z.object({ updated_at: z.string() }),
) satisfies z.ZodType<Pick<Schemas['issue'], 'updated_at'>[]>;

export async function readAccount(client: Client) {
  const reply = await client
    .get(`${client.bases.apiBase}/user`)
    .catch(error => {
      const answered = ['notFound', 'moved', 'badReply'].includes(
        kindOf(error),
      );
      throw answered ? new TrackerError('notGitHub') : error;
    });
  const user = userSchema.safeParse(reply.body).data;
  if (!user) throw new TrackerError('notGitHub');
  return { login: user.login, userId: user.node_id };
}

export interface WatchPage {
  url: string;
  etag?: string;
  next?: string;
  repos: RepoFacts[];
  /** Some entry was unreadable. */
  partial: boolean;
}

function toWatchPage(url: string, body: unknown, link = ''): WatchPage {
  if (!Array.isArray(body)) throw new TrackerError('badReply');
  const repos = body
    .flatMap(entry => repoSchema.safeParse(entry).data ?? [])
    .map(repo => ({
      id: repo.node_id,
      fullName: repo.full_name,
      isFork: repo.fork,
      isArchived: repo.archived === true,
    }));
  const next = /<([^>]+)>;\s*rel="next"/.exec(link)?.[1];
  return { url, next, repos, partial: repos.length < body.length };
}

/** Reads a list of repositories to its end, reusing the earlier pages that have not changed. */
export async function readWatchList(
  client: Client,
  earlier: readonly WatchPage[],
) {
  const pages: WatchPage[] = [];
  let scopes: string | undefined;
  let hiddenBySso = false;
  let url: string | undefined =
    `${client.bases.apiBase}/user/subscriptions?per_page=100`;
  while (url) {
    const address: string = url;
    if (pages.some(page => page.url === address))
      throw new TrackerError('badReply');
    const known = earlier.find(page => page.url === address);
    // A full last page stays the same when a new page begins after it.
    const reusable =
      known?.next || known?.repos.length !== 100 ? known : undefined;
    const { status, body, header } = await client.get(address, reusable?.etag);
    const page: WatchPage =
      status === 304 && reusable
        ? reusable
        : {
            ...toWatchPage(address, body ?? [], header('link')),
            etag: header('etag'),
          };
    scopes ??= header('x-oauth-scopes');
    hiddenBySso ||=
      header('x-github-sso')?.includes('partial-results') === true;
    pages.push(page);
    url = page.next;
  }
  // Only a classic token has scopes.
  const lacksScope =
    scopes !== undefined && !scopes.split(/,\s*/).includes('repo');
  return { pages, lacksScope, hiddenBySso };
}

/** Asks for a repository's latest updated item. An unchanged answer costs no quota. */
export async function peekRepo(
  client: Client,
  fullName: string,
  etag?: string,
) {
  const path = fullName.split('/').map(encodeURIComponent).join('/');
  const { status, header, body } = await client.get(
    `${client.bases.apiBase}/repos/${path}/issues?state=all&sort=updated&direction=desc&per_page=1`,
    etag,
  );
  const latest = status === 304 ? etag : header('etag');
  const [item] = latestItemSchema.safeParse(body).data ?? [];
  return {
    etag: latest,
    unchanged: etag !== undefined && latest === etag,
    updatedAt: item ? Date.parse(item.updated_at) : 0,
  };
}
