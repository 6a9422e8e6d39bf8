import { readFileSync } from 'node:fs';
import { z } from 'zod';

const login = z.object({ login: z.string() }).transform(user => user.login);
const time = z.string().transform(Date.parse);
const optionalText = z
  .string()
  .nullish()
  .transform(text => text ?? undefined);

const label = z.object({
  name: z.string(),
  color: z.string(),
  description: z.string().nullable().default(null),
});

const item = z.object({
  html_url: z.string(),
  number: z.number(),
  state: optionalText,
  user: login,
  title: z.string(),
  body: optionalText,
  created_at: time,
  labels: label.array().default([]),
  assignees: login.array().default([]),
  milestone: z.object({ title: z.string() }).nullish(),
});

const pull = item.extend({
  head: z.object({ ref: z.string(), sha: z.string() }),
  draft: z.boolean().optional(),
  requested_reviewers: login.array(),
  additions: z.number().optional(),
  deletions: z.number().optional(),
});

const reply = z.object({ id: z.number(), user: login, body: optionalText });
const comment = reply.extend({ created_at: time });

const inlineComment = comment.extend({
  pull_request_review_id: z.number(),
  in_reply_to_id: z.number().optional(),
  path: z.string(),
  diff_hunk: z.string(),
  original_line: z.number().nullish(),
});

const review = reply.extend({ state: z.string(), submitted_at: time });

const checkRun = z.object({
  head_sha: z.string(),
  name: z.string(),
  status: z.string(),
  conclusion: optionalText,
  app: z.object({ name: z.string() }),
  output: z.object({ title: optionalText }),
});

const status = z.object({
  context: z.string(),
  state: z.string(),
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
  const calls = z
    .object({ response: z.unknown() })
    .array()
    .parse(readJson(path));
  return calls.flatMap(call => call.response);
}

/** GitHub's recorded payloads, cut down to the fields that the fake holds. */
export function readRecordings() {
  const webhooks = z
    .object({ name: z.string(), examples: z.unknown().array() })
    .array()
    .parse(readJson(require.resolve('@octokit/webhooks-examples')));
  const examples = <Shape extends z.ZodRawShape>(name: RegExp, shape: Shape) =>
    webhooks
      .filter(webhook => name.test(webhook.name))
      .flatMap(webhook => z.object(shape).array().parse(webhook.examples));

  const [unlabelled, ...added] = responses('add-labels-to-issue');
  const [found] = responses('search-issues');
  const onPull = { pull_request: pull };
  const threads = examples(/^pull_request_review_thread$/, {
    ...onPull,
    thread: z.object({ comments: inlineComment.array() }),
  });
  return {
    pulls: examples(/^pull_request/, onPull).map(event => event.pull_request),
    issues: [
      ...examples(/^issue(s|_comment)$/, { issue: item }).map(
        event => event.issue,
      ),
      ...item.array().parse(responses('paginate-issues')),
      ...z.object({ items: item.array() }).parse(found).items,
      { ...item.parse(unlabelled), labels: label.array().parse(added) },
    ],
    labels: examples(/^label$/, {
      label,
      repository: z.object({ full_name: z.string() }),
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
      ...examples(/^status$/, status.shape),
      // The scenario creates two statuses, and then reads them back.
      ...status.array().parse(responses('create-status').slice(0, 2)),
    ],
  };
}

export type Recordings = ReturnType<typeof readRecordings>;
