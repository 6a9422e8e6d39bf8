import type { Repo } from '../world/repo';

export interface Token {
  value: string;
  login: string;
  /** Null for a fine-grained token, which sends no `X-OAuth-Scopes`. */
  scopes: string[] | null;
  /**
   * What a token that may not read check runs is refused on a commit that has
   * some: the whole rollup, or only those entries of `contexts`.
   */
  checks: 'readable' | 'rollupRefused' | 'runsRefused';
  /** False for a fine-grained token without the Watching permission. */
  watchList: boolean;
  /** False for a token that is refused `/user/teams`. */
  teams: boolean;
  /** False for a fine-grained token without the Issues permission. */
  issues: boolean;
}

export const SSO_MESSAGE =
  'Resource protected by organization SAML enforcement. You must grant your Personal Access token access to this organization.';

export const TOKEN_REFUSED = 'Resource not accessible by personal access token';

/** Why the owner's IP allow list refuses the caller, if it does. */
export function allowListRefusal({ world, owner }: Repo): string | undefined {
  return world.ipAllowLists.includes(owner)
    ? `Although you appear to have the correct authorization credentials, the \`${owner}\` organization has an IP allow list enabled, and your IP address is not permitted to access this resource.`
    : undefined;
}

/** A private repository does not exist for a token that lacks `repo`. */
export function canSee(token: Token | undefined, repo: Repo): boolean {
  if (!repo.private) {
    return true;
  }
  return token !== undefined && (token.scopes?.includes('repo') ?? true);
}
