import { fetchItems } from '../github/items';
import type { Fetched } from '../github/toItem';
import type { Row } from '../model/item';
import type { ProblemKind } from '../model/problem';
import { dropRow } from '../store/dropping';
import type { Draft, Reader } from '../store/slot';
import { rows } from '../store/tables';
import { decodeComments, openingKey, pageKeys } from '../store/texts';
import { inBatches } from './batches';
import { addCheckLists } from './ci';
import { ledgerOf, owe, patchLedger, withEntry, type Feed } from './feed';
import { planRevisit } from './revisit';
import { saveItem } from './saveItem';
import type { Session } from './session';

export interface Target {
  feed: Feed;
  id: string;
  /** Absent for an item that is not stored. */
  number?: number;
  /** The update that a listing just showed. Such an item is not gone, whatever a lagging replica says. */
  listedAt?: number;
  /** It belongs to its repository's first sync. */
  first?: boolean;
}

const BATCH = 50;

function settle(draft: Draft, { feed, id }: Target) {
  const owed = ledgerOf(draft, feed)?.owed;
  if (owed && id in owed)
    patchLedger(draft, feed, { owed: withEntry(owed, id) });
}

function postpone(
  draft: Draft,
  session: Session,
  target: Target,
  tooLarge: boolean,
) {
  const { feed, id, first, listedAt } = target;
  session.problems.set(
    feed.repo.id,
    tooLarge ? 'itemTooLarge' : 'itemsUnreadable',
  );
  owe(draft, feed, id, first);
  // Opening an item gives 0, which is no change.
  const changedAt = listedAt || undefined;
  planRevisit(draft, session, target, { changedAt, alone: true });
}

/** What is stored of each target. */
async function recall({ store, server }: Session, targets: readonly Target[]) {
  const known = targets.map(target => {
    const { feed, id, number } = target;
    const previous =
      number === undefined
        ? undefined
        : rows.get(store, feed.repo, { id, number });
    const keys = previous
      ? [openingKey(server.id, id), ...pageKeys(server.id, previous)]
      : [];
    return { target, id, previous, keys };
  });
  const texts = await store.read(known.flatMap(({ keys }) => keys));
  return known.map(({ keys, ...entry }) => {
    const own = texts.splice(0, keys.length);
    const storedTexts = new Map(keys.map((key, index) => [key, own[index]]));
    return { ...entry, storedTexts, pages: own.slice(1) };
  });
}

/** A first sync is silent, so it needs an item's events only to tell them from more in the same moment. */
function needsEvents(reader: Reader, { feed, listedAt = Infinity }: Target) {
  const ledger = ledgerOf(reader, feed);
  return ledger?.baselined || (ledger?.busy && listedAt > ledger.floor);
}

function verdictOn(
  result: Fetched | ProblemKind | undefined,
  target: Target,
  previous?: Row,
): Fetched | 'gone' | 'failed' {
  const listed = target.listedAt !== undefined;
  if (typeof result !== 'object')
    return result === 'notFound' && !listed ? 'gone' : 'failed';
  if (result.repoId !== target.feed.repo.id) return 'gone';
  const expected = Math.max(target.listedAt ?? 0, previous?.updatedAt ?? 0);
  return result.row.updatedAt < expected ? 'failed' : result;
}

/** Fetches some items and saves them at once. With `thorough`, nothing stored is taken on trust. */
export const fetchAndSave = (
  session: Session,
  targets: readonly Target[],
  thorough = false,
) =>
  session.exclusive(async () => {
    const { client, server, scope, store } = session;
    const known = await recall(session, targets);
    const results = await fetchItems(
      client,
      known.map(({ id, target, previous, pages }) => ({
        id,
        kind: target.feed.kind,
        stored:
          (!thorough && previous?.scope === scope && decodeComments(pages)) ||
          [],
      })),
      {
        server,
        scope,
        events: known.some(
          ({ target, previous }) => previous ?? needsEvents(store, target),
        ),
      },
    );
    const outcomes = known.map(entry => {
      const item = verdictOn(
        results.get(entry.id),
        entry.target,
        entry.previous,
      );
      return {
        ...entry,
        item,
        ci: typeof item === 'object' ? item.ci : undefined,
      };
    });
    await addCheckLists(session, outcomes, thorough);

    await session.save(draft => {
      for (const { target, item, ci, previous, storedTexts } of outcomes) {
        const { feed, id } = target;
        session.tried.add(id);
        if (item === 'failed') {
          postpone(draft, session, target, results.get(id) === 'tooLarge');
          continue;
        }
        let changedAt;
        if (item !== 'gone') {
          const first =
            target.first === true || ledgerOf(draft, feed)?.owed?.[id] === true;
          const arrival = { feed, item: { ...item, ci }, first, storedTexts };
          if (saveItem(draft, session, arrival)) session.changes += 1;
          if (item.row.updatedAt !== previous?.updatedAt)
            changedAt = item.row.updatedAt;
        } else if (previous) {
          dropRow(draft, feed.repo, previous);
        }
        planRevisit(draft, session, target, { changedAt, alone: thorough });
        settle(draft, target);
      }
    });
    return outcomes.map(({ item }) =>
      typeof item === 'object' ? 'fresh' : item,
    );
  });

/** Fetches any number of items. One that cannot be read is owed to a later sync. */
export const fetchAll = (session: Session, targets: readonly Target[]) =>
  inBatches(
    session,
    targets.filter(({ id }) => !session.tried.has(id)),
    BATCH,
    batch => fetchAndSave(session, batch),
    (target, kind) => {
      session.tried.add(target.id);
      return session.save(draft =>
        postpone(draft, session, target, kind === 'tooLarge'),
      );
    },
  );
