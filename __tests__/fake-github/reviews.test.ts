import { setUp } from './client';

test('a team has one id in REST and GraphQL, unless it is given as null', async () => {
  const { github, repo, http, read } = setUp();
  const { id } = github.addTeam('acme/core', {
    members: ['me'],
    parent: 'acme/eng',
  });
  github.addTeam('acme/eng');
  const pull = repo.openPull({ reviewers: ['acme/core'] });
  expect((await http.get('/user/teams')).data).toMatchObject([
    {
      node_id: id,
      slug: 'core',
      organization: { login: 'acme' },
      parent: { slug: 'eng' },
    },
  ]);
  expect(
    (await http.get('/repos/acme/app/pulls/1/requested_reviewers')).data,
  ).toMatchObject({
    users: [],
    teams: [{ node_id: id }],
  });
  const reviewer = async () =>
    (
      await read(
        pull,
        'reviewRequests(first: 5) { nodes { requestedReviewer { __typename ... on Node { id } } } }',
      )
    ).reviewRequests.nodes[0].requestedReviewer;
  expect(await reviewer()).toEqual({ __typename: 'Team', id });
  github.nullTeamReviewers = true;
  expect(await reviewer()).toBeNull();
});

test('a thread holds its published replies, and settling it leaves updatedAt alone', async () => {
  const { repo, read, tick } = setUp();
  const pull = repo.openPull();
  const { thread } = pull
    .review('ana', 'COMMENTED')
    .inline('Why?', { path: 'a.ts', line: 7, diffHunk: '@@' });
  const reply = thread.reply('bo', 'Buy now');
  pull.review('cy', 'PENDING').inline('Not sent', thread);
  const { updatedAt } = pull;
  tick();
  reply.hide('spam');
  thread.resolve().outdate();
  expect(pull.updatedAt).toBe(updatedAt);
  expect(
    await read(
      thread,
      'isResolved isOutdated path line originalLine comments(first: 5) { nodes { body diffHunk minimizedReason } }',
    ),
  ).toEqual({
    isResolved: true,
    isOutdated: true,
    path: 'a.ts',
    line: null,
    originalLine: 7,
    comments: {
      nodes: [
        { body: 'Why?', diffHunk: '@@', minimizedReason: null },
        { body: 'Buy now', diffHunk: '@@', minimizedReason: 'spam' },
      ],
    },
  });
});

test("a workflow's suite is queued until it has a run, and an idle app's for ever", async () => {
  const { repo, read } = setUp();
  const pull = repo.openPull().queueWorkflow().idleApp();
  const suites = async () =>
    (
      await read(
        pull,
        'commits(last: 1) { nodes { commit { checkSuites(first: 5) { nodes { status conclusion workflowRun { event } } } } } }',
      )
    ).commits.nodes[0].commit.checkSuites.nodes;
  const workflowRun = { event: 'pull_request' };
  const idle = { status: 'QUEUED', conclusion: null, workflowRun: null };
  expect(await suites()).toEqual([{ ...idle, workflowRun }, idle]);
  pull.check('build', 'FAILURE');
  expect(await suites()).toEqual([
    { status: 'COMPLETED', conclusion: 'FAILURE', workflowRun },
    idle,
  ]);
});

test("the timeline tells a pull request's life in order, with who did what", async () => {
  const { repo, read } = setUp();
  const pull = repo.openPull({ by: 'ana', title: 'Old', draft: true });
  pull.retitle('New', 'bo').labelBy('bo', 'bug').setDraft(false);
  pull.review('cy').dismiss('bo');
  pull.push().forcePush('ana', 'Amended').enqueue().merge('bo');
  const { timelineItems } = await read(
    pull,
    `timelineItems(first: 20) { nodes { __typename
      ... on PullRequestCommit { commit { messageHeadline author { user { login } } } }
      ... on RenamedTitleEvent { previousTitle actor { login } }
      ... on LabeledEvent { label { name } }
      ... on ReviewDismissedEvent { previousReviewState }
      ... on RemovedFromMergeQueueEvent { reason } } }`,
  );
  expect(timelineItems.nodes).toMatchObject([
    { commit: { messageHeadline: 'Old', author: { user: { login: 'ana' } } } },
    { previousTitle: 'Old', actor: { login: 'bo' } },
    { label: { name: 'bug' } },
    { __typename: 'ReadyForReviewEvent' },
    { __typename: 'PullRequestReview' },
    { previousReviewState: 'APPROVED' },
    { commit: { messageHeadline: 'Amended' } },
    { __typename: 'HeadRefForcePushedEvent' },
    { __typename: 'AddedToMergeQueueEvent' },
    { reason: 'merged' },
    { __typename: 'MergedEvent' },
    { __typename: 'ClosedEvent' },
  ]);
});

test('a label is read by id until it is deleted', async () => {
  const { repo, read, ask } = setUp();
  const label = repo.label('bug', { name: 'defect' });
  expect(await read(label, 'name')).toEqual({ name: 'defect' });
  repo.deleteLabel('defect');
  expect(
    (await ask(`{ node(id: "${label.id}") { id } }`)).errors,
  ).toMatchObject([{ type: 'NOT_FOUND' }]);
});

test("only a private repository's uploads are signed", async () => {
  const { repo, read } = setUp();
  const address = 'https://github.com/user-attachments/assets/0a1b-2c3d';
  const issue = repo.openIssue({ body: `![shot](${address})` });
  expect((await read(issue, 'bodyHTML')).bodyHTML).toContain(address);
  repo.private = true;
  expect((await read(issue, 'bodyHTML')).bodyHTML).toMatch(
    /src="https:\/\/private-user-images\.githubusercontent\.com\/.*0a1b-2c3d\.png\?jwt=/,
  );
});
