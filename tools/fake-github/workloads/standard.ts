import type { FakeGitHub } from '../fakeGitHub';
import type { Item } from '../world/item';
import type { Repo } from '../world/repo';
import { LABELS, OWN_LABELS, paintLabels } from './labels';
import { Writer } from './writer';

const HOUR = 3_600_000;
const REPOS_IN_S = 50;
const ITEMS_OF_A_KIND = 20;
const COMMENTS = 5;
const CHECKS = ['lint', 'types', 'unit tests', 'build'];
const ROLES = ['author', 'assignee', 'commenter', 'mentioned'] as const;

interface Plan {
  kind: 'pull' | 'issue';
  /** How the item involves the viewer, if it does. */
  role?: (typeof ROLES)[number];
  pending: boolean;
}

function addItem(github: FakeGitHub, repo: Repo, plan: Plan, writer: Writer) {
  const { kind, role, pending } = plan;
  const me = github.login;
  const options = {
    by: role === 'author' ? me : writer.author(),
    title: writer.rareTitle(kind),
    body: writer.body() + (role === 'mentioned' ? `\n\ncc @${me}` : ''),
    labels: writer.sample(LABELS, 2),
    assignees: role === 'assignee' ? [me] : [],
  };
  // Spread over the last month, and all at least an hour old.
  let age = 8 * HOUR + writer.below(30 * 24 * HOUR);
  const item = github.ago(age, () =>
    kind === 'pull' ? repo.openPull(options) : repo.openIssue(options),
  );
  const later = (act: () => unknown) =>
    github.ago((age -= 1000 + writer.below(HOUR - 1000)), act);

  for (let index = 0; index < COMMENTS; index++) {
    const by = role === 'commenter' && index === 2 ? me : writer.person();
    later(() => item.comment(by, writer.text()));
  }
  if (item.type === 'PullRequest') {
    for (const verdict of ['COMMENTED', 'APPROVED'] as const) {
      const body = writer.text(1);
      later(() => item.review(writer.person(), verdict, { body }));
    }
    github.ago(age, () =>
      CHECKS.forEach((name, index) =>
        item.check(name, pending && index === 0 ? 'IN_PROGRESS' : 'SUCCESS'),
      ),
    );
  }
}

function fill(github: FakeGitHub, repoCount: number, seed: number) {
  const writer = new Writer(seed);
  let involved = 0;
  for (let index = 0; index < repoCount; index++) {
    const repo = github.ago(365 * 24 * HOUR, () =>
      github.addRepo(writer.repoName(index)),
    );
    paintLabels(repo);
    // Beyond GitHub's own, each repository chooses its colours.
    OWN_LABELS.forEach(name => repo.label(name, { color: writer.color() }));
    // Two repositories in five hold one pull request and one issue of the viewer's.
    const role = index % 5 < 2 ? ROLES[involved++ % ROLES.length] : undefined;
    const mine = writer.below(ITEMS_OF_A_KIND);
    for (let place = 0; place < ITEMS_OF_A_KIND; place++) {
      const plan =
        place === mine
          ? { role, pending: index % 5 === 0 }
          : { pending: false };
      addItem(github, repo, { ...plan, kind: 'pull' }, writer);
      addItem(github, repo, { ...plan, kind: 'issue' }, writer);
    }
  }
  return github;
}

/**
 * 50 repositories of 20 open pull requests and 20 open issues; 5 comments and
 * 2 labels an item; 2 reviews and 4 checks a pull request. 40 items involve the
 * viewer, 20 of them pull requests, 10 of those pending.
 */
export function workloadS(github: FakeGitHub, seed = 1): FakeGitHub {
  return fill(github, REPOS_IN_S, seed);
}

/** Ten times workload S. */
export function workloadL(github: FakeGitHub, seed = 1): FakeGitHub {
  return fill(github, 10 * REPOS_IN_S, seed);
}

/** A new comment on one pull request and one issue in each of 5 repositories. */
export function changeWorkload(github: FakeGitHub, seed = 1): Item[] {
  const writer = new Writer(seed);
  const items = writer
    .sample(github.repos, 5)
    .flatMap(repo => [writer.pick(repo.pulls), writer.pick(repo.issues)]);
  items.forEach(item => item.comment(writer.person(), writer.text()));
  return items;
}
