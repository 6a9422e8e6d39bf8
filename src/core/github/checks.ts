import { present } from '../model/collections';
import type { Check } from '../model/conversation';
import { flag, type CiState, type CiSummary } from '../model/item';
import type { Client } from './client';
import { ask, isForbidden, pairNodes, timeOf, type GraphError } from './graph';
import { checksQuery } from './queries/checks';
import type {
  CheckFragment,
  CheckListFragment,
  CiFragment,
} from './queries/types.generated';

/** A CI result as read. Without `checks`, a red one may rest on a run that has since passed. */
export interface CiResult extends Omit<CiSummary, 'pendingSince'> {
  checks?: Check[];
}

const OUTCOMES: Record<string, Check['outcome']> = {
  SKIPPED: 'skipped',
  NEUTRAL: 'skipped',
  CANCELLED: 'cancelled',
};
/** These check a signature, and report at once, often before the tests have been queued. */
const SIGN_OFF_CHECK = /\b(?:(?:easy)?cla|dco)\b/i;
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
  ['commits', 'checks'].some(field => path?.includes(field));

/** Undefined if the answer was incomplete, which says nothing about CI. */
export function readCi(
  commits: CiFragment['commits'] | undefined,
  errors: GraphError[],
): CiResult | undefined {
  const commit = commits?.nodes?.[0]?.commit;
  // A token that may not read suites can still read commit statuses.
  const failures = errors.filter(
    error => isCiError(error) && !error.path?.includes('checkSuites'),
  );
  const oid = commit?.abbreviatedOid ?? '';
  if (isForbidden(failures)) {
    return { state: null, commit: oid, counts: 'denied', denied: true };
  }
  if (failures.length > 0 || !commits) return undefined;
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
    untested: flag(
      tallies.length > 0 &&
        tallies.every(({ state }) => OUTCOMES[state] === 'skipped'),
    ),
  };
}

function toRun(node: CheckFragment) {
  if (node.__typename === 'StatusContext') {
    const updatedAt = timeOf(node.createdAt);
    const { context, targetUrl } = node;
    const description = node.description ?? '';
    const check: Check = {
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
      outcome: OUTCOMES[node.conclusion ?? ''],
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

type CheckPage = CheckListFragment['checks'];

const commitIn = (page: CheckPage | undefined) => page?.nodes?.[0]?.commit;

/** An app that has nothing to check leaves its suite queued for ever, so only workflows count. */
const hasWorkflowToStart = (page: CheckPage | undefined) =>
  present(commitIn(page)?.checkSuites?.nodes).some(
    ({ workflowRun, status, conclusion }) =>
      workflowRun &&
      (status !== 'COMPLETED' || conclusion === 'ACTION_REQUIRED'),
  );

function summarize(checks: Check[], moreToStart: boolean) {
  const state = overall(checks.map(check => check.state));
  const red = checks.filter(check => check.state === 'failure');
  const failed = red.find(({ outcome }) => !outcome);
  const tested = checks.some(
    ({ outcome, context }) => !outcome && !SIGN_OFF_CHECK.test(context),
  );
  return {
    state,
    untested: flag(state === 'success' && (moreToStart || !tested)),
    failing: (failed ?? red[0])?.context,
    cancelled: flag(red.length > 0 && !failed),
  };
}

/** Reads a check list on from one of its pages. Undefined if it could not be read. */
export async function completeCheckList(
  client: Client,
  id: string,
  page: CheckPage | undefined,
  errors: GraphError[],
  earlier: CheckFragment[] = [],
): Promise<CiResult | undefined> {
  const result = readCi(page, errors);
  if (!result || result.denied) return result;
  const contexts = commitIn(page)?.statusCheckRollup?.contexts;
  const nodes = [...earlier, ...present(contexts?.nodes)];
  if (contexts?.pageInfo.hasNextPage) {
    const { endCursor } = contexts.pageInfo;
    return (await fetchChecks(client, [id], endCursor, nodes))[0];
  }
  const checks = newestRuns(nodes);
  return { ...result, ...summarize(checks, hasWorkflowToStart(page)), checks };
}

/** The whole check list of each pull request. */
export async function fetchChecks(
  client: Client,
  ids: string[],
  checksAfter?: string | null,
  earlier?: CheckFragment[],
) {
  const answer = await ask(client, checksQuery, { ids, checksAfter });
  const results = [];
  for (const { subject: id, node, errors } of pairNodes(
    answer,
    'nodes',
    ids,
    'checks',
  )) {
    results.push(
      await completeCheckList(client, id, node?.checks, errors, earlier),
    );
  }
  return results;
}
