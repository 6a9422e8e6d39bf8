import type { Comment } from '../model/conversation';
import type { Identity } from '../model/item';
import { kindOf, type ProblemKind } from '../model/problem';
import { covers } from '../model/scope';
import type { Server } from '../model/server';
import { isCiError, completeCheckList, readCi } from './checks';
import type { Client } from './client';
import { commentReader } from './comments';
import { toExtras } from './extras';
import { ask, idsOf, pairNodes, problemIn, type GraphError } from './graph';
import { closedByQuery, itemsQuery } from './queries/items';
import type {
  CheckListFragment,
  CiFragment,
  IssueExtrasFragment,
  IssueFragment,
  PullExtrasFragment,
  PullFragment,
} from './queries/types.generated';
import { nameTeams } from './teams';
import { addInlineComments, type ReviewedPull } from './threads';
import { toItem, toLinks, type Fetched } from './toItem';

interface ItemRequest extends Pick<Identity, 'id' | 'kind'> {
  /** Comments that may stand in for older pages. */
  stored: Comment[];
}

interface FetchOptions {
  server: Server;
  scope: number;
  /** Adds what is read only for an item that the user opens: reactions, every check and its extras. */
  opened: boolean;
  /** By node id. Names that are learnt on the way are added. */
  teamNames: Record<string, string>;
}

/** A team, a linked item or a file that the token may not see takes nothing from the item itself. */
const DISPENSABLE = [
  'reviewRequests',
  'timelineItems',
  'closingIssuesReferences',
  'entries',
  'files',
];

const spoilsItem = (error: GraphError) =>
  !isCiError(error) && !DISPENSABLE.some(field => error.path?.includes(field));

/** What mapping one item can throw. Anything else is the connection's fault and ends the batch. */
const ITEM_FAULTS: ProblemKind[] = ['badReply', 'tooLarge', 'unexpected'];

async function addClosers(client: Client, issues: Fetched[], serverId: string) {
  try {
    const ids = idsOf(issues.map(({ row }) => row));
    const answer = await ask(client, closedByQuery, { ids });
    for (const { subject, node } of pairNodes(
      answer,
      'nodes',
      issues,
      'closers',
    )) {
      subject.description.links = toLinks(node?.closers, 'closedBy', serverId);
    }
  } catch (error) {
    if (kindOf(error) !== 'refused') throw error;
    client.lacksClosedBy = true;
  }
}

/** Reads items whole. Gives each one's data, or why it could not be read, by id. */
export async function fetchItems(
  client: Client,
  requests: readonly ItemRequest[],
  { server, scope, opened, teamNames }: FetchOptions,
) {
  const parts = {
    comments: covers(scope, 'comments'),
    timeline: covers(scope, 'timeline'),
    reactions: opened && covers(scope, 'reviews'),
  };
  const statuses = covers(scope, 'statuses');
  const links = covers(scope, 'links');
  const pulls = requests.filter(({ kind }) => kind === 'pr');
  const issues = requests.filter(({ kind }) => kind === 'issue');
  const answer = await ask(client, itemsQuery, {
    ...parts,
    pulls: idsOf(pulls),
    issues: idsOf(issues),
    statuses,
    checks: opened && statuses,
    labels: covers(scope, 'labels'),
    reviews: parts.comments || covers(scope, 'reviews'),
    links,
    opened,
  });

  const reader = commentReader(client, parts);
  const results = new Map<string, Fetched | ProblemKind>();
  const reviewed: ReviewedPull[] = [];

  async function read(
    node:
      | (PullFragment &
          Partial<CiFragment & CheckListFragment & PullExtrasFragment>)
      | (IssueFragment & Partial<IssueExtrasFragment>),
    errors: GraphError[],
    { id, stored }: ItemRequest,
  ) {
    const comments = node.comments
      ? await reader.conversation(id, node.comments, stored)
      : [];
    const item = toItem(node, comments, server);
    if (!('isDraft' in node))
      return { ...item, extras: toExtras(node, item, teamNames) };
    if (node.reviews)
      comments.push(...(await reader.reviews(id, node.reviews)));
    item.ci = node.checks
      ? await completeCheckList(client, id, node.checks, errors)
      : readCi(node.commits, errors);
    await nameTeams(client, item, teamNames, parts.timeline);
    const threadCount = node.reviewThreads?.totalCount;
    if (threadCount) reviewed.push({ id, threadCount, comments });
    return { ...item, extras: toExtras(node, item, teamNames) };
  }

  for (const { subject, node, errors } of [
    ...pairNodes(answer, 'pr', pulls, 'number'),
    ...pairNodes(answer, 'issue', issues, 'number'),
  ]) {
    try {
      const spoilt = !node || errors.some(spoilsItem);
      results.set(
        subject.id,
        spoilt ? problemIn(errors) : await read(node, errors, subject),
      );
    } catch (error) {
      if (!ITEM_FAULTS.includes(kindOf(error))) throw error;
      results.set(subject.id, kindOf(error));
    }
  }
  await addInlineComments(client, reviewed, parts.reactions);

  const fetched = [...results.values()].filter(
    result => typeof result !== 'string',
  );
  fetched.forEach(item => item.comments.sort((a, b) => a.at - b.at));
  const fetchedIssues = fetched.filter(({ row }) => row.kind === 'issue');
  if (links && fetchedIssues.length > 0 && !client.lacksClosedBy) {
    await addClosers(client, fetchedIssues, server.id);
  }
  return results;
}
