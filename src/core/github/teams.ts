import * as v from 'valibot';
import { present, unlessEmpty } from '../model/collections';
import { ignoring, REFUSALS } from '../model/problem';
import type { Client } from './client';
import { readRestList, type RestPage } from './restList';
import type { Fetched } from './toItem';

export interface Team {
  id: string;
  /** `org/team` */
  name: string;
}

/** It goes into searches, where anything more could add a term. */
const slug = v.pipe(v.string(), v.regex(/^[\w.-]+$/));
const teamSchema = v.object({ node_id: v.string(), slug });

/** A team of the user's, followed by its parent, whose requests and mentions reach it too. */
const membershipSchema = v.pipe(
  v.object({
    ...teamSchema.entries,
    organization: v.object({ login: slug }),
    parent: v.nullish(teamSchema),
  }),
  v.transform(team =>
    present([team, team.parent]).map((each): Team => ({
      id: each.node_id,
      name: `${team.organization.login}/${each.slug}`,
    })),
  ),
);

export const readMyTeams = (
  client: Client,
  earlier: readonly RestPage<Team[]>[],
) => readRestList(client, '/user/teams', membershipSchema, earlier);

const requestedSchema = v.object({ teams: v.array(teamSchema) });

async function readRequestedTeams(client: Client, { repo, row }: Fetched) {
  const [owner, name] = repo.fullName.split('/').map(encodeURIComponent);
  const reply = await client
    .get(
      `${client.bases.apiBase}/repos/${owner}/${name}/pulls/${row.number}/requested_reviewers`,
    )
    .catch(ignoring(...REFUSALS, 'moved', 'rateLimited'));
  const requested = reply?.body;
  return v.is(requestedSchema, requested)
    ? requested.teams.map(team => `${owner}/${team.slug}`)
    : undefined;
}

/**
 * Puts the names of the teams that are asked to review on an item's row. GraphQL gives at most their
 * ids, so with `mayAsk`, REST is asked about those that are not in `names`, which learns from it.
 */
export async function nameTeams(
  client: Client,
  item: Fetched,
  names: Record<string, string>,
  mayAsk: boolean,
) {
  const { pull } = item.row;
  if (!pull || item.teamIds.length === 0) return;
  let teams = present(item.teamIds.map(id => id && names[id]));
  const unnamed = item.teamIds.filter(id => !id || !names[id]);
  if (unnamed.length > 0 && mayAsk) {
    const all = (await readRequestedTeams(client, item)) ?? teams;
    const [id] = unnamed;
    const [name, ...others] = all.filter(team => !teams.includes(team));
    if (id && name && unnamed.length === 1 && others.length === 0)
      names[id] = name;
    teams = all;
  }
  pull.requested = unlessEmpty([...(pull.requested ?? []), ...teams.sort()]);
  pull.unnamedTeams =
    Math.max(0, item.teamIds.length - teams.length) || undefined;
  for (const action of item.actions) {
    action.target &&= names[action.target] ?? action.target;
  }
}
