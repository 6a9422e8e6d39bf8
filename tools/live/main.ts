/** `npm run check:live`: syncs twice with a real server, in memory, and prints a report that holds nothing private. */
import { countBy } from 'es-toolkit';
import { Client } from '../../src/core/github/client';
import { parseHost, parseToken } from '../../src/core/github/hosts';
import { present } from '../../src/core/model/collections';
import { kindOf } from '../../src/core/model/problem';
import type { Bases } from '../../src/core/model/server';
import { createTracker } from '../../src/core/tracker';
import { problems } from '../../src/i18n/en/problems';
import { mapStorage, oneToken } from '../memoryPorts';
import { compareWithRest } from './compareWithRest';
import { loggingAdapter, summarize } from './requestLog';

const SYNCS = [
  ['First', 120_000],
  ['Second', 30_000],
] as const;

function printTable(title: string, rows: Record<string, unknown>[]) {
  const columns = Object.keys(rows[0] ?? {});
  const lines = [columns, columns.map(() => '---'), ...rows.map(Object.values)];
  const table = lines.map(cells => `| ${cells.join(' | ')} |`).join('\n');
  console.log(`\n### ${title}\n\n${rows.length > 0 ? table : 'None'}`);
}

/** True if all went well. */
async function check(bases: Bases, token: string) {
  const log: Parameters<typeof summarize>[0] = [];
  const adapter = loggingAdapter(log);
  const now = Date.now;
  const tracker = createTracker({
    storage: mapStorage(new Map()),
    secrets: oneToken(token),
    now,
    adapter,
  });
  const { id } = await tracker.servers.add({
    bases,
    token,
    label: '',
    enabled: true,
  });

  let synced = true;
  for (const [name, ms] of SYNCS) {
    const run = await tracker.sync({ trigger: 'change', deadline: now() + ms });
    synced &&= run.outcome === 'done' || run.outcome === 'stopped';
    printTable(
      `${name} sync: ${run.outcome} after ${run.durationMs / 1000} s, ${run.changes} items changed`,
      summarize(log.splice(0)),
    );
  }

  const { statuses, repoProblems } = tracker.snapshot();
  const { searchProblem, teamsProblem, watchListGap } = statuses[id] ?? {};
  const found = present([
    searchProblem && `search: ${searchProblem.kind}`,
    teamsProblem && `teams: ${teamsProblem.kind}`,
    watchListGap && `watch list: ${watchListGap}`,
    ...repoProblems.map(({ problem }) => `repository: ${problem.kind}`),
  ]);
  printTable(
    'Problems',
    Object.entries(countBy(found, text => text)).map(([Problem, Count]) => ({
      Problem,
      Count,
    })),
  );

  const counts = await compareWithRest(
    tracker,
    new Client({ bases, token, now, adapter }),
  );
  printTable('Counts: synced / REST', counts);
  return synced && counts.every(({ Result }) => Result === 'agree');
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

const token = parseToken(process.env.GITHUB_TOKEN ?? '');
const bases = parseHost(process.env.GITHUB_HOST || 'github.com');
if (!token) {
  fail(
    'Set GITHUB_TOKEN to a token, and for Enterprise, GITHUB_HOST to its host.',
  );
} else if (typeof bases === 'string') {
  fail('GITHUB_HOST must be a host name or an https address.');
} else {
  check(bases, token).then(
    passed => passed || fail('\nA sync failed, or some counts differ.'),
    error => fail(problems[kindOf(error)]),
  );
}
