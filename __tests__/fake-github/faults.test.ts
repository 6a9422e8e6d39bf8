import { axiosAdapter, routeHosts, serve } from '../../tools/fake-github';
import { setUp } from './client';

const VIEWER = 'query Viewer { viewer { login } }';

it.each([
  [401, { status: 401 }],
  [404, { status: 404 }],
  [502, { status: 502 }],
  ['rateLimited', { status: 403, headers: { 'x-ratelimit-remaining': '0' } }],
  [
    { status: 429, retryAfter: 60 },
    { status: 429, headers: { 'retry-after': '60' } },
  ],
  ['loginPage', { status: 200, data: expect.stringContaining('<html>') }],
  ['cutOff', { status: 200, data: expect.stringMatching(/^\{"login.*[^}]$/) }],
] as const)('gives %j once', async (fault, expected) => {
  const { github, http } = setUp();
  github.fail(fault);
  expect(await http.get('/user')).toMatchObject(expected);
  expect((await http.get('/user')).data.login).toBe('me');
});

it.each([
  ['timeout', 'ECONNABORTED'],
  ['offline', 'ERR_NETWORK'],
] as const)('rejects on %s until it is cleared', async (fault, code) => {
  const { github, http } = setUp();
  const rule = github.failAlways(fault);
  await expect(http.get('/user')).rejects.toMatchObject({ code });
  await expect(http.get('/user')).rejects.toMatchObject({ code });
  rule.clear();
  expect((await http.get('/user')).status).toBe(200);
});

it('strikes the n-th matching request', async () => {
  const { github, http, ask } = setUp();
  github.fail(502, { operation: 'Viewer', nth: 2 });
  await ask(VIEWER);
  await http.get('/user');
  await ask(VIEWER);
  await ask(VIEWER);
  expect(github.requests.map(({ status }) => status)).toEqual([
    200, 200, 502, 200,
  ]);
  expect(github.clearLog()).toEqual({ requests: 4, points: 2 });
});

it.each([
  ['forbid', [null], 'FORBIDDEN'],
  ['omit', [], undefined],
  ['malform', [{ id: expect.any(String), title: null }], undefined],
] as const)('can %s one node once', async (as, spoiled, errorType) => {
  const { github, repo, ask } = setUp();
  github.fail({ node: repo.openIssue().id, as });
  const { id, title } = repo.openIssue();
  const query = `{ node(id: "${repo.id}") { ... on Repository { issues(first: 9) { nodes { id title } } } } }`;
  await ask(VIEWER);
  const { data, errors } = await ask(query);
  expect(data.node.issues.nodes).toEqual([...spoiled, { id, title }]);
  expect(errors?.[0].type).toBe(errorType);
  expect((await ask(query)).data.node.issues.nodes[0].title).toBe('Item 1');
});

it('runs out of quota in one bucket until the reset', async () => {
  const { github, http, ask, tick } = setUp();
  github.quota('graphql').remaining = 1;
  await ask(VIEWER);
  expect((await ask(VIEWER)).errors).toMatchObject([{ type: 'RATE_LIMITED' }]);
  expect((await http.get('/user')).status).toBe(200);
  tick(3600);
  expect((await ask(VIEWER)).data.viewer.login).toBe('me');
});

it('sends no rate headers when limits are off', async () => {
  const { headers } = await setUp({ rateLimits: false }).http.get('/user');
  expect(Object.keys(headers).join()).not.toContain('x-ratelimit');
});

it('awaits the hook before it answers', async () => {
  const { github, http } = setUp();
  github.beforeRequest = async () => {
    await new Promise(resolve => setImmediate(resolve));
    github.revokeToken();
  };
  expect((await http.get('/user')).status).toBe(401);
});

it('routes each host to its own world', async () => {
  const { github, http } = setUp();
  const work = setUp({ login: 'worker' }).github;
  http.defaults.adapter = axiosAdapter(
    routeHosts({ 'api.github.com': github, 'git.acme.test': work }),
  );
  const { data } = await http.get('https://git.acme.test/api/v3/user');
  expect(data.login).toBe('worker');
  expect(github.requests).toEqual([]);
  await expect(http.get('https://other.test/user')).rejects.toThrow('Network');
});

it('serves the API, CORS and avatars on loopback', async () => {
  const { github } = setUp();
  const server = await serve(github);
  try {
    const url = `${server.url}/api/graphql`;
    const preflight = await fetch(url, { method: 'OPTIONS' });
    const allowed = preflight.headers.get('access-control-allow-headers');
    expect(allowed).toContain('Authorization');
    expect(allowed).not.toContain('Cache-Control');
    const reply = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${github.token}` },
      body: JSON.stringify({ query: '{ viewer { avatarUrl } }' }),
    });
    expect(reply.headers.get('access-control-allow-origin')).toBe('*');
    const { data } = await reply.json();
    expect(await (await fetch(data.viewer.avatarUrl)).text()).toMatch(/^<svg/);
  } finally {
    await server.close();
  }
});
