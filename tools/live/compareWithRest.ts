import * as v from 'valibot';
import type { Client } from '../../src/core/github/client';
import { kindOf } from '../../src/core/model/problem';
import { feedsOf, type Repository } from '../../src/core/model/repository';
import { positionOf } from '../../src/core/store/positions';
import { queue } from '../../src/core/store/queue';
import type { Tracker } from '../../src/core/tracker';

const MOST_REPOS = 10;

const repoSchema = v.object({ open_issues_count: v.number() });
const issuesSchema = v.array(
  v.object({
    number: v.number(),
    comments: v.number(),
    updated_at: v.string(),
  }),
);

const isSynced = ({ store }: Tracker, repo: Repository) =>
  queue.all(store, repo).every(entry => entry.fetchedAt) &&
  feedsOf(repo).every(feed => {
    const { watermark, backlog } = positionOf(store, feed);
    return watermark !== undefined && !backlog;
  });

async function compareRepo(tracker: Tracker, client: Client, repo: Repository) {
  const url = `${client.bases.apiBase}/repos/${repo.fullName}`;
  const { pr, issue } = tracker.snapshot().items;
  const items = [...pr, ...issue].filter(item => item.repo === repo);
  const rest = v.parse(repoSchema, (await client.get(url)).body);
  const latest = await client.get(`${url}/issues?sort=updated&per_page=100`);
  const comments = { here: 0, rest: 0 };
  for (const listed of v.parse(issuesSchema, latest.body)) {
    // An item that has changed since the sync would prove nothing.
    const item = items.find(
      ({ row }) =>
        row.number === listed.number &&
        row.updatedAt === Date.parse(listed.updated_at),
    );
    const stored = item && (await tracker.items.conversation(item.key));
    if (!stored) continue;
    comments.here += stored.comments.filter(
      one => one.type === 'comment',
    ).length;
    comments.rest += listed.comments;
  }
  const open = items.filter(({ row }) => row.state === 'open').length;
  const agree =
    open === rest.open_issues_count && comments.here === comments.rest;
  return {
    'Open items': `${open} / ${rest.open_issues_count}`,
    Comments: `${comments.here} / ${comments.rest}`,
    Result: agree ? 'agree' : 'differ',
  };
}

/** Compares what was synced of some repositories with what REST says of them. They are numbered, not named. */
export async function compareWithRest(tracker: Tracker, client: Client) {
  const repos = tracker
    .snapshot()
    .repositories.filter(repo => isSynced(tracker, repo))
    .slice(0, MOST_REPOS);
  const rows = [];
  for (const [index, repo] of repos.entries()) {
    const row = await compareRepo(tracker, client, repo).catch(error => ({
      'Open items': '',
      Comments: '',
      Result: kindOf(error),
    }));
    rows.push({ Repository: index + 1, ...row });
  }
  return rows;
}
