import { HOURLY_LIMIT } from '../../http/quota';
import { iso, newFormOf } from '../../world/ids';
import type { Context, Fields } from '../resolver';
import { reveal } from '../reveal';
import { actor } from './actors';
import { searchConnection } from './search';

/** Takes an id in either form. */
function byId(id: string, context: Context) {
  const { github, work } = context;
  const newId = newFormOf(id);
  const team = github.teams.find(known => known.id === newId);
  if (team) {
    return actor(team.name);
  }
  const node = github.nodes.get(newId);
  if (node?.type === 'PullRequest') {
    work.pullsById++;
  }
  return reveal(node, `a node with the global id of '${id}'`, context);
}

const Query: Fields<unknown> = {
  node: (_, { id = '' }, context) => byId(id, context),
  nodes: (_, { ids = [] }, context) => ids.map(id => byId(id, context)),
  repository: (_, { owner, name }, context) =>
    reveal(
      context.github.findRepo(`${owner}/${name}`),
      `a Repository with the name '${owner}/${name}'`,
      context,
    ),
  search: (_, args, context) => searchConnection(args, context),
  viewer: (_, __, { token }) => actor(token.login),
  rateLimit: (_, __, context) => (context.github.rateLimits ? context : null),
};

const RateLimit: Fields<Context> = {
  cost: ({ cost }) => cost.points,
  nodeCount: ({ cost }) => cost.nodeCount,
  limit: () => HOURLY_LIMIT,
  remaining: ({ bucket }) => bucket.remaining,
  used: ({ bucket }) => HOURLY_LIMIT - bucket.remaining,
  resetAt: ({ bucket }) => iso(bucket.resetAt),
};

export const rootTypes = { Query, RateLimit };
