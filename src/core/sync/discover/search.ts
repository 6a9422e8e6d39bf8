import { chunk, partition } from 'es-toolkit/array';
import { search, searchTermsFor, type Search } from '../../github/search';
import { kindOf, ongoing, type ProblemKind } from '../../model/problem';
import { DAY_MS, HOUR_MS, isWithin } from '../../model/time';
import { searchProgressSlot, type ListPosition } from '../../store/positions';
import { merge, type Draft } from '../../store/slot';
import { serverOf, statusSlot } from '../../store/slots';
import type { Connection } from '../connection';
import { pollRequest, savePolled, type Polled } from './poll';
import { saveSearchPages } from './searchPages';

/** How far the index may lag. What lags more is found when the searches start over, which they do daily. */
const LAG_MS = HOUR_MS;
const SEARCHES_PER_REQUEST = 8;
/** First pages are short, so that what is newest is fetched and announced at once. */
const FIRST_PAGE = { ofChanges: 10, ofBacklog: 20 };
const HITS_PER_REQUEST = 100;
/** More would delay the search that they travel with. */
const POLLED_PER_REQUEST = 5;

/** Failures that say nothing of the server's other services. */
const SEARCH_FAULTS: ProblemKind[] = [
  'refused',
  'sso',
  'ipAllowList',
  'serverError',
  'badReply',
];

const changesPage = (terms: string, { watermark }: ListPosition): Search => ({
  terms,
  of: 'all',
  from: watermark === undefined ? undefined : watermark - LAG_MS,
});

function laterPage(terms: string, position: ListPosition): Search[] {
  const { changes, backlog } = position;
  if (changes) return [{ ...changesPage(terms, position), ...changes }];
  return backlog ? [{ terms, ...backlog }] : [];
}

/** Forgets the searches that are no longer made, and starts the others over once a day. */
function prepare(draft: Draft, { serverId, now }: Connection, all: string[]) {
  const slot = searchProgressSlot(serverId);
  const { positions = {}, restartedAt } = draft.get(slot);
  const due = !isWithin(DAY_MS, restartedAt, now());
  const restart: ListPosition = due ? { backlog: { of: 'all' } } : {};
  const kept = Object.entries(positions)
    .filter(([terms]) => all.includes(terms))
    .map(([terms, one]) => [terms, one.backlog ? one : { ...one, ...restart }]);
  merge(draft, slot, {
    positions: Object.fromEntries(kept),
    restartedAt: due ? now() : restartedAt,
  });
}

/**
 * Queues what involves the user, wherever it is. `afterRequest` fetches it before more is looked for.
 * It polls some of their own pull requests on the way, and gives the rest.
 */
export async function searchMine(
  connection: Connection,
  ownPulls: Polled[],
  afterRequest: () => Promise<void>,
) {
  const { client, store, serverId, save, now } = connection;
  const slot = searchProgressSlot(serverId);
  const status = store.get(statusSlot(serverId));
  const allTerms = searchTermsFor(serverOf(store, serverId));
  const positionFor = (terms: string) =>
    store.get(slot).positions?.[terms] ?? {};
  let unpolled = ownPulls;
  const failed = new Map<string, ProblemKind>();

  async function read(requests: Search[], first: number) {
    try {
      await connection.exclusive(async () => {
        const poll = pollRequest(
          connection,
          unpolled.slice(0, POLLED_PER_REQUEST),
        );
        const { pages, polled } = await search(client, requests, first, poll);
        await save(draft => saveSearchPages(draft, connection, pages));
        await savePolled(connection, polled);
        unpolled = unpolled.slice(POLLED_PER_REQUEST);
      });
    } catch (error) {
      const kind = kindOf(error);
      // One time-out ends the sync, to spare the user a second wait. Repeated ones may be the search's alone.
      const lastKind = (status.lastError ?? status.searchProblem)?.kind;
      const timesOutAgain = kind === 'timeout' && lastKind === kind;
      if (!SEARCH_FAULTS.includes(kind) && !timesOutAgain) throw error;
      // A token may be refused one kind of item, which fails every search beside it.
      const kinds = partition(requests, ({ terms }) => /^is:pr/.test(terms));
      if (kind === 'refused' && kinds.every(({ length }) => length > 0))
        for (const part of kinds) await read(part, first);
      else requests.forEach(({ terms }) => failed.set(terms, kind));
    }
  }

  async function readAll(requests: Search[], first?: number) {
    for (const group of chunk(requests, SEARCHES_PER_REQUEST)) {
      await read(group, first ?? Math.floor(HITS_PER_REQUEST / group.length));
      await save(draft => {
        const [kind] = failed.values();
        const searchProblem =
          kind && ongoing(status.searchProblem, kind, now());
        merge(draft, statusSlot(serverId), { searchProblem });
        const caughtUp =
          !kind &&
          group.at(-1) === requests.at(-1) &&
          allTerms.every(terms => !positionFor(terms).changes);
        if (caughtUp) merge(draft, slot, { searchedAt: connection.openedAt });
      });
      await afterRequest();
      // More refusals would only use up a short run.
      if (group.every(({ terms }) => failed.get(terms) === 'refused')) return;
    }
  }

  await save(draft => prepare(draft, connection, allTerms));
  await readAll(
    allTerms.map(terms => changesPage(terms, positionFor(terms))),
    store.get(slot).since ? FIRST_PAGE.ofChanges : FIRST_PAGE.ofBacklog,
  );
  for (;;) {
    const requests = allTerms
      .filter(terms => !failed.has(terms))
      .flatMap(terms => laterPage(terms, positionFor(terms)));
    if (requests.length === 0) return unpolled;
    await readAll(requests);
  }
}
