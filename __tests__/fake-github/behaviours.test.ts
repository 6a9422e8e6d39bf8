import { clientFor, setUp } from './client';

const byIds = (fields: string) =>
  `query ($ids: [ID!]!) { nodes(ids: $ids) { ${fields} } }`;

test('too many timelines at once are all empty, with no error', async () => {
  const { github, repo, ask } = setUp();
  const ids = [1, 2].map(() => repo.openIssue().assign('me').id);
  const query = byIds(
    '... on Issue { timelineItems(last: 5) { nodes { __typename } } }',
  );
  github.maxTimelines = 1;
  const one = await ask(query, { ids: [ids[0]] });
  expect(one.data.nodes[0].timelineItems.nodes).toHaveLength(1);
  const empty = { timelineItems: { nodes: [] } };
  expect(await ask(query, { ids })).toEqual({
    data: { nodes: [empty, empty] },
  });
});

test('a secondary limit can come as a 200, and a whole query can be forbidden', async () => {
  const { github, http, ask } = setUp();
  const query = '{ viewer { login } }';
  github.fail({ status: 200, retryAfter: 30 });
  const { status, headers, data } = await http.post('/graphql', { query });
  expect([status, headers['retry-after']]).toEqual([200, '30']);
  expect(data).toEqual({
    errors: [{ message: expect.stringContaining('secondary') }],
  });
  github.fail('forbidden');
  expect(await ask(query)).toMatchObject({
    data: null,
    errors: [{ type: 'FORBIDDEN' }],
  });
});

test('a token that may not read issues still reads pull requests', async () => {
  const { github, repo } = setUp();
  const { ask } = clientFor(github, github.addToken('t', { issues: false }));
  const pull = repo.openPull();
  const answer = await ask(
    byIds('id ... on Repository { issues(first: 1) { totalCount } }'),
    { ids: [repo.id, repo.openIssue().id, pull.id] },
  );
  expect(answer).toMatchObject({
    data: { nodes: [null, null, { id: pull.id }] },
    errors: [
      { type: 'FORBIDDEN', path: ['nodes', 0, 'issues'] },
      { type: 'FORBIDDEN', path: ['nodes', 1] },
    ],
  });
});

test('a submitted review can lack its submittedAt', async () => {
  const { github, repo, read } = setUp();
  github.nullSubmittedAt = true;
  expect(await read(repo.openPull().review(), 'state submittedAt')).toEqual({
    state: 'APPROVED',
    submittedAt: null,
  });
});

test('GraphQL takes the legacy ids that REST gives, and answers with new ones', async () => {
  const { github, repo, http, ask } = setUp();
  const team = github.addTeam('acme/core', { members: ['me'] });
  github.legacyRestIds = true;
  const ids = [
    (await http.get('/user/subscriptions')).data[0].node_id,
    (await http.get('/user/teams')).data[0].node_id,
  ];
  expect(ids.map(atob)).toEqual([
    '010:Repository1',
    expect.stringMatching(/^04:Team\d+$/),
  ]);
  expect((await ask(byIds('id'), { ids })).data.nodes).toEqual([
    { id: repo.id },
    { id: team.id },
  ]);
});

test("an IP allow list refuses only its owner's repositories", async () => {
  const { github, repo, http, ask } = setUp();
  const other = github.addRepo('else/where');
  github.ipAllowLists = ['acme'];
  const message = expect.stringContaining('has an IP allow list enabled');
  expect(await http.get('/repos/acme/app')).toMatchObject({
    status: 403,
    data: { message },
  });
  expect(await ask(byIds('id'), { ids: [repo.id, other.id] })).toMatchObject({
    data: { nodes: [null, { id: other.id }] },
    errors: [{ type: 'FORBIDDEN', message }],
  });
});

test('a change that shows late keeps its own date', async () => {
  const { github, repo, read, tick } = setUp();
  const issue = repo.openIssue();
  const comments = async () =>
    (await read(issue, 'comments(last: 5) { nodes { createdAt } }')).comments
      .nodes;
  github.showLate(30_000, () => issue.comment());
  tick(29);
  expect(await comments()).toEqual([]);
  tick();
  expect(await comments()).toEqual([{ createdAt: '2026-03-01T12:00:00Z' }]);
});
