import { IDS_PER_FIELD } from '../../github/graph';
import { probe } from '../../github/listing';
import { present } from '../../model/collections';
import type { ProblemKind } from '../../model/problem';
import { feedsOf, type Feed } from '../../model/repository';
import { movePosition, positionOf, rotationSlot } from '../../store/positions';
import { merge, type Draft } from '../../store/slot';
import { reposOf } from '../../store/slots';
import { inBatches } from '../batches';
import type { Connection } from '../connection';
import { noteFeedProblem } from '../save/problems';
import { pollRequest, savePolled, type Polled } from './poll';
import { nextShare } from './rotation';

/** A request has one field for repositories, one for polled items and one for labels, so they travel side by side. */
interface Probe {
  feeds: Feed[];
  polled?: Polled;
  labelId?: string;
  /** The index of the probe that follows it. */
  next: number;
}

/** Items that are polled in turn fill the room left in the requests. With less room than this, they get a request of their own. */
const LEAST_POLLED_IN_TURN = 20;

export async function planProbes(
  connection: Connection,
  { urgent, inTurn }: { urgent: Polled[]; inTurn: Polled[] },
  labelIds: readonly string[],
): Promise<Probe[]> {
  const { store, serverId } = connection;
  const repos = reposOf(store, serverId)
    .filter(repo => !repo.isArchived)
    .map(repo =>
      feedsOf(repo).filter(
        feed => positionOf(store, feed).watermark !== undefined,
      ),
    )
    .filter(feeds => feeds.length > 0);

  const requests = Math.ceil(
    Math.max(repos.length, urgent.length) / IDS_PER_FIELD,
  );
  const room = requests * IDS_PER_FIELD - urgent.length;
  const size =
    room < LEAST_POLLED_IN_TURN ? IDS_PER_FIELD : Math.min(room, IDS_PER_FIELD);
  const share = await nextShare(connection, 'polled', inTurn, size);

  const polled = [...urgent, ...share];
  const length = Math.max(repos.length, polled.length, labelIds.length);
  return Array.from({ length }, (_, index) => ({
    feeds: repos[index] ?? [],
    polled: polled[index],
    labelId: labelIds[index],
    next: (index + 1) % length,
  }));
}

function saveNewest(
  draft: Draft,
  feed: Feed,
  found: number | ProblemKind,
  now: number,
) {
  if (typeof found === 'string')
    return noteFeedProblem(draft, feed, found, now);
  const { watermark, listedAt, changes, backlog } = positionOf(draft, feed);
  if (watermark === undefined) return;
  const unchanged = found <= watermark && listedAt === undefined;
  if (!unchanged) movePosition(draft, feed, { changes: changes ?? {} });
  // While a list is unfinished, only that list can say that the feed is well.
  else if (!changes && !backlog) noteFeedProblem(draft, feed, null, now);
}

/** Finds which feeds have changed, and polls in the same requests. */
export function runProbes(connection: Connection, probes: readonly Probe[]) {
  const { client, serverId, save, now } = connection;
  return inBatches(connection, probes, {
    name: 'probe',
    weigh: ({ feeds, polled }) => feeds.length / 4 + (polled ? 0.45 : 0.05),
    request: batch =>
      connection.exclusive(async () => {
        const poll = pollRequest(
          connection,
          present(batch.map(({ polled }) => polled)),
          present(batch.map(({ labelId }) => labelId)),
        );
        const feeds = batch.flatMap(each => each.feeds);
        const { newest, polled } = await probe(client, feeds, poll);
        await save(draft => {
          for (const { feed, found } of newest)
            saveNewest(draft, feed, found, now());
          merge(draft, rotationSlot(serverId), { probed: batch.at(-1)?.next });
        });
        await savePolled(connection, polled);
      }),
    giveUp: ({ feeds }, kind) =>
      save(draft =>
        feeds.forEach(feed => noteFeedProblem(draft, feed, kind, now())),
      ),
  });
}
