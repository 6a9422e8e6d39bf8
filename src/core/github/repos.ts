import { chunks, present } from '../model/collections';
import { KINDS, type Kind, type Label } from '../model/item';
import { TrackerError, type ProblemKind } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import { readCi } from './checks';
import type { Client } from './client';
import { ask, idsOf, pairNodes, problemIn, timeOf } from './graph';
import { textOf, toConflict, toLabels } from './mapping';
import { existQuery } from './queries/comments';
import { censusQuery, findRepoQuery, probeQuery } from './queries/repos';
import type { FactsFragment } from './queries/types.generated';

interface Identified {
  id: string;
}

/** The latest update of each kind, or 0 where there is no item. */
export type Newest = Record<Kind, number>;

/** In one request: when each repository last changed, and each pull request's CI and conflict, which move no time. */
export async function probe<Repo extends Identified, Pull extends Identified>(
  client: Client,
  repos: readonly Repo[],
  pulls: readonly Pull[],
  statuses: boolean,
) {
  const variables = { repos: idsOf(repos), pulls: idsOf(pulls), statuses };
  const answer = await ask(client, probeQuery, variables);
  return {
    login: textOf(answer.data.viewer?.login),
    repos: pairNodes(answer, 'repos', repos, 'pr').map(
      ({ subject, node, errors }) => {
        if (!node || errors.length > 0)
          return { repo: subject, found: problemIn(errors) };
        const [pr = 0, issue = 0] = KINDS.map(kind => {
          const latest = node[kind]?.nodes?.[0];
          return latest ? timeOf(latest.updatedAt) : 0;
        });
        return { repo: subject, found: { pr, issue } satisfies Newest };
      },
    ),
    pulls: pairNodes(answer, 'pulls', pulls, 'mergeable').flatMap(
      ({ subject, node, errors }) =>
        node
          ? [
              {
                pull: subject,
                conflict: toConflict(node.mergeable),
                ci: readCi(node, errors),
              },
            ]
          : [],
    ),
  };
}

const toFacts = ({
  id,
  fullName,
  isFork,
  isArchived,
}: FactsFragment): RepoFacts => ({
  id: textOf(id),
  fullName: textOf(fullName),
  isFork,
  isArchived,
});

export interface Census {
  facts: RepoFacts;
  open: Record<Kind, number>;
  labels: Record<string, Label>;
}

/** What a repository is now: its name, how many items are open, and all its labels. */
export async function takeCensus<Repo extends Identified>(
  client: Client,
  repos: readonly Repo[],
  labels: boolean,
  after: string | null = null,
): Promise<{ repo: Repo; found: Census | ProblemKind }[]> {
  const answer = await ask(client, censusQuery, {
    ids: idsOf(repos),
    labels,
    after,
  });
  const results = [];
  for (const { subject: repo, node, errors } of pairNodes(
    answer,
    'nodes',
    repos,
    'pr',
  )) {
    if (!node || errors.length > 0) {
      results.push({ repo, found: problemIn(errors) });
      continue;
    }
    const page = node.labels?.pageInfo;
    const [rest] = page?.hasNextPage
      ? await takeCensus(client, [repo], labels, page.endCursor)
      : [];
    const found =
      typeof rest?.found === 'string'
        ? rest.found
        : {
            facts: toFacts(node),
            open: { pr: node.pr.totalCount, issue: node.issue.totalCount },
            labels: { ...toLabels(node.labels?.nodes), ...rest?.found.labels },
          };
    results.push({ repo, found });
  }
  return results;
}

export async function findRepo(
  client: Client,
  name: { owner: string; name: string },
) {
  const { data, errors } = await ask(client, findRepoQuery, name);
  if (!data.repository) throw new TrackerError(problemIn(errors));
  return toFacts(data.repository);
}

export const EXIST_BATCH = 500;

/** Those of some nodes that GitHub says are no more. */
export async function findGone<Node extends Identified>(
  client: Client,
  nodes: readonly Node[],
) {
  const parts = chunks(nodes, 100);
  const [a = [], b = [], c = [], d = [], e = []] = parts.map(idsOf);
  const answer = await ask(client, existQuery, { a, b, c, d, e });
  return (['a', 'b', 'c', 'd', 'e'] as const).flatMap((alias, index) =>
    pairNodes(answer, alias, present(parts[index]), 'id')
      .filter(({ node, errors }) => !node && problemIn(errors) === 'notFound')
      .map(({ subject }) => subject),
  );
}
