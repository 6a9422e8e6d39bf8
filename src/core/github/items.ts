import type { Kind } from '../model/item';
import { kindOf, type ProblemKind } from '../model/problem';
import { covers } from '../model/scope';
import type { Server } from '../model/server';
import type { Comment } from '../model/thread';
import { isCiError, readCi } from './checks';
import type { Client } from './client';
import { commentReader } from './comments';
import { ask, idsOf, pairNodes, problemIn, type GraphError } from './graph';
import { closedByQuery, itemsQuery } from './queries/items';
import type { IssueFragment, PullFragment } from './queries/types.generated';
import { toItem, toLinks, type Fetched } from './toItem';

export interface Wanted {
  id: string;
  kind: Kind;
  /** Comments that may stand in for older pages. */
  stored: Comment[];
}

interface Options {
  server: Server;
  scope: number;
  /** Whether to ask who merged, closed or assigned. */
  events: boolean;
}

/** A team or a linked item that the token may not see takes nothing from the item itself. */
const DISPENSABLE = ['reviewRequests', 'target', 'closingIssuesReferences'];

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
      subject.opening.links = toLinks(node?.closers, 'closedBy', serverId);
    }
  } catch (error) {
    if (kindOf(error) !== 'refused') throw error;
    client.lacksClosedBy = true;
  }
}

/** Reads items whole. Gives each one's data, or why it could not be read, by id. */
export async function fetchItems(
  client: Client,
  wanted: readonly Wanted[],
  { server, scope, events }: Options,
) {
  const comments = covers(scope, 'comments');
  const beta = covers(scope, 'reviews');
  const links = covers(scope, 'links');
  const pulls = wanted.filter(({ kind }) => kind === 'pr');
  const issues = wanted.filter(({ kind }) => kind === 'issue');
  const answer = await ask(client, itemsQuery, {
    pulls: idsOf(pulls),
    issues: idsOf(issues),
    statuses: covers(scope, 'statuses'),
    labels: covers(scope, 'labels'),
    reviews: comments || beta,
    comments,
    beta,
    links,
    events,
  });

  const reader = commentReader(client, { comments, beta });
  const results = new Map<string, Fetched | ProblemKind>();
  const withThreads: Fetched[] = [];

  async function read(
    node: PullFragment | IssueFragment,
    { id, stored }: Wanted,
  ) {
    const pull = 'isDraft' in node ? node : undefined;
    const conversation = node.comments
      ? await reader.conversation(id, node.comments, stored)
      : [];
    const reviews = pull?.reviews ? await reader.reviews(id, pull.reviews) : [];
    const item = toItem(node, [...conversation, ...reviews], server);
    if (pull?.reviewThreads?.totalCount) withThreads.push(item);
    return item;
  }

  for (const { subject, node, errors } of [
    ...pairNodes(answer, 'pr', pulls, 'number'),
    ...pairNodes(answer, 'issue', issues, 'number'),
  ]) {
    if (!node || errors.some(spoilsItem)) {
      results.set(subject.id, problemIn(errors));
      continue;
    }
    try {
      const item = await read(node, subject);
      if ('isDraft' in node) item.ci = readCi(node, errors);
      results.set(subject.id, item);
    } catch (error) {
      if (!ITEM_FAULTS.includes(kindOf(error))) throw error;
      results.set(subject.id, kindOf(error));
    }
  }

  const isReview = ({ type }: Comment) => type === 'review';
  const inline = await reader.inline(
    withThreads.flatMap(item => item.comments.filter(isReview)),
  );
  for (const item of withThreads) {
    if (
      item.comments.some(review => isReview(review) && !inline.has(review.id))
    ) {
      results.set(item.row.id, 'badReply');
    }
    item.comments = item.comments.flatMap(comment => [
      comment,
      ...(inline.get(comment.id) ?? []),
    ]);
  }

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
