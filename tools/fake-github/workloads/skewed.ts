import type { FakeGitHub } from '../fakeGitHub';
import { Writer } from './writer';

const MINUTE = 60_000;
const ISSUES = 10_000;
const THREAD_COMMENTS = 2000;
const HUGE_BODY_LENGTH = 65_536;

function hugeBody(writer: Writer): string {
  let body = '';
  while (body.length < HUGE_BODY_LENGTH) {
    body += `${writer.body()}\n\n`;
  }
  return body.slice(0, HUGE_BODY_LENGTH);
}

/**
 * One repository of 10,000 open issues and 100 labels. Every hundredth issue
 * has a 64 KB body. The last, which is the viewer's, also has every label and
 * 2,000 comments. A small repository beside it shows whether it is starved.
 */
export function workloadSkewed(github: FakeGitHub, seed = 1): FakeGitHub {
  const writer = new Writer(seed);
  const huge = github.addRepo('acme/monolith');
  const labels = Array.from({ length: 100 }, (_, index) => `area-${index + 1}`);
  let age = (ISSUES + THREAD_COMMENTS + 60) * MINUTE;
  const later = <Result>(act: () => Result) => github.ago((age -= MINUTE), act);

  for (let number = 1; number <= ISSUES; number++) {
    const isThread = number === ISSUES;
    const issue = later(() =>
      huge.openIssue({
        by: isThread ? github.login : writer.author(),
        title: writer.rareTitle('issue'),
        body: number % 100 === 0 ? hugeBody(writer) : writer.body(),
        labels: isThread ? labels : writer.sample(labels, 2),
      }),
    );
    while (isThread && issue.comments.length < THREAD_COMMENTS) {
      later(() => issue.comment(writer.person(), writer.text()));
    }
  }

  // The app opens on pull requests, so this one has it load the huge repository first.
  later(() => huge.openPull({ title: writer.title('pull') }));

  const small = github.addRepo('acme/tools');
  for (let count = 0; count < 5; count++) {
    const title = writer.title('pull');
    later(() => small.openPull({ by: writer.person(), title }));
  }
  return github;
}
