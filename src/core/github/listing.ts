import { present } from '../model/collections';
import { KINDS, type Identity, type Kind } from '../model/item';
import type { ProblemKind } from '../model/problem';
import type { Feed } from '../model/repository';
import type { Client } from './client';
import { ask, pairNodes, problemIn, type GraphError } from './graph';
import { pollVariables, readPoll, type PollRequest } from './polling';
import { listQuery, probeQuery } from './queries/discovery';
import type { ListQueryVariables } from './queries/types.generated';

export interface Listed extends Identity {
  closed: boolean;
  updatedAt: number;
}

export interface ListPage<Item = Listed> {
  items: Item[];
  /** The first entry's update, or 0 if there is none. Absent if that entry could not be read. */
  newest?: number;
  /** Where the next page starts, if there is one. */
  next?: string;
  /** Some entry could not be read. */
  gap: boolean;
}

/** Null for an entry that is not what the schema promises. */
export function toListed(
  node: Omit<Listed, 'kind' | 'updatedAt'> & { updatedAt: string },
  kind: Kind,
): Listed | null {
  const { id, number, closed } = node;
  const updatedAt = Date.parse(node.updatedAt);
  return id && number > 0 && updatedAt > 0
    ? { id, number, kind, closed, updatedAt }
    : null;
}

export const ofKind = (feeds: readonly Feed[], wanted: Kind) =>
  feeds.filter(({ kind }) => kind === wanted);

export const feedVariables = (feeds: readonly Feed[]) => ({
  prRepos: ofKind(feeds, 'pr').map(({ repo }) => repo.id),
  issueRepos: ofKind(feeds, 'issue').map(({ repo }) => repo.id),
});

/** A fine-grained token can be refused one kind of item and given the other. */
function feedProblem(kind: Kind, errors: GraphError[]): ProblemKind {
  const problem = problemIn(errors);
  const ofList = errors.some(({ path }) => path?.at(-1) === 'items');
  if (problem !== 'refused' || !ofList) return problem;
  return kind === 'pr' ? 'pullsRefused' : 'issuesRefused';
}

/** When each feed last changed: 0 if it has no item, and NaN if its latest item is unreadable. */
export async function probe<Item extends { row: Identity }>(
  client: Client,
  feeds: readonly Feed[],
  poll: PollRequest<Item>,
) {
  const answer = await ask(client, probeQuery, {
    ...feedVariables(feeds),
    ...pollVariables(poll),
  });
  const newest = KINDS.flatMap(kind =>
    pairNodes(answer, kind, ofKind(feeds, kind), 'items').map(
      ({ subject: feed, node, errors }) => {
        const nodes = node?.items?.nodes;
        if (!nodes) return { feed, found: feedProblem(kind, errors) };
        const found = nodes.length && Date.parse(nodes[0]?.updatedAt ?? '');
        return { feed, found };
      },
    ),
  );
  return { newest, polled: readPoll(answer, poll) };
}

const LISTS = {
  all: { order: 'UPDATED_AT' },
  // By creation, so that no item moves between pages while they are read.
  open: { order: 'CREATED_AT', prStates: ['OPEN'], issueStates: ['OPEN'] },
} satisfies Record<string, Partial<ListQueryVariables>>;

export interface PageRequest {
  of: keyof typeof LISTS;
  /** It belongs to one list only. */
  cursor?: string;
}

/** One page of each feed, newest first. */
export async function listItems(
  client: Client,
  feeds: readonly Feed[],
  { of, cursor }: PageRequest,
  first: number,
): Promise<{ feed: Feed; found: ListPage | ProblemKind }[]> {
  const answer = await ask(client, listQuery, {
    ...LISTS[of],
    ...feedVariables(feeds),
    first,
    after: cursor,
  });
  return KINDS.flatMap(kind =>
    pairNodes(answer, kind, ofKind(feeds, kind), 'items').map(
      ({ subject: feed, node, errors }) => {
        if (!node?.items?.nodes)
          return { feed, found: feedProblem(kind, errors) };
        const { nodes, pageInfo } = node.items;
        const entries = nodes.map(one => one && toListed(one, kind));
        const newest = entries.length && entries[0]?.updatedAt;
        const next = (pageInfo.hasNextPage && pageInfo.endCursor) || undefined;
        return {
          feed,
          found: {
            items: present(entries),
            newest,
            next,
            gap: entries.includes(null),
          },
        };
      },
    ),
  );
}
