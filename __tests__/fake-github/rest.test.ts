import Ajv from 'ajv';
import axios from 'axios';
import { readFileSync } from 'node:fs';
import { axiosAdapter } from '../../tools/fake-github';
import { clientFor, setUp } from './client';

describe("replies against GitHub's OpenAPI description", () => {
  const api = JSON.parse(
    readFileSync(
      require.resolve('@octokit/openapi/generated/api.github.com.json'),
      'utf8',
    ),
    // Ajv takes OpenAPI's `nullable` only beside a `type`.
    (_, schema) =>
      schema?.nullable === true && !schema.type
        ? { anyOf: [{ type: 'null' }, { ...schema, nullable: undefined }] }
        : schema,
  );
  const ajv = new Ajv({ strict: false, validateFormats: false });
  ajv.addSchema({ components: { schemas: api.components.schemas } }, 'api');

  function faultsOf(template: string, status: number, body: unknown) {
    const declared = api.paths[template].get.responses[status];
    const { content } = declared.$ref
      ? api.components.responses[declared.$ref.split('/').pop()]
      : declared;
    const schema = JSON.stringify(content['application/json'].schema);
    ajv.validate(JSON.parse(schema.replaceAll('"#/', '"api#/')), body);
    return ajv.errors;
  }

  it.each([
    ['/user', '/user', 200],
    ['/user/subscriptions', '/user/subscriptions', 200],
    ['/user/teams', '/user/teams', 200],
    [
      '/repos/{owner}/{repo}/pulls/{pull_number}/requested_reviewers',
      '/repos/acme/app/pulls/1/requested_reviewers',
      200,
    ],
    ['/repos/{owner}/{repo}', '/repos/acme/app', 200],
    ['/repos/{owner}/{repo}', '/repos/acme/none', 404],
    ['/repos/{owner}/{repo}/issues', '/repos/acme/app/issues', 200],
  ])('%s as %s, %d', async (template, path, status) => {
    const { github, http, repo } = setUp();
    github.addTeam('acme/core', { members: ['me'], parent: 'acme/eng' });
    repo.openPull({
      assignees: ['me'],
      labels: ['bug'],
      reviewers: ['me', 'acme/core'],
    });
    repo.openIssue({ by: null });
    const reply = await http.get(path);
    expect(reply.status).toBe(status);
    expect(faultsOf(template, status, reply.data)).toBeNull();
    expect(faultsOf(template, status, 'something else')).not.toBeNull();
  });
});

it('pages the watch list with Link, leaving out what is unwatched or hidden', async () => {
  const { github, http } = setUp();
  github.addRepo('acme/unwatched', { watched: false });
  github.addRepo('corp/secret', { ssoHidden: true });
  github.addRepo('acme/second');
  const first = await http.get('/user/subscriptions?per_page=1');
  expect(first.headers['x-github-sso']).toMatch(/^partial-results; org/);
  const next = /<([^>]+)>; rel="next"/.exec(first.headers.link)![1];
  const second = await http.get(next);
  expect(second.data).toMatchObject([{ full_name: 'acme/second' }]);
  expect(second.headers.link).not.toContain('next');
});

it('answers 304 for free, to the same token only', async () => {
  const { github, http } = setUp();
  const { headers } = await http.get('/user/subscriptions');
  expect(headers['x-oauth-scopes']).toBe('repo');
  const again = (client = http) =>
    client.get('/user/subscriptions', {
      headers: { 'If-None-Match': headers.etag },
    });
  expect(await again()).toMatchObject({
    status: 304,
    headers: { 'x-ratelimit-remaining': '4999' },
  });
  const other = clientFor(github, github.addToken('second')).http;
  expect((await again(other)).status).toBe(200);
  github.addRepo('acme/new');
  expect((await again()).status).toBe(200);
});

it('lists the last updated item, with an ETag that ignores CI', async () => {
  const { http, repo, tick } = setUp();
  const [pull, issue] = [repo.openPull(), repo.openIssue()];
  const probe = (etag = '') =>
    http.get('/repos/acme/app/issues?state=all&sort=updated&per_page=1', {
      headers: { 'If-None-Match': etag },
    });
  const { data, headers } = await probe();
  expect(data).toMatchObject([{ node_id: issue.id }]);
  tick();
  pull.check('build', 'FAILURE');
  expect((await probe(headers.etag)).status).toBe(304);
  pull.merge();
  repo.rename('acme/renamed');
  expect((await probe(headers.etag)).data).toMatchObject([
    { node_id: pull.id, state: 'closed' },
  ]);
  Object.assign(repo, { hasIssues: false, issuesGone: true });
  expect((await probe()).status).toBe(410);
});

it('redirects a renamed repository, which looks missing if the token is dropped', async () => {
  const { github, repo, http } = setUp();
  repo.private = true;
  repo.rename('acme/renamed');
  const followed = await http.get('/repos/acme/app');
  expect(followed.data.full_name).toBe('acme/renamed');
  expect(followed.request.responseURL).toBe(
    `https://api.github.com/repositories/${repo.serial}`,
  );
  const adapter = axiosAdapter(github, { dropTokenOnRedirect: true });
  expect((await http.get('/repos/acme/app', { adapter })).status).toBe(404);
});

it('answers 451 when blocked, 404 when deleted and 401 when revoked', async () => {
  const { github, repo, http } = setUp();
  const status = async () => (await http.get('/repos/acme/app')).status;
  repo.blocked = true;
  expect(await status()).toBe(451);
  repo.delete();
  expect(await status()).toBe(404);
  github.revokeToken();
  expect(await status()).toBe(401);
});

it.each([
  ['https://api.github.com/user', 200],
  ['https://api.github.com/api/v3/user', 404],
  ['https://api.acme.ghe.com/user', 200],
  ['https://git.acme.test:8443/api/v3/user', 200],
  ['https://git.acme.test/user', 404],
  ['https://git.acme.test/api/v3/graphql', 404],
])('%s gives %d', async (url, status) => {
  expect((await setUp().http.get(url)).status).toBe(status);
});

it('rejects as axios does under its default validateStatus', async () => {
  const adapter = axiosAdapter(setUp().github);
  await expect(
    axios.get('https://api.github.com/user', { adapter }),
  ).rejects.toMatchObject({ isAxiosError: true, response: { status: 401 } });
});
