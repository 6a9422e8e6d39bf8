import type { Repo } from '../world/repo';
import type { World } from '../world/world';
import { testFor } from './qualifiers';

const SORT = /^sort:updated(-desc|-asc)?$/;

/** Every match in `repos`, by the index as it was `searchLag` ago. */
export function search(
  world: World,
  repos: Repo[],
  query: string,
  viewer: string,
): Repo['items'] {
  const terms = query
    .trim()
    .split(/\s+/)
    .map(term => term.replace(/:@me$/, `:${viewer}`));
  const isQuick = (term: string) => Number(/^(is|updated):/.test(term));
  const tests = terms
    .filter(term => !SORT.test(term))
    .sort((a, b) => isQuick(b) - isQuick(a))
    .map(term => testFor(term, world));
  const time = world.searchLag > 0 ? world.now() - world.searchLag : Infinity;
  const sort = terms.find(term => SORT.test(term));
  const sign = sort === 'sort:updated-asc' ? 1 : -1;

  const hits = [];
  for (const repo of repos) {
    for (const item of repo.hasIssues ? repo.items : repo.pulls) {
      const entry = world.searchIndex.entryAt(item, time);
      if (entry && tests.every(test => test(entry, item))) {
        hits.push({ item, rank: sort ? entry.updatedAt : 0 });
      }
    }
  }
  return hits
    .sort((a, b) => sign * (a.rank - b.rank || a.item.serial - b.item.serial))
    .map(hit => hit.item);
}
