import { chunk } from 'es-toolkit/array';
import { KINDS, type Label } from '../model/item';
import { TrackerError, type ProblemKind } from '../model/problem';
import type { Feed, RepoFacts, Repository } from '../model/repository';
import type { Client } from './client';
import { ask, idsOf, IDS_PER_FIELD, pairNodes, problemIn } from './graph';
import { feedVariables, ofKind } from './listing';
import { toFacts, toLabels } from './mapping';
import { existQuery, findRepoQuery, reposQuery } from './queries/repos';

interface RepoDetails {
  facts: RepoFacts;
  labels: Record<string, Label>;
}

interface RepoAnswers {
  details: { repo: Repository; found: RepoDetails | ProblemKind }[];
  /** The number of open items in each counted feed that could be read. */
  counts: { feed: Feed; open: number }[];
}

/** What some repositories are now. */
export async function readRepos(
  client: Client,
  repos: readonly Repository[],
  also: { counted?: Feed[]; labels?: boolean; after?: string | null } = {},
): Promise<RepoAnswers> {
  const { counted = [], labels = false, after } = also;
  const answer = await ask(client, reposQuery, {
    ids: idsOf(repos),
    ...feedVariables(counted),
    labels,
    after,
  });
  const details: RepoAnswers['details'] = [];
  for (const { subject: repo, node, errors } of pairNodes(
    answer,
    'nodes',
    repos,
    'fullName',
  )) {
    if (!node || errors.length > 0) {
      details.push({ repo, found: problemIn(errors) });
      continue;
    }
    const page = node.labels?.pageInfo;
    const rest = page?.hasNextPage
      ? await readRepos(client, [repo], { labels, after: page.endCursor })
      : undefined;
    const later = rest?.details[0]?.found;
    const found =
      typeof later === 'string'
        ? later
        : {
            facts: toFacts(node),
            labels: { ...toLabels(node.labels?.nodes), ...later?.labels },
          };
    details.push({ repo, found });
  }
  const counts = KINDS.flatMap(kind =>
    pairNodes(answer, kind, ofKind(counted, kind), 'items').flatMap(
      ({ subject: feed, node }) =>
        node?.items ? [{ feed, open: node.items.totalCount }] : [],
    ),
  );
  return { details, counts };
}

export async function findRepo(client: Client, fullName: string) {
  const [owner = '', name = ''] = fullName.split('/');
  const { data, errors } = await ask(client, findRepoQuery, { owner, name });
  if (!data.repository) throw new TrackerError(problemIn(errors));
  return toFacts(data.repository);
}

export const NODES_PER_LOOK = 5 * IDS_PER_FIELD;

/** Those of some items and comments that have been deleted, moved or hidden. */
export async function findGone<Node extends { id: string }>(
  client: Client,
  nodes: readonly Node[],
) {
  const parts = chunk(nodes, IDS_PER_FIELD);
  const [a = [], b = [], c = [], d = [], e = []] = parts.map(idsOf);
  const answer = await ask(client, existQuery, { a, b, c, d, e });
  return (['a', 'b', 'c', 'd', 'e'] as const).flatMap((alias, index) =>
    pairNodes(answer, alias, parts[index] ?? [], 'id')
      .filter(({ subject, node, isGone }) =>
        node
          ? node.id !== subject.id ||
            ('isMinimized' in node && node.isMinimized)
          : isGone,
      )
      .map(({ subject }) => subject),
  );
}
