import type { Identity, Label } from '../model/item';
import { readCi, type CiResult } from './checks';
import { idsOf, pairNodes, type Answer } from './graph';
import { textOf, toConflict, toLabels } from './mapping';
import type { PollFragment } from './queries/types.generated';

/** Asks, alongside a search or a probe, for what moves no update time. */
export interface PollRequest<Item> {
  items: readonly Item[];
  labelIds: readonly string[];
  statuses: boolean;
}

export interface PollResult<Item> {
  login: string;
  /** Those that could be read. */
  items: {
    item: Item;
    updatedAt: number;
    conflict?: boolean;
    inMergeQueue?: boolean;
    ci?: CiResult;
  }[];
  /** By id. Null for a label that was deleted. */
  labels: Map<string, Label | null>;
}

type WithRow = { row: Identity };

export const pollVariables = (poll: PollRequest<WithRow>) => ({
  polled: idsOf(poll.items.map(({ row }) => row)),
  labels: [...poll.labelIds],
  statuses: poll.statuses,
});

export function readPoll<Item extends WithRow>(
  answer: Answer<PollFragment>,
  poll: PollRequest<Item>,
): PollResult<Item> {
  const items = pairNodes(answer, 'polled', poll.items, 'updatedAt').flatMap(
    ({ subject: item, node, errors }) => {
      if (!node) return [];
      const pull = 'mergeable' in node && {
        conflict: toConflict(node.mergeable),
        inMergeQueue: node.isInMergeQueue,
        ci: readCi(node.commits, errors),
      };
      return [{ item, updatedAt: Date.parse(node.updatedAt), ...pull }];
    },
  );
  const labels: PollResult<Item>['labels'] = new Map();
  for (const { subject: id, node, isGone } of pairNodes(
    answer,
    'labels',
    poll.labelIds,
    'name',
  )) {
    const [label = null] = Object.values(toLabels([node]));
    if (label || isGone) labels.set(id, label);
  }
  return { login: textOf(answer.data.viewer?.login), items, labels };
}
