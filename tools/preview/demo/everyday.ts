import type { Writer } from '../../fake-github/workloads/writer';
import type { Issue } from '../../fake-github/world/issue';
import type { Pull } from '../../fake-github/world/pull';
import type { DemoRepo } from './catalog';
import { runChecks, type Company } from './company';
import { issueBody, mention, pullBody, remark } from './text';

const HOUR = 3_600_000;

// Dealt out in turn. Their lengths share no factor, so every pairing comes up.
const ROLES = [
  'author',
  'none',
  'commenter',
  'none',
  'none',
  'mentioned',
  'none',
  'none',
] as const;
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

function endPull(pull: Pull, isDone: boolean, me: string, writer: Writer) {
  const result = RESULTS[pull.number % RESULTS.length];
  if (isDone) {
    const reviewer = pull.author === 'jo-marsh' ? 'bjornk' : 'jo-marsh';
    runChecks(pull).review(reviewer, 'APPROVED');
    pull.merge(reviewer);
  } else if (pull.author === me) {
    runChecks(pull).requestReview(writer.person(), me);
  } else if (result) {
    runChecks(pull, result).conflict(writer.below(8) === 0);
  } else {
    pull.setDraft();
  }
}

/** Adds a repository's catalogued items. Some involve the viewer, but none is their turn. */
export function addEveryday(
  company: Company,
  entry: DemoRepo,
  writer: Writer,
): void {
  const { me } = company;
  const repo = company.repo(entry.name);
  const { world } = repo;
  const lines = [...entry.pulls, ...entry.issues];
  lines.forEach((line, index) => {
    const [title = '', labels = ''] = line.split(' | ');
    const turn = world.items.length;
    const [role, fate] = [
      ROLES[turn % ROLES.length],
      FATES[turn % FATES.length],
    ];
    const person = role === 'author' ? me : writer.person();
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
      say(me);
    }
    for (let left = writer.below(3); left > 0; left--) {
      say(writer.person());
    }
    if (role === 'mentioned') {
      later(() => item.comment(writer.person(), mention(writer, me)));
      say(me);
    }
    later(() => {
      if (item.type === 'PullRequest') {
        endPull(item, fate === 'done', me, writer);
      }
      if (fate !== 'open') {
        item.close(person, fate === 'done' ? 'COMPLETED' : 'NOT_PLANNED');
      }
    });
  });
}
