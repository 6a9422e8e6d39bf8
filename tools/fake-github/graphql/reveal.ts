import { allowListRefusal, canSee, SSO_MESSAGE } from '../http/tokens';
import type { Post } from '../world/post';
import type { Repo } from '../world/repo';
import type { WorldNode } from '../world/world';
import { unlessRefused } from './connection';
import { Refusal } from './errors';
import type { Context } from './resolver';

/** A pending review and its comments are seen by their author alone. */
export function isShownTo({ token }: Context, post: Post): boolean {
  return post.publishedAt !== null || post.author === token.login;
}

function repoOf(node: WorldNode): Repo {
  if (node.type === 'Repository') {
    return node;
  }
  return 'repo' in node ? node.repo : node.item.repo;
}

function whyForbidden(repo: Repo): string | undefined {
  if (repo.blocked) {
    return 'Repository access blocked';
  }
  return repo.ssoHidden ? SSO_MESSAGE : allowListRefusal(repo);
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
    (!('author' in node) || isShownTo(context, node));
  if (!exists) {
    return new Refusal('NOT_FOUND', `Could not resolve to ${description}.`);
  }
  const message = whyForbidden(repoOf(node));
  if (message) {
    return new Refusal('FORBIDDEN', message);
  }
  return context.spoiler.strikes(node.id, 'omit')
    ? null
    : unlessRefused(node, context);
}
