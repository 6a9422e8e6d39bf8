import { partition } from 'es-toolkit/array';
import { largest, present } from '../model/collections';
import type { Identity } from '../model/item';
import { TrackerError } from '../model/problem';
import type { RepoFacts } from '../model/repository';
import type { Server } from '../model/server';
import type { Client } from './client';
import { ask } from './graph';
import {
  toListed,
  type Listed,
  type ListPage,
  type PageRequest,
} from './listing';
import { toFacts } from './mapping';
import { pollVariables, readPoll, type PollRequest } from './polling';
import { searchQuery } from './queries/discovery';
import type { HitsFragment } from './queries/types.generated';

export type Hit = Listed & { repo: RepoFacts };

export interface Search extends PageRequest {
  terms: string;
  /** Leaves out what was last updated before this server time. */
  from?: number;
}

/** The terms of the searches that together find all that involves the user. Each names a kind, as GitHub demands of some tokens. */
export function searchTermsFor({ teams, teamsOff }: Server) {
  const [off, on] = partition(teams, team => teamsOff.includes(team));
  const exceptOff = off.map(team => ` -team-review-requested:${team}`).join('');
  const main = [
    'is:pr involves:@me',
    'is:issue involves:@me',
    'is:pr reviewed-by:@me',
    `is:pr review-requested:@me${exceptOff}`,
  ];
  const ofTeams = on.flatMap(team => [
    `is:pr team:${team}`,
    `is:issue team:${team}`,
  ]);
  // What is asked of a team that is off can also be asked of the user, or of another team.
  if (off.length > 0) {
    main.push('is:pr user-review-requested:@me');
    ofTeams.push(...on.map(team => `is:pr team-review-requested:${team}`));
  }
  return { main, ofTeams };
}

/** GitHub gives 1,000 results at most, so a longer list goes on as a new search that ends at `until`. */
interface SearchCursor {
  after?: string | null;
  until?: number;
  read: number;
}

const decodeCursor = ({ cursor }: Search): SearchCursor =>
  cursor ? (JSON.parse(cursor) as SearchCursor) : { read: 0 };

const dateTime = (time: number) =>
  new Date(time).toISOString().replace(/\.\d+/, '');

/** No range starts at 1970, a date that GitHub's lists have been seen to answer with nothing. */
function updatedTerm(from = 0, until = 0) {
  if (from <= 0) return until ? ` updated:<=${dateTime(until)}` : '';
  const start = dateTime(from);
  return ` updated:${until ? `${start}..${dateTime(until)}` : `>=${start}`}`;
}

function queryText(request: Search) {
  const updated = updatedTerm(request.from, decodeCursor(request).until);
  const state = request.of === 'open' ? ' is:open' : '';
  return `${request.terms}${state} archived:false sort:updated${updated}`;
}

function toPage(request: Search, hits?: HitsFragment): ListPage<Hit> {
  if (!hits?.nodes) throw new TrackerError('badReply');
  const { issueCount, nodes, pageInfo } = hits;
  const items = present(nodes).flatMap(node => {
    if (!('number' in node) || !node.repository?.id) return [];
    const item = toListed(node, node.__typename === 'Issue' ? 'issue' : 'pr');
    return item ? [{ ...item, repo: toFacts(node.repository) }] : [];
  });
  const cursor = decodeCursor(request);
  const read = cursor.read + nodes.length;
  const oldest = items.at(-1)?.updatedAt ?? Infinity;
  let next: SearchCursor | undefined;
  if (pageInfo.hasNextPage)
    next = { ...cursor, after: pageInfo.endCursor, read };
  else if (read < issueCount && oldest < (cursor.until ?? Infinity))
    next = { until: oldest, read: 0 };
  const newest = largest(items.map(({ updatedAt }) => updatedAt));
  // A hit behind single sign-on stays unreadable however often it is asked for, so it is no gap.
  return { items, newest, next: next && JSON.stringify(next), gap: false };
}

/** One page of each search, latest update first. */
export async function search<Item extends { row: Identity }>(
  client: Client,
  requests: readonly Search[],
  first: number,
  poll: PollRequest<Item>,
) {
  const numbered = requests.flatMap((request, index) => [
    [`query${index}`, queryText(request)] as const,
    [`after${index}`, decodeCursor(request).after] as const,
  ]);
  const answer = await ask(client, searchQuery(requests.length), {
    ...Object.fromEntries(numbered),
    ...pollVariables(poll),
    first,
  });
  return {
    pages: requests.map((request, index) => ({
      request,
      page: toPage(request, answer.data[`hits${index}`]),
    })),
    polled: readPoll(answer, poll),
  };
}
