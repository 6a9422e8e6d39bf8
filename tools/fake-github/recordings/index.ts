import { groupBy, maxBy, once, uniqBy } from 'es-toolkit';
import assert from 'node:assert';
import * as v from 'valibot';
import type { Review } from '../world/comments';
import { CHECK_STATES, STATUS_STATES } from '../world/commit';
import type { ItemOptions } from '../world/item';
import type { Pull } from '../world/pull';
import type { Repo } from '../world/repo';
import type { Thread } from '../world/thread';
import type { World } from '../world/world';
import { readRecordings, type Recordings } from './payloads';

type RecordedItem = Recordings['issues'][number];

const recordings = once(readRecordings);

const repoName = (item: RecordedItem) =>
  item.html_url.split('/').slice(3, 5).join('/');

const refOf = (item: RecordedItem) => `${repoName(item)}#${item.number}`;

const upperCase = <const Value extends string>(
  values: readonly Value[],
  text: string,
) => v.parse(v.picklist(values), text.toUpperCase());

/** Many payloads show one object. Keeps the one that says most about each. */
function fullest<Payload>(
  payloads: Payload[],
  key: (payload: Payload) => string | number,
): Payload[] {
  return Object.values(groupBy(payloads, key)).flatMap(
    group => maxBy(group, payload => JSON.stringify(payload).length) ?? [],
  );
}

function pullOf(world: World, recorded: RecordedItem): Pull {
  const pull = world.findRepo(repoName(recorded))?.item(recorded.number);
  assert(pull?.type === 'PullRequest', `${refOf(recorded)} was not added`);
  return pull;
}

/** Adds the issues and pull requests that were recorded as open, with their labels and dates. */
export function addRecordedItems(world: World): void {
  const { pulls, issues, labels } = recordings();
  function addEach<Recorded extends RecordedItem>(
    all: Recorded[],
    open: (repo: Repo, options: ItemOptions, item: Recorded) => unknown,
  ) {
    for (const item of fullest(
      all.filter(({ state }) => state === 'open'),
      refOf,
    )) {
      const repo =
        world.findRepo(repoName(item)) ?? world.addRepo(repoName(item));
      item.labels.forEach(label => repo.label(label.name, label));
      const options = {
        ...item,
        by: item.user,
        labels: item.labels.map(label => label.name),
        milestone: item.milestone?.title,
      };
      // Payloads about issues show pull requests too.
      if (!repo.item(item.number)) {
        world.at(item.created_at, () => open(repo, options, item));
      }
    }
  }
  addEach(pulls, (repo, options, pull) =>
    repo.openPull({
      ...options,
      branch: pull.head.ref,
      reviewers: pull.requested_reviewers,
    }),
  );
  addEach(issues, (repo, options) => repo.openIssue(options));
  for (const { label, repository } of labels) {
    world.findRepo(repository.full_name)?.label(label.name, label);
  }
}

/** Adds the comments, reviews and threads of those items, dated `time` or else as recorded. */
export function addRecordedReplies(world: World, time?: number): void {
  const { comments, reviews, inlineComments } = recordings();
  for (const { issue, comment } of fullest(
    comments,
    event => event.comment.id,
  )) {
    const item = world.findRepo(repoName(issue))?.item(issue.number);
    world.at(time ?? comment.created_at, () =>
      item?.comment(comment.user, comment.body),
    );
  }

  const reviewsById = new Map<number, Review>();
  for (const { pull_request, review } of uniqBy(
    reviews,
    event => event.review.id,
  )) {
    const verdict = upperCase(
      ['APPROVED', 'CHANGES_REQUESTED', 'COMMENTED'],
      review.state,
    );
    const added = world.at(time ?? review.submitted_at, () =>
      pullOf(world, pull_request).review(review.user, verdict, review),
    );
    reviewsById.set(review.id, added);
  }

  const threadsByComment = new Map<number | undefined, Thread>();
  for (const { pull_request, comment } of fullest(
    inlineComments,
    event => event.comment.id,
  )) {
    const place = threadsByComment.get(comment.in_reply_to_id) ?? {
      path: comment.path,
      line: comment.original_line ?? undefined,
      diffHunk: comment.diff_hunk,
    };
    const { thread } = world.at(time ?? comment.created_at, () => {
      const review =
        reviewsById.get(comment.pull_request_review_id) ??
        pullOf(world, pull_request).review(comment.user, 'COMMENTED');
      return review.inline(comment.body ?? '', place);
    });
    threadsByComment.set(comment.id, thread);
  }
}

/** Adds check runs and statuses. Those of a commit that no recorded pull request has go on the newest. */
export function addRecordedCi(world: World): void {
  const { pulls, checkRuns, statuses } = recordings();
  const newest = maxBy(pulls, pull => pull.created_at);
  assert(newest, 'No pull request was recorded');
  const stateOf = (run: Recordings['checkRuns'][number]) =>
    run.conclusion ?? run.status;
  for (const run of uniqBy(
    checkRuns,
    each => `${each.name} ${stateOf(each)}`,
  )) {
    const pull = pulls.find(({ head }) => head.sha === run.head_sha) ?? newest;
    pullOf(world, pull).check(run.name, upperCase(CHECK_STATES, stateOf(run)), {
      app: run.app.name,
      workflow: null,
      title: run.output.title,
    });
  }
  for (const { context, state, description, target_url: url } of statuses) {
    pullOf(world, newest).status(context, upperCase(STATUS_STATES, state), {
      description,
      url,
    });
  }
}

/** Fills a world from GitHub's recorded payloads. */
export function fillFromRecordings(world: World): void {
  addRecordedItems(world);
  addRecordedReplies(world);
  addRecordedCi(world);
}
