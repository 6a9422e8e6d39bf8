import { LIMITS } from '../../src/core/model/limits';
import { createHarness } from '../support/harness';

let h, repo, neighbour;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  repo = h.github.addRepo('acme/app');
  neighbour = repo.openPull();
  h.github.addRepo('acme/fine').openIssue();
});

const refs = () =>
  h
    .items()
    .map(item => `${item.repo.fullName}#${item.row.number}`)
    .sort();

const problems = () =>
  h.tracker
    .snapshot()
    .repoProblems.map(each => [each.repo.fullName, each.problem.kind]);

const operations = () => h.github.requests.map(({ operation }) => operation);

test('a repository past the limit of items is refused at once, and the others go on', async () => {
  for (let count = 1; count <= 30; count++)
    repo.openPull({ number: LIMITS.itemsPerServer + count });
  const handle = h.github.handle.bind(h.github);
  h.github.handle = async request => {
    const reply = await handle(request);
    if (!request.body?.includes('query Repos')) return reply;
    const body = JSON.parse(reply.body);
    const index = JSON.parse(request.body).variables.prRepos.indexOf(repo.id);
    if (index >= 0)
      body.data.pr[index].items.totalCount = LIMITS.itemsPerServer + 1;
    return { ...reply, body: JSON.stringify(body) };
  };
  await h.connect();

  expect(refs()).toEqual(['acme/fine#1']);
  expect(problems()).toEqual([['acme/app', 'tooManyItems']]);
});

test.each(['comment', 'review'])(
  'an item with one %s too many is refused from its first page, and the others go on',
  async write => {
    const pull = repo.openPull();
    const posts = Array.from({ length: LIMITS.commentsPerItem + 1 }, () =>
      pull[write](),
    );
    await h.connect();
    expect(refs()).toEqual(['acme/app#1', 'acme/fine#1']);
    expect(problems()).toEqual([['acme/app', 'itemTooLarge']]);
    expect(operations().join()).not.toMatch('Older');

    neighbour.comment();
    await h.sync();
    expect(h.heard()).toEqual(['#1: comment other']);

    posts[0].delete();
    await h.sync();
    expect([refs().length, problems()]).toEqual([3, []]);
  },
);

test('an item whose reply is too large is refused by itself, also when it is opened', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.edit('a'.repeat(LIMITS.replyBytes));
  neighbour.comment();

  expect(await h.sync()).toMatchObject({ outcome: 'done' });
  expect(h.heard()).toEqual(['#1: comment other']);
  expect(problems()).toEqual([['acme/app', 'itemTooLarge']]);
  await expect(
    h.tracker.items.refresh(h.item(issue).key),
  ).rejects.toMatchObject({ kind: 'tooLarge' });
});
