import { range } from 'es-toolkit';
import { setUp } from './client';

function slowServer(pullCount: number) {
  const waits: number[] = [];
  const server = setUp({ slow: ms => waits.push(ms) });
  const ids = range(pullCount).map(
    () => server.repo.openPull({ by: 'me' }).check('build', 'SUCCESS').id,
  );
  const query = (fields: string, count = pullCount) =>
    `{ nodes(ids: ${JSON.stringify(ids.slice(0, count))}) { ... on PullRequest { ${fields} } } }`;
  return { ...server, waits, query };
}

const rollup = (fields: string) =>
  `commits(last: 1) { nodes { commit { statusCheckRollup { ${fields} } } } }`;

test.each([
  ['__typename', 40],
  ['id title', 40],
  ['additions deletions', 71],
  ['reviewDecision', 90],
  ['mergeStateStatus', 190],
  [rollup('state'), 62],
  [rollup('contexts(first: 9) { nodes { __typename } }'), 113],
  [rollup('contexts(first: 1) { checkRunCount statusContextCount }'), 47],
])('%s takes %i ms a pull request', async (fields, each) => {
  const { ask, query, waits } = slowServer(3);
  await ask(query(fields));
  expect(waits).toEqual([300 + 3 * each]);
});

test('searches take one second together, and an item is paid for once', async () => {
  const { ask, http, repo, waits } = slowServer(2);
  repo.openIssue({ by: 'me' });
  const search =
    'search(type: ISSUE, query: "author:@me", first: 9) { nodes { ... on Node { id } } }';
  await ask(`{ a: ${search} b: ${search} }`);
  await http.get('/user');
  expect(waits).toEqual([300 + 1000 + 2 * 40 + 15, 300]);
});

test('a reply that would take 10 s is a 502 after 10 s', async () => {
  const { github, ask, query } = slowServer(52);
  await ask(query('mergeStateStatus', 51));
  await ask(query('mergeStateStatus'));
  expect(github.requests).toMatchObject([
    { status: 200, ms: 9990, cutOff: false },
    { status: 502, ms: 10_000, cutOff: true },
  ]);
});

test("time passes only as far as the caller's time-out", async () => {
  const { github, http, query, waits } = slowServer(20);
  await expect(
    http.post('/graphql', { query: query('id') }, { timeout: 1000 }),
  ).rejects.toMatchObject({ code: 'ECONNABORTED' });
  expect(waits).toEqual([1000]);
  expect(github.requests).toMatchObject([{ status: 0, cutOff: true }]);
});

test('too many pull requests by id give a 502', async () => {
  const { github, ask, query } = slowServer(8);
  github.maxPullsById = 7;
  await ask(query('id', 7));
  await ask(query('id'));
  expect(github.requests).toMatchObject([
    { status: 200, cutOff: false },
    { status: 502, ms: 10_000, cutOff: true },
  ]);
});
