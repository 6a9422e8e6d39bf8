import { present } from '../model/collections';
import type { CiState, CiSummary } from '../model/item';
import type { Check } from '../model/thread';
import type { Client } from './client';
import { ask, isForbidden, pairNodes, timeOf, type GraphError } from './graph';
import { checksQuery } from './queries/checks';
import type { CheckFragment, CiFragment } from './queries/types.generated';

/** A CI result as read. Without `checks`, a red one may rest on a run that has since passed. */
export interface CiReading extends Pick<
  CiSummary,
  'state' | 'commit' | 'counts' | 'denied'
> {
  checks?: Check[];
}

const PASSING = new Set(['SUCCESS', 'NEUTRAL', 'SKIPPED', 'COMPLETED']);
const UNFINISHED = new Set([
  'PENDING',
  'EXPECTED',
  'QUEUED',
  'IN_PROGRESS',
  'WAITING',
  'REQUESTED',
]);

function stateOf(name: string): CiState {
  if (PASSING.has(name)) return 'success';
  return UNFINISHED.has(name) ? 'pending' : 'failure';
}

const WORST_FIRST = ['failure', 'pending', 'success'] as const;
const overall = (states: readonly CiState[]) =>
  WORST_FIRST.find(state => states.includes(state)) ?? null;

export const isCiError = ({ path }: GraphError) =>
  path?.includes('commits') === true;

/** Undefined if the answer was incomplete, which says nothing about CI. */
export function readCi(
  pull: Partial<CiFragment>,
  errors: GraphError[],
): CiReading | undefined {
  const commit = pull.commits?.nodes?.[0]?.commit;
  const failures = errors.filter(isCiError);
  const oid = commit?.abbreviatedOid ?? '';
  if (isForbidden(failures)) {
    return { state: null, commit: oid, counts: 'denied', denied: true };
  }
  if (failures.length > 0 || !pull.commits) return undefined;
  const contexts = commit?.statusCheckRollup?.contexts;
  const tallies = [
    ...(contexts?.checkRunCountsByState ?? []),
    ...(contexts?.statusContextCountsByState ?? []),
  ].filter(({ count }) => count > 0);
  const counts = WORST_FIRST.map(wanted =>
    tallies.reduce(
      (sum, { state, count }) =>
        stateOf(state) === wanted ? sum + count : sum,
      0,
    ),
  );
  return {
    state: overall(tallies.map(({ state }) => stateOf(state))),
    commit: oid,
    counts: counts.join(),
  };
}

function toRun(node: CheckFragment) {
  if (node.__typename === 'StatusContext') {
    const updatedAt = timeOf(node.createdAt);
    const { context, targetUrl } = node;
    const description = node.description ?? '';
    const check = {
      context,
      state: stateOf(node.state),
      description,
      targetUrl,
      updatedAt,
    };
    return { identity: context, startedAt: updatedAt, check };
  }
  const { app, workflowRun } = node.checkSuite;
  const context = present([workflowRun?.workflow.name, node.name]).join(' / ');
  const started = node.startedAt ?? node.completedAt;
  const updated = node.completedAt ?? node.startedAt;
  return {
    // A workflow that runs on both push and pull request gives two runs, and neither replaces the other.
    identity: `${app?.id}/${workflowRun?.event}/${context}`,
    // A queued run has no time yet, and is the newest.
    startedAt: started ? timeOf(started) : Infinity,
    check: {
      context,
      state: stateOf(node.conclusion ?? node.status),
      description: node.title ?? '',
      targetUrl: node.permalink,
      updatedAt: updated ? timeOf(updated) : 0,
    },
  };
}

/** Superseded runs stay in GitHub's list, so only the newest of each check counts. */
function newestRuns(nodes: readonly CheckFragment[]): Check[] {
  const newest = new Map<string, ReturnType<typeof toRun>>();
  for (const run of nodes.map(toRun)) {
    const other = newest.get(run.identity);
    if (!other || run.startedAt >= other.startedAt)
      newest.set(run.identity, run);
  }
  return [...newest.values()]
    .map(({ check }) => check)
    .sort(
      (a, b) => WORST_FIRST.indexOf(a.state) - WORST_FIRST.indexOf(b.state),
    );
}

/** The whole check list of each pull request, or undefined where it could not be read. */
export async function fetchChecks(
  client: Client,
  ids: string[],
  after: string | null = null,
  earlier: CheckFragment[] = [],
): Promise<(CiReading | undefined)[]> {
  const answer = await ask(client, checksQuery, { ids, after });
  const readings = [];
  for (const { subject, node, errors } of pairNodes(
    answer,
    'nodes',
    ids,
    'commits',
  )) {
    const reading = readCi(node ?? {}, errors);
    const contexts =
      node?.commits.nodes?.[0]?.commit.statusCheckRollup?.contexts;
    const nodes = [...earlier, ...present(contexts?.nodes)];
    if (!reading || reading.denied) {
      readings.push(reading);
    } else if (contexts?.pageInfo.hasNextPage) {
      const { endCursor } = contexts.pageInfo;
      readings.push(
        ...(await fetchChecks(client, [subject], endCursor, nodes)),
      );
    } else {
      const checks = newestRuns(nodes);
      const state = overall(checks.map(check => check.state));
      readings.push({ ...reading, state, checks });
    }
  }
  return readings;
}
