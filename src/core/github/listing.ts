import { present } from '../model/collections';
import { KINDS, type Kind } from '../model/item';
import type { ProblemKind } from '../model/problem';
import type { Client } from './client';
import { ask, pairNodes, problemIn } from './graph';
import { listQuery } from './queries/repos';
import type { ListQueryVariables } from './queries/types.generated';

export interface Listed {
  id: string;
  number: number;
  updatedAt: number;
}

export interface ListPage {
  items: Listed[];
  total: number;
  /** Where the next page starts, if there is one. */
  next: string | null;
  /** Some entry could not be read. */
  partial: boolean;
}

const STATES = {
  open: { prStates: ['OPEN'], issueStates: ['OPEN'] },
  closed: { prStates: ['CLOSED', 'MERGED'], issueStates: ['CLOSED'] },
  changed: {},
} satisfies Record<string, Partial<ListQueryVariables>>;

/** One page of each list, latest update first. A cursor belongs to one list only. */
export async function listItems<
  List extends { repo: { id: string }; kind: Kind },
>(
  client: Client,
  lists: readonly List[],
  which: keyof typeof STATES,
  after: string | null,
): Promise<{ list: List; page: ListPage | ProblemKind }[]> {
  const ofKind = (wanted: Kind) => lists.filter(({ kind }) => kind === wanted);
  const answer = await ask(client, listQuery, {
    ...STATES[which],
    prRepos: ofKind('pr').map(({ repo }) => repo.id),
    issueRepos: ofKind('issue').map(({ repo }) => repo.id),
    // A list that stops at a time usually ends within its first few entries.
    first: which === 'open' || after ? 100 : 20,
    after,
  });
  return KINDS.flatMap(kind =>
    pairNodes(answer, kind, ofKind(kind), 'items').map(
      ({ subject: list, node, errors }) => {
        if (!node?.items?.nodes) return { list, page: problemIn(errors) };
        const { nodes, pageInfo, totalCount } = node.items;
        const items = present(nodes)
          .map(entry => ({ ...entry, updatedAt: Date.parse(entry.updatedAt) }))
          .filter(
            ({ id, number, updatedAt }) => id && number > 0 && updatedAt > 0,
          );
        const next = pageInfo.hasNextPage ? pageInfo.endCursor : null;
        return {
          list,
          page: {
            items,
            total: totalCount,
            next,
            partial: items.length < nodes.length,
          },
        };
      },
    ),
  );
}
