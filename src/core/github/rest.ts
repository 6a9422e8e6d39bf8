import type { components } from '@octokit/openapi-types';
import * as v from 'valibot';
import { kindOf, TrackerError } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import type { Client } from './client';
import { readRestList, type RestPage } from './restList';

type Schemas = components['schemas'];

const userSchema = v.object({
  login: v.pipe(v.string(), v.nonEmpty()),
  node_id: v.string(),
}) satisfies v.GenericSchema<Pick<Schemas['public-user'], 'login' | 'node_id'>>;

const restRepoSchema = v.object({
  id: v.number(),
  node_id: v.string(),
  full_name: v.string(),
  fork: v.boolean(),
  archived: v.optional(v.boolean()),
}) satisfies v.GenericSchema<
  Pick<
    Schemas['minimal-repository'],
    'id' | 'node_id' | 'full_name' | 'fork' | 'archived'
  >
>;

const repoSchema = v.pipe(
  restRepoSchema,
  v.transform((repo): RepoFacts => ({
    id: repo.node_id,
    databaseId: repo.id,
    fullName: repo.full_name,
    isFork: repo.fork,
    isArchived: repo.archived === true,
  })),
);

export async function readAccount(client: Client) {
  const reply = await client
    .get(`${client.bases.apiBase}/user`)
    .catch(error => {
      const answered = ['notFound', 'moved', 'badReply'].includes(
        kindOf(error),
      );
      throw answered ? new TrackerError('notGitHub') : error;
    });
  const user = reply.body;
  if (!v.is(userSchema, user)) throw new TrackerError('notGitHub');
  return { login: user.login, userId: user.node_id };
}

export const readWatchList = (
  client: Client,
  earlier: readonly RestPage<RepoFacts>[],
) => readRestList(client, '/user/subscriptions', repoSchema, earlier);
