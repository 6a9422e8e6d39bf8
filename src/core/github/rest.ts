import type { components } from '@octokit/openapi-types';
import { z } from 'zod';
import { kindOf, TrackerError } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import type { Client } from './client';
import { readRestList, type RestPage } from './restList';

type Schemas = components['schemas'];

const userSchema = z.object({
  login: z.string().min(1),
  node_id: z.string(),
}) satisfies z.ZodType<Pick<Schemas['public-user'], 'login' | 'node_id'>>;

const restRepoSchema = z.object({
  id: z.number(),
  node_id: z.string(),
  full_name: z.string(),
  fork: z.boolean(),
  archived: z.boolean().optional(),
}) satisfies z.ZodType<
  Pick<
    Schemas['minimal-repository'],
    'id' | 'node_id' | 'full_name' | 'fork' | 'archived'
  >
>;

const repoSchema = restRepoSchema.transform((repo): RepoFacts => ({
  id: repo.node_id,
  databaseId: repo.id,
  fullName: repo.full_name,
  isFork: repo.fork,
  isArchived: repo.archived === true,
}));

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

export const readWatchList = (
  client: Client,
  earlier: readonly RestPage<RepoFacts>[],
) => readRestList(client, '/user/subscriptions', repoSchema, earlier);
