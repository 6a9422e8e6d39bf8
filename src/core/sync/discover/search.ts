import { partition } from 'es-toolkit/array';
import { search, searchTermsFor, type Search } from '../../github/search';
import {
  kindOf,
  ongoing,
  REFUSALS,
  type ProblemKind,
} from '../../model/problem';
import { DAY_MS, HOUR_MS, isWithin } from '../../model/time';
import { searchProgressSlot, type ListPosition } from '../../store/positions';
import { merge, type Draft } from '../../store/slot';
import { serverOf, statusSlot } from '../../store/slots';
import type { Connection } from '../connection';
import { pollRequest, savePolled, type Polled } from './poll';
import { nextShare } from './rotation';
import { saveSearchPages } from './searchPages';
import { nextPage, type ListPurpose } from './walk';

/** How far the index may lag. What lags more is found when the searches start over, which they do daily. */
const LAG_MS = HOUR_MS;
const SEARCHES_PER_REQUEST = 8;
/** Each team needs searches of its own. Those that do not fit take turns. */
const SEARCHES_PER_SYNC = 2 * SEARCHES_PER_REQUEST;
/** First pages are short, so that what is newest is fetched and announced at once. */
const FIRST_PAGE = { change: 10, backlog: 20 };
const HITS_PER_REQUEST = 100;
/** More would delay the search that they travel with. */
const POLLED_PER_REQUEST = 5;

/** Failures that say nothing of the server's other services. */
const SEARCH_FAULTS: ProblemKind[] = [...REFUSALS, 'serverError', 'badReply'];

/** Forgets the searches that are no longer made, and starts the others over once a day. */
function tidyPositions(
  draft: Draft,
  { serverId, now }: Connection,
  all: string[],
) {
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
  const { main, ofTeams } = searchTermsFor(serverOf(store, serverId));
  const allTerms = [...main, ...ofTeams];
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

  function changesOf(terms: string): Search {
    const { watermark } = positionFor(terms);
    return { terms, of: 'all', from: watermark && watermark - LAG_MS };
  }

  const laterPages = (purpose: ListPurpose) =>
    allTerms.flatMap((terms): Search[] => {
      const page = nextPage(positionFor(terms), purpose);
      if (!page || failed.has(terms)) return [];
      return [
        { terms, ...(purpose === 'change' && changesOf(terms)), ...page },
      ];
    });

  await save(draft => tidyPositions(draft, connection, allTerms));
  const room = SEARCHES_PER_SYNC - main.length;
  const share = await nextShare(connection, 'searched', ofTeams, room);
  const unasked = [...main, ...share].map(changesOf);
  const first = FIRST_PAGE[store.get(slot).since ? 'change' : 'backlog'];
  // When all of the main searches fail, trying the teams' would only use up a short run.
  while (!main.every(terms => failed.has(terms))) {
    const later = [...laterPages('change'), ...laterPages('backlog')];
    const requests = later.slice(0, SEARCHES_PER_REQUEST);
    if (unasked.length > 0)
      await read(unasked.splice(0, SEARCHES_PER_REQUEST), first);
    else if (requests.length > 0)
      await read(requests, Math.floor(HITS_PER_REQUEST / requests.length));
    else break;

    await save(draft => {
      const [kind] = failed.values();
      const searchProblem = kind && ongoing(status.searchProblem, kind, now());
      merge(draft, statusSlot(serverId), { searchProblem });
      const caughtUp = allTerms
        .map(positionFor)
        .every(({ watermark, changes }) => watermark !== undefined && !changes);
      if (caughtUp && !kind && unasked.length === 0)
        merge(draft, slot, { searchedAt: connection.openedAt });
    });
    await afterRequest();
  }
  return unpolled;
}
