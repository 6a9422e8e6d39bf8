import { HOURLY_LIMIT } from '../../http/quota';
import { canSee, SSO_MESSAGE } from '../../http/tokens';
import { iso } from '../../world/ids';
import type { Repo } from '../../world/repo';
import type { WorldNode } from '../../world/world';
import { unlessRefused } from '../connection';
import { Refusal } from '../errors';
import type { Context, Fields } from '../resolver';
import { actor } from './actors';
import { isShownTo } from './posts';

function repoOf(node: WorldNode): Repo {
  if (node.type === 'Repository') {
    return node;
  }
  return 'repo' in node ? node.repo : node.item.repo;
}

/** What the caller gets on asking for a node that is known as `description`. */
export function reveal(
  node: WorldNode | undefined,
  description: string,
  context: Context,
): WorldNode | Refusal | null {
  const exists =
    node &&
    canSee(context.token, repoOf(node)) &&
    (node.type === 'Repository' || isShownTo(context, node));
  if (!exists) {
    return new Refusal('NOT_FOUND', `Could not resolve to ${description}.`);
  }
  const { blocked, ssoHidden } = repoOf(node);
  if (blocked || ssoHidden) {
    const message = blocked ? 'Repository access blocked' : SSO_MESSAGE;
    return new Refusal('FORBIDDEN', message);
  }
  return context.spoiler.strikes(node.id, 'omit')
    ? null
    : unlessRefused(node, context);
}

const byId = (id: string, context: Context) =>
  reveal(
    context.github.nodes.get(id),
    `a node with the global id of '${id}'`,
    context,
  );

const Query: Fields<unknown> = {
  node: (_, { id = '' }, context) => byId(id, context),
  nodes: (_, { ids = [] }, context) => ids.map(id => byId(id, context)),
  repository: (_, { owner, name }, context) =>
    reveal(
      context.github.findRepo(`${owner}/${name}`),
      `a Repository with the name '${owner}/${name}'`,
      context,
    ),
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
