import { canSee, TOKEN_REFUSED } from '../../http/tokens';
import { search } from '../../search/search';
import type { Repo } from '../../world/repo';
import { connection, type Connection } from '../connection';
import { Refusal, unsupported } from '../errors';
import type { Args, Context, Fields } from '../resolver';
import { reveal } from '../reveal';

/** `serial` is the place in the results, since a search's cursors are offsets. */
interface Results extends Connection<{
  serial: number;
  item: Repo['items'][number];
}> {
  count: number;
}

export function searchConnection(
  args: Args,
  { github, token }: Context,
): Results | Refusal {
  if (args.type !== 'ISSUE') {
    unsupported(`a search of type ${args.type}`);
  }
  if (github.searchRefused) {
    return new Refusal('FORBIDDEN', TOKEN_REFUSED);
  }
  const repos = github.repos.filter(
    repo =>
      canSee(token, repo) &&
      !repo.blocked &&
      !(repo.ssoHidden && github.ssoSearchHits === 'dropped'),
  );
  const items = search(github, repos, args.query ?? '', token.login);
  const rows = items
    .slice(0, github.searchCap)
    .map((item, serial) => ({ item, serial }));
  return { ...connection(rows, args), count: items.length };
}

const SearchResultItemConnection: Fields<Results> = {
  issueCount: results => results.count,
  pageInfo: results => results,
  nodes: ({ page }, _, context) =>
    page.map(({ node }) => reveal(node.item, 'a search result', context)),
};

export const searchTypes = { SearchResultItemConnection };
