import { uniq } from 'es-toolkit/array';
import { findGone, NODES_PER_LOOK, readRepos } from '../github/repos';
import { present } from '../model/collections';
import { isComment, sourceOf } from '../model/event';
import type { Label, Row } from '../model/item';
import { isUnread } from '../model/mark';
import { feedsOf, isFollowed, type Repository } from '../model/repository';
import { DAY_MS, isWithin } from '../model/time';
import { movePosition, positionOf, repoPositionSlot } from '../store/positions';
import { enqueue, PRIORITY } from '../store/queue';
import { merge, type Draft, type Reader } from '../store/slot';
import { patchRepo, repoSlot, reposOf } from '../store/slots';
import { readLineOf, rows } from '../store/tables';
import { inBatches } from './batches';
import type { Connection } from './connection';
import { saveLabels } from './save/labels';
import { noteMissing } from './save/problems';

/** The comments whose removal would change a count, a section or a turn. */
function decisiveComments(reader: Reader, repo: Repository, row: Row) {
  const line = readLineOf(reader, repo, row);
  const ids = row.events
    .filter(
      event =>
        event.type === 'mention' || (isComment(event) && isUnread(event, line)),
    )
    .map(sourceOf);
  return uniq(present([...ids, row.myReply?.id])).filter(id => id !== row.id);
}

/** Open items are asked for by id only where a count of them has not shown that all are there. */
const nodesToLookFor = (reader: Reader, repo: Repository, whole: Set<Row>) =>
  rows
    .all(reader, repo)
    .flatMap(row =>
      [
        ...(whole.has(row) ? [] : [row.id]),
        ...decisiveComments(reader, repo, row),
      ].map(id => ({ id, repo, row })),
    );

function saveUsedLabels(
  draft: Draft,
  repo: Repository,
  labels: Record<string, Label>,
) {
  const used = new Set(rows.all(draft, repo).flatMap(row => row.labelIds));
  saveLabels(draft, repo, known =>
    Object.keys(known).map(id => [id, (used.has(id) && labels[id]) || null]),
  );
}

async function check(connection: Connection, repos: Repository[]) {
  const { client, store, settings, now } = connection;
  const { details, counts } = await readRepos(client, repos, {
    counted: repos.flatMap(feedsOf).filter(isFollowed),
    labels: settings.syncLabels,
  });
  const feeds = counts.map(({ feed, open }) => {
    const stored = rows.inFeed(store, feed).filter(row => row.state === 'open');
    return { feed, stored, lacking: open - stored.length };
  });
  const whole = new Set(feeds.flatMap(one => (one.lacking ? [] : one.stored)));
  const nodes = details.flatMap(({ repo, found }) =>
    typeof found === 'string' ? [] : nodesToLookFor(store, repo, whole),
  );
  const gone: typeof nodes = [];
  await inBatches(connection, nodes, {
    name: 'exist',
    weigh: ({ id, row }) => (id === row.id ? 0.5 : 0.04),
    mostEntries: NODES_PER_LOOK,
    request: async batch => gone.push(...(await findGone(client, batch))),
  });

  await connection.save(draft => {
    const isKnown = ({ repo }: { repo: Repository }) =>
      draft.get(repoSlot(repo));
    for (const { repo, found } of details.filter(isKnown)) {
      merge(draft, repoPositionSlot(repo), { checkedAt: now() });
      noteMissing(draft, repo, typeof found === 'string' ? found : null);
      if (typeof found === 'string') continue;
      patchRepo(draft, repo, { ...found.facts, id: repo.id });
      if (settings.syncLabels) saveUsedLabels(draft, repo, found.labels);
    }
    for (const { feed, lacking } of feeds) {
      const { backlog = { of: 'open' as const } } = positionOf(draft, feed);
      if (lacking > 0 && isKnown(feed)) movePosition(draft, feed, { backlog });
    }
    for (const { repo, row } of gone.filter(isKnown))
      enqueue(draft, repo, row, { priority: PRIORITY.housekeeping });
  });
}

/** Looks daily for what moves no update time: deleted and moved items, deleted and hidden comments, names and labels. */
export async function runHousekeeping(connection: Connection) {
  const { store, serverId, now } = connection;
  const synced = reposOf(store, serverId).filter(
    repo =>
      !repo.isArchived &&
      !repo.unconfirmed &&
      (feedsOf(repo).some(isFollowed) || !rows.isEmpty(store, repo)),
  );
  const checkedAt = (repo: Repository) =>
    store.get(repoPositionSlot(repo)).checkedAt;
  await connection.save(draft => {
    for (const repo of synced.filter(one => !checkedAt(one)))
      merge(draft, repoPositionSlot(repo), { checkedAt: now() });
  });
  const due = synced.filter(repo => !isWithin(DAY_MS, checkedAt(repo), now()));
  await inBatches(connection, due, {
    name: 'repos',
    weigh: () => 0.4,
    request: batch => check(connection, batch),
  });
}
