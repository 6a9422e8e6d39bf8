import protection from '@octokit/fixtures/scenarios/api.github.com/branch-protection/normalized-fixture.json';
import repository from '@octokit/fixtures/scenarios/api.github.com/get-repository/normalized-fixture.json';
import root from '@octokit/fixtures/scenarios/api.github.com/get-root/normalized-fixture.json';
import issues from '@octokit/fixtures/scenarios/api.github.com/paginate-issues/normalized-fixture.json';
import rename from '@octokit/fixtures/scenarios/api.github.com/rename-repository/normalized-fixture.json';
import { Client } from '../../src/core/github/client';
import { GITHUB_COM } from '../../src/core/github/hosts';
import { readAccount, readWatchList } from '../../src/core/github/rest';

/** A client that is answered by GitHub's own recorded replies, in order. */
function replaying(recorded) {
  const urls = [];
  const adapter = async config => {
    const { status, headers, response } = recorded[urls.push(config.url) - 1];
    return { status, headers, config, data: JSON.stringify(response) };
  };
  return {
    urls,
    client: new Client({
      bases: GITHUB_COM,
      token: 't',
      now: Date.now,
      adapter,
    }),
  };
}

test('a recorded list gives an ETag and the quota', async () => {
  const last = issues.at(-1);
  const { client } = replaying([last]);
  const { pages } = await readWatchList(client, []);

  expect(pages[0].etag).toBe(last.headers.etag);
  expect(client.rate.state.quota.rest.remaining).toBe(4999);
});

test('recorded paging links are followed as given, and a recorded repository is read', async () => {
  const response = [repository[0].response];
  const { client, urls } = replaying(
    issues.map(page => ({ ...page, response })),
  );
  const { pages, lacksScope } = await readWatchList(client, []);

  expect(urls.slice(1)).toEqual(
    issues.slice(1).map(({ path }) => GITHUB_COM.apiBase + path),
  );
  expect(pages[0].entries).toMatchObject([
    { fullName: 'octokit-fixture-org/hello-world', isFork: false },
  ]);
  expect(lacksScope).toBe(false);
});

test.each([
  ['moved', rename[1]],
  ['notFound', protection[0]],
])('a recorded failure is %s', async (kind, reply) => {
  await expect(
    readWatchList(replaying([reply]).client, []),
  ).rejects.toMatchObject({ kind });
});

test('a recorded account is read, and other JSON is not taken for one', async () => {
  const { client } = replaying([
    { ...root[0], response: issues[0].response[0].user },
    root[0],
  ]);

  expect(await readAccount(client)).toMatchObject({
    login: issues[0].response[0].user.login,
  });
  await expect(readAccount(client)).rejects.toMatchObject({
    kind: 'notGitHub',
  });
});
