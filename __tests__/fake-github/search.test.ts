import { clientFor, setUp } from './client';

const SEARCH = `query ($query: String!, $first: Int!, $after: String) {
  search(type: ISSUE, query: $query, first: $first, after: $after) {
    issueCount pageInfo { hasNextPage endCursor }
    nodes { ... on Issue { title } ... on PullRequest { title } } } }`;

function searchable() {
  const server = setUp();
  const search = (query: string, page = {}) =>
    server.ask(SEARCH, { query, first: 50, ...page });
  const titles = async (query: string) =>
    (await search(query)).data.search.nodes.map(
      (node: { title: string } | null) => node && node.title,
    );
  return { ...server, search, titles };
}

test.each([
  ['involves:@me', ['wrote', 'assigned', 'commented', 'mentioned']],
  ['involves:@me is:pr', ['wrote']],
  ['involves:@me is:issue is:open', ['assigned', 'mentioned']],
  ['is:closed', ['commented']],
  ['involves:@me archived:false', ['wrote', 'assigned', 'commented']],
  ['author:me', ['wrote']],
  ['assignee:@me', ['assigned']],
  ['commenter:@me', ['commented']],
  ['mentions:@me', ['mentioned']],
  ['review-requested:@me', ['asked', 'parent asked']],
  ['user-review-requested:@me', ['asked']],
  ['reviewed-by:@me', ['reviewed']],
  ['team:acme/core', ['team mentioned']],
])('%s finds %j', async (query, expected) => {
  const { github, repo, titles } = searchable();
  github.addTeam('acme/core', { members: ['me', 'ana'], parent: 'acme/eng' });
  github
    .addRepo('else/where', { watched: false })
    .openPull({ title: 'wrote', by: 'me' });
  repo.openIssue({ title: 'assigned', assignees: ['me'] });
  repo.openIssue({ title: 'commented' }).close().comment('me');
  github
    .addRepo('acme/old', { archived: true })
    .openIssue({ title: 'mentioned', body: '@me' });
  repo.openIssue({ title: 'team mentioned', body: '@acme/core' });
  repo.openPull({ title: 'asked', reviewers: ['me'] });
  repo.openPull({ title: 'parent asked', reviewers: ['acme/eng'] });
  repo
    .openPull({ title: 'teammate reviewed', reviewers: ['acme/eng'] })
    .review('ana');
  repo.openPull({ title: 'reviewed', reviewers: ['me'] }).review('me');
  expect(await titles(`${query} sort:updated-asc`)).toEqual(expected);
});

test.each([
  ['Thanks, @ME.', true],
  ['> @me said so', true],
  ['```\ncode\n```\n@me', true],
  ['`@me`', false],
  ['```\n@me\n```', false],
  ['Log:\n\n    @me', false],
  ['<!-- @me -->', false],
  ['a@me, @me-too, @me/team, @me.com, https://x.test/@me', false],
])('%j mentions me: %s', async (body, expected) => {
  const { repo, titles } = searchable();
  repo.openIssue({ body });
  expect(await titles('mentions:@me')).toHaveLength(Number(expected));
});

test.each([
  ['>=2026-03-01T12:00:01Z', ['2', '1']],
  ['>2026-03-01T12:00:01Z', ['2']],
  ['<=2026-03-01T12:00:01Z', ['1', '0']],
  ['<2026-03-01T13:00:01+01:00', ['0']],
  ['2026-03-01T12:00:01Z..2026-03-01T12:00:01Z', ['1']],
  ['<=2026-03-01', ['2', '1', '0']],
])('updated:%s finds %j', async (range, expected) => {
  const { repo, tick, titles } = searchable();
  for (const title of '012') {
    repo.openIssue({ title });
    tick();
  }
  expect(await titles(`updated:${range} sort:updated`)).toEqual(expected);
});

test('an unknown term throws', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await expect(searchable().search('lable:bug')).rejects.toThrow('lable:bug');
  logged.mockRestore();
});

test('a search that lags matches the old state, and gives current fields', async () => {
  const { github, repo, tick, titles } = searchable();
  const old = repo.openIssue({ assignees: ['me'] });
  tick(600);
  github.searchLag = 60_000;
  old.unassign('me').retitle('no longer mine');
  repo.openIssue({ title: 'new', assignees: ['me'] });
  tick(59);
  expect(await titles('assignee:@me')).toEqual(['no longer mine']);
  tick();
  expect(await titles('assignee:@me')).toEqual(['new']);
});

test('paging ends at the cap', async () => {
  const { github, repo, search } = searchable();
  [...'abcd'].forEach(title => repo.openIssue({ title }));
  github.searchCap = 3;
  const { endCursor: after } = (await search('is:issue', { first: 2 })).data
    .search.pageInfo;
  expect(
    (await search('is:issue', { first: 2, after })).data.search,
  ).toMatchObject({
    issueCount: 4,
    pageInfo: { hasNextPage: false },
    nodes: [{ title: 'b' }],
  });
});

test('hits can be hidden, refused or dropped, and the search itself refused', async () => {
  const { github, repo, search, titles } = searchable();
  repo.openIssue({ title: 'open to me' });
  github.addRepo('corp/secret', { ssoHidden: true }).openIssue();
  expect(await search('is:issue')).toMatchObject({
    data: { search: { nodes: [null, { title: 'open to me' }] } },
    errors: [{ type: 'FORBIDDEN', path: ['search', 'nodes', 0] }],
  });
  github.ssoSearchHits = 'dropped';
  expect(await titles('is:issue')).toEqual(['open to me']);

  repo.private = true;
  const { ask } = clientFor(github, github.addToken('bare', { scopes: [] }));
  expect(
    (await ask(SEARCH, { query: 'is:issue', first: 5 })).data.search.nodes,
  ).toEqual([]);

  github.searchRefused = true;
  expect(await search('is:issue')).toMatchObject({
    data: null,
    errors: [{ type: 'FORBIDDEN' }],
  });
});
