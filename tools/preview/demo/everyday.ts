import type { Writer } from '../../fake-github/workloads/writer';
import type { Issue } from '../../fake-github/world/issue';
import type { Pull } from '../../fake-github/world/pull';
import type { Repo } from '../../fake-github/world/repo';
import { VIEWER, type DemoRepo } from './catalog';
import { issueBody, mention, pullBody, remark } from './text';

const HOUR = 3_600_000;

// Dealt out in turn. Their lengths share no factor, so every pairing comes up.
const ROLES = ['author', 'none', 'commenter', 'none', 'mentioned'] as const;
const FATES = [
  'open',
  'open',
  'done',
  'open',
  'open',
  'open',
  'dropped',
] as const;
const RESULTS = [
  'SUCCESS',
  'IN_PROGRESS',
  'SUCCESS',
  'FAILURE',
  'SUCCESS',
  null,
] as const;

function endPull(
  pull: Pull,
  isDone: boolean,
  checks: string[],
  writer: Writer,
) {
  const dealt = RESULTS[pull.number % RESULTS.length];
  const result = isDone ? 'SUCCESS' : dealt;
  if (result) {
    checks.forEach((name, index) =>
      pull.check(name, index === checks.length - 1 ? result : 'SUCCESS'),
    );
  }
  if (isDone) {
    pull.review(writer.person(), 'APPROVED');
    pull.merge(writer.person());
  } else if (result === null) {
    pull.setDraft();
  } else {
    pull.conflict(writer.below(8) === 0);
  }
}

/** Adds a repository's catalogued items, spread over every section. */
export function addEveryday(repo: Repo, entry: DemoRepo, writer: Writer): void {
  const { world } = repo;
  const lines = [...entry.pulls, ...entry.issues];
  lines.forEach((line, index) => {
    const [title = '', labels = ''] = line.split(' | ');
    const turn = world.items.length;
    const [role, fate] = [
      ROLES[turn % ROLES.length],
      FATES[turn % FATES.length],
    ];
    const person = role === 'author' ? VIEWER : writer.person();
    const options = {
      by: title.startsWith('Bump') ? 'dependabot[bot]' : person,
      title,
      labels: labels.split(', '),
      number: entry.firstNumber + index * 5,
      additions: 4 + writer.below(400),
      deletions: writer.below(120),
    };
    let age = (12 + writer.below(130)) * HOUR;
    const later = (act: () => unknown) =>
      world.ago((age -= HOUR / 4 + writer.below(2 * HOUR)), act);
    const item: Issue | Pull = world.ago(age, () =>
      index < entry.pulls.length
        ? repo.openPull({ ...options, body: pullBody(title) })
        : repo.openIssue({ ...options, body: issueBody(title) }),
    );

    const say = (by: string) =>
      later(() => item.comment(by, remark(writer, item)));
    if (role === 'commenter') {
      say(VIEWER);
    }
    for (let left = writer.below(3); left > 0; left--) {
      say(writer.person());
    }
    if (role === 'mentioned') {
      later(() => item.comment(writer.person(), mention(writer)));
    }
    later(() => {
      if (item.type === 'PullRequest') {
        endPull(item, fate === 'done', entry.checks, writer);
      }
      if (fate !== 'open') {
        item.close(person, fate === 'done' ? 'COMPLETED' : 'NOT_PLANNED');
      }
    });
  });
}
