import { present, unlessEmpty } from '../model/collections';
import type { Reaction } from '../model/conversation';
import { flag, type Label } from '../model/item';
import { TrackerError } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import type {
  FactsFragment,
  LabelFieldsFragment,
  ReactionsFragment,
} from './queries/types.generated';

/** Refuses what the schema promises to be text and is not, before it can reach storage or a screen. */
export function textOf(value: string) {
  if (typeof value !== 'string') throw new TrackerError('badReply', 'no text');
  return value;
}

export const toAuthor = (
  actor: { __typename: string; login: string } | null,
) => ({
  author: textOf(actor?.login ?? 'ghost'),
  bot: flag(actor?.__typename === 'Bot'),
});

export const toReactions = ({
  reactionGroups,
}: ReactionsFragment): Reaction[] | undefined =>
  unlessEmpty(
    present(reactionGroups)
      .map(({ content, reactors }) => ({ content, count: reactors.totalCount }))
      .filter(({ count }) => count > 0),
  );

export const toFacts = (node: FactsFragment): RepoFacts => ({
  id: textOf(node.id),
  databaseId: node.databaseId ?? undefined,
  fullName: textOf(node.fullName),
  isFork: node.isFork,
  isArchived: node.isArchived,
});

const PLAIN_LABEL = 'ededed';

export const toLabels = (
  nodes: readonly (LabelFieldsFragment | null)[] | null | undefined,
): Record<string, Label> =>
  Object.fromEntries(
    present(nodes).map(({ id, name, color, description }) => [
      id,
      {
        name: textOf(name),
        color: /^[\da-f]{6}$/i.test(color) ? color : PLAIN_LABEL,
        description: description ?? '',
      },
    ]),
  );

/** False while GitHub knows of no conflict, and undefined while it has not yet worked that out. */
export const toConflict = (mergeable: string) =>
  mergeable === 'UNKNOWN' ? undefined : mergeable === 'CONFLICTING';
