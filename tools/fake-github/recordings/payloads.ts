import { readFileSync } from 'node:fs';
import * as v from 'valibot';

const login = v.pipe(
  v.object({ login: v.string() }),
  v.transform(user => user.login),
);
const time = v.pipe(v.string(), v.transform(Date.parse));
const optionalText = v.optional(
  v.pipe(
    v.nullable(v.string()),
    v.transform(text => text ?? undefined),
  ),
);

const label = v.object({
  name: v.string(),
  color: v.string(),
  description: v.nullish(v.string(), null),
});

const item = v.object({
  html_url: v.string(),
  number: v.number(),
  state: optionalText,
  user: login,
  title: v.string(),
  body: optionalText,
  created_at: time,
  labels: v.optional(v.array(label), []),
  assignees: v.optional(v.array(login), []),
  milestone: v.nullish(v.object({ title: v.string() })),
});

const pull = v.object({
  ...item.entries,
  head: v.object({ ref: v.string(), sha: v.string() }),
  draft: v.optional(v.boolean()),
  requested_reviewers: v.array(login),
  additions: v.optional(v.number()),
  deletions: v.optional(v.number()),
});

const reply = v.object({ id: v.number(), user: login, body: optionalText });
const comment = v.object({ ...reply.entries, created_at: time });

const inlineComment = v.object({
  ...comment.entries,
  pull_request_review_id: v.number(),
  in_reply_to_id: v.optional(v.number()),
  path: v.string(),
  diff_hunk: v.string(),
  original_line: v.nullish(v.number()),
});

const review = v.object({
  ...reply.entries,
  state: v.string(),
  submitted_at: time,
});

const checkRun = v.object({
  head_sha: v.string(),
  name: v.string(),
  status: v.string(),
  conclusion: optionalText,
  app: v.object({ name: v.string() }),
  output: v.object({ title: optionalText }),
});

const status = v.object({
  context: v.string(),
  state: v.string(),
  description: optionalText,
  target_url: optionalText,
});

const readJson = (path: string): unknown =>
  JSON.parse(readFileSync(path, 'utf8'));

/** The bodies of a scenario's replies, with lists flattened. */
function responses(scenario: string): unknown[] {
  const path = require.resolve(
    `@octokit/fixtures/scenarios/api.github.com/${scenario}/normalized-fixture.json`,
  );
  const calls = v.parse(
    v.array(v.object({ response: v.unknown() })),
    readJson(path),
  );
  return calls.flatMap(call => call.response);
}

/** GitHub's recorded payloads, cut down to the fields that the fake holds. */
export function readRecordings() {
  const webhooks = v.parse(
    v.array(v.object({ name: v.string(), examples: v.array(v.unknown()) })),
    readJson(require.resolve('@octokit/webhooks-examples')),
  );
  const examples = <Shape extends v.ObjectEntries>(
    name: RegExp,
    shape: Shape,
  ) =>
    webhooks
      .filter(webhook => name.test(webhook.name))
      .flatMap(webhook => v.parse(v.array(v.object(shape)), webhook.examples));

  const [unlabelled, ...added] = responses('add-labels-to-issue');
  const [found] = responses('search-issues');
  const onPull = { pull_request: pull };
  const threads = examples(/^pull_request_review_thread$/, {
    ...onPull,
    thread: v.object({ comments: v.array(inlineComment) }),
  });
  return {
    pulls: examples(/^pull_request/, onPull).map(event => event.pull_request),
    issues: [
      ...examples(/^issue(s|_comment)$/, { issue: item }).map(
        event => event.issue,
      ),
      ...v.parse(v.array(item), responses('paginate-issues')),
      ...v.parse(v.object({ items: v.array(item) }), found).items,
      { ...v.parse(item, unlabelled), labels: v.parse(v.array(label), added) },
    ],
    labels: examples(/^label$/, {
      label,
      repository: v.object({ full_name: v.string() }),
    }),
    comments: examples(/^issue_comment$/, { issue: item, comment }),
    reviews: examples(/^pull_request_review$/, { ...onPull, review }),
    inlineComments: [
      ...examples(/^pull_request_review_comment$/, {
        ...onPull,
        comment: inlineComment,
      }),
      ...threads.flatMap(({ pull_request, thread }) =>
        thread.comments.map(each => ({ pull_request, comment: each })),
      ),
    ],
    checkRuns: examples(/^check_run$/, { check_run: checkRun }).map(
      event => event.check_run,
    ),
    statuses: [
      ...examples(/^status$/, status.entries),
      // The scenario creates two statuses, and then reads them back.
      ...v.parse(v.array(status), responses('create-status').slice(0, 2)),
    ],
  };
}

export type Recordings = ReturnType<typeof readRecordings>;
