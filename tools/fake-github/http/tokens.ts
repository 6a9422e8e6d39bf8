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
}

export const SSO_MESSAGE =
  'Resource protected by organization SAML enforcement. You must grant your Personal Access token access to this organization.';

export const TOKEN_REFUSED = 'Resource not accessible by personal access token';

/** A private repository does not exist for a token that lacks `repo`. */
export function canSee(token: Token | undefined, repo: Repo): boolean {
  if (!repo.private) {
    return true;
  }
  return token !== undefined && (token.scopes?.includes('repo') ?? true);
}
