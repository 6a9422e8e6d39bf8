import { clientFor, setUp } from './client';

const ids = (rows: { id: string }[]) => rows.map(row => row.id);

describe('validation', () => {
  it.each([
    ['issues { nodes { id } }', 'MISSING_PAGINATION_BOUNDARIES'],
    ['issues(first: 101) { totalCount }', 'EXCESSIVE_PAGINATION'],
    ['issues(last: 0) { totalCount }', 'EXCESSIVE_PAGINATION'],
    ['issues(first: 1, after: "x") { totalCount }', 'INVALID_CURSOR_ARGUMENTS'],
    [
      'pullRequests(first: 100) { nodes { reviews(first: 100) { nodes { comments(first: 50) { totalCount } } } } }',
      'MAX_NODE_LIMIT_EXCEEDED',
    ],
    [
      'pullRequests(first: 1) { nodes { reviewRequests(first: 1) { nodes { requestedReviewer { ... on Team { slug } } } } } }',
      'INSUFFICIENT_SCOPES',
    ],
  ])('refuses %s', async (fields, type) => {
    const { errors } = await setUp().ask(
      `{ repository(owner: "acme", name: "app") { ${fields} } }`,
    );
    expect(errors).toMatchObject([{ type }]);
  });

  it('takes at most 100 ids, and reports missing ones by path', async () => {
    const { ask, repo } = setUp();
    const query = 'query ($ids: [ID!]!) { nodes(ids: $ids) { id } }';
    expect(await ask(query, { ids: Array(101).fill(repo.id) })).toMatchObject({
      errors: [{ type: 'ARGUMENT_LIMIT' }],
    });
    expect(await ask(query, { ids: [repo.id, 'gone'] })).toMatchObject({
      data: { nodes: [{ id: repo.id }, null] },
      errors: [{ type: 'NOT_FOUND', path: ['nodes', 1] }],
    });
  });

  it('fails a whole query for a field that an older server lacks', async () => {
    const query = `{ viewer { login } node(id: "x") { ... on Issue {
      closedByPullRequestsReferences(first: 1) @skip(if: true) { totalCount } } } }`;
    const old = await setUp({ oldSchema: true }).ask(query);
    expect(old.data).toBeUndefined();
    expect(old.errors[0].extensions.code).toBe('undefinedField');
    expect((await setUp().ask(query)).data.viewer.login).toBe('me');
  });

  it('throws on a real field that it does not implement', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await expect(setUp().ask('{ viewer { bio } }')).rejects.toThrow(
      'does not implement User.bio',
    );
    logged.mockRestore();
  });
});

describe('points', () => {
  it("matches the worked example in GitHub's documentation", async () => {
    const { ask, repo } = setUp();
    // 100 repositories, 50 issues each, 60 labels each: 5,100 connections.
    const { data } = await ask(
      `query ($ids: [ID!]!) { rateLimit { cost remaining nodeCount } nodes(ids: $ids) { ... on Repository {
        issues(first: 50) { nodes { labels(first: 60) { nodes { name } } } } } } }`,
      { ids: Array(100).fill(repo.id) },
    );
    expect(data.rateLimit).toEqual({
      cost: 51,
      remaining: 4949,
      nodeCount: 305_000,
    });
  });

  it('leaves out what is skipped, and costs at least 1', async () => {
    const { ask, github } = setUp();
    const query = `query ($more: Boolean!) { repository(owner: "acme", name: "app") {
      issues(first: 100) { nodes { id ...More @include(if: $more) } } } }
      fragment More on Issue { labels(first: 1) { totalCount } assignees(first: 1) { totalCount } }`;
    await ask(query, { more: false });
    await ask(query, { more: true });
    expect(github.requests.map(request => request.points)).toEqual([1, 2]);
  });
});

describe('paging', () => {
  it('keeps a cursor valid when rows move or vanish', async () => {
    const { read, repo, tick } = setUp();
    const issues = [1, 2, 3, 4, 5].map(() => {
      tick();
      return repo.openIssue();
    });
    const page = async (after = '') =>
      (
        await read(
          repo,
          `issues(first: 2, ${after} orderBy: {field: UPDATED_AT, direction: DESC}) {
            pageInfo { hasNextPage endCursor } nodes { number } }`,
        )
      ).issues;
    const first = await page();
    expect(first.nodes).toEqual([{ number: 5 }, { number: 4 }]);
    tick();
    issues[3].delete();
    issues[1].comment();
    expect(await page(`after: "${first.pageInfo.endCursor}"`)).toMatchObject({
      nodes: [{ number: 3 }, { number: 1 }],
      pageInfo: { hasNextPage: false },
    });
  });

  it('pages backwards through comments of one second', async () => {
    const { read, repo } = setUp();
    const issue = repo.openIssue();
    const all = [1, 2, 3].map(() => issue.comment());
    const fields = 'pageInfo { hasPreviousPage startCursor } nodes { id }';
    const { comments } = await read(issue, `comments(last: 2) { ${fields} }`);
    expect(ids(comments.nodes)).toEqual(ids(all.slice(1)));
    expect(comments.pageInfo.hasPreviousPage).toBe(true);
    const earlier = await read(
      issue,
      `comments(last: 2, before: "${comments.pageInfo.startCursor}") { ${fields} }`,
    );
    expect(ids(earlier.comments.nodes)).toEqual([all[0].id]);
  });

  it('filters issues, and counts `since` from its own second', async () => {
    const { read, repo, tick } = setUp();
    repo.openIssue({ by: 'me' });
    repo.openIssue({ assignees: ['me'], body: '@meadow' });
    tick();
    repo.openIssue().comment('other', 'Ask @Me.');
    const numbers = async (filter: string) =>
      (
        await read(
          repo,
          `issues(first: 9, filterBy: {${filter}}) { nodes { number } }`,
        )
      ).issues.nodes.map(node => node.number);
    expect(await numbers('createdBy: "me"')).toEqual([1]);
    expect(await numbers('assignee: "me"')).toEqual([2]);
    expect(await numbers('mentioned: "me"')).toEqual([3]);
    expect(await numbers('since: "2026-03-01T12:00:01Z"')).toEqual([3]);
  });
});

describe('access', () => {
  it('hides a private repository from a token without `repo`', async () => {
    const { github, repo } = setUp();
    repo.private = true;
    const { ask } = clientFor(github, github.addToken('bare', { scopes: [] }));
    const { errors } = await ask(
      `{ node(id: "${repo.openPull().id}") { id } }`,
    );
    expect(errors).toMatchObject([{ type: 'NOT_FOUND' }]);
  });

  it.each([
    ['rollupRefused', 'statusCheckRollup'],
    ['runsRefused', 0],
  ] as const)('refuses checks in a good answer: %s', async (checks, place) => {
    const { github, repo } = setUp();
    const pull = repo.openPull({ title: 'Kept' }).check('build', 'SUCCESS');
    const token = github.addToken('fine', { scopes: null, checks });
    const { data, errors } = await clientFor(github, token).ask(
      `{ node(id: "${pull.id}") { ... on PullRequest { title commits(last: 1) { nodes { commit {
        statusCheckRollup { contexts(first: 9) { nodes { __typename } } } } } } } } }`,
    );
    expect(data.node.title).toBe('Kept');
    expect(errors[0].type).toBe('FORBIDDEN');
    expect(errors[0].path.at(-1)).toBe(place);
  });
});
