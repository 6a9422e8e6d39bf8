import { uniq } from 'es-toolkit/array';
import { alertsForAll } from '../../alerts/reach';
import { fetchItems } from '../../github/items';
import { readRepos } from '../../github/repos';
import type { Fetched } from '../../github/toItem';
import { present } from '../../model/collections';
import { isWritten } from '../../model/event';
import { unfilteredMe, type Me } from '../../model/me';
import type { ProblemKind } from '../../model/problem';
import { isSameRepo } from '../../model/repository';
import { involvesMe } from '../../model/rules';
import { covers, scopeOf, withPart } from '../../model/scope';
import type { Settings } from '../../model/settings';
import { HOUR_MS } from '../../model/time';
import { teamNamesSlot } from '../../store/positions';
import type { Queued } from '../../store/queue';
import { serverOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { readTexts } from '../../store/texts';
import { compareRows, historyEnd } from '../compare/news';
import { toRow } from '../compare/toRow';
import type { Connection } from '../connection';
import { leastServerTime } from '../freshness';
import type { FetchResult } from '../save/batch';
import type { RowUpdate } from '../save/row';
import { addCheckLists } from './checkLists';

/** GitHub has been seen to cut timelines short when it is asked for many at once. */
export const MOST_TIMELINES = 10;

const LONGEST_REPLICA_LAG_MS = HOUR_MS;

/** Tells an item that is gone from one that a lagging replica does not have yet, or has an old copy of. */
function accept(
  connection: Connection,
  { repo, entry }: Queued,
  answer: Fetched | ProblemKind = 'badReply',
  storedAt = 0,
): Fetched | ProblemKind | 'gone' {
  const { updatedAt = 0, problem, number } = entry;
  if (answer === 'notFound') {
    const mayLag =
      updatedAt &&
      leastServerTime(connection) - updatedAt < LONGEST_REPLICA_LAG_MS;
    return mayLag && !storedAt && !problem ? 'badReply' : 'gone';
  }
  if (typeof answer === 'string') return answer;
  if (!isSameRepo(answer.repo, repo) || answer.row.number !== number)
    return 'gone';
  const isOld = answer.row.updatedAt < Math.max(updatedAt, storedAt);
  return isOld ? 'badReply' : answer;
}

/** The timeline says who did what. The user's items show that, and elsewhere it keeps their own actions from alerting. */
const needsTimeline = (
  { repo, row, previous, since }: RowUpdate,
  me: Me,
  settings: Settings,
) =>
  involvesMe(row, me) ||
  compareRows(previous, row, since).some(
    event =>
      // A new issue may be an old one that was moved here.
      (event.type === 'newItem' ? row.kind === 'issue' : !isWritten(event)) &&
      alertsForAll(event.type, repo, settings, me.login),
  );

/** An item counts as gone only if its repository can be read, because a missing repository keeps its rows. */
async function confirmGone({ client }: Connection, results: FetchResult[]) {
  const gone = results.filter(({ found }) => found === 'gone');
  if (gone.length === 0) return;
  const { details } = await readRepos(client, uniq(gone.map(one => one.repo)));
  for (const result of gone) {
    const found = details.find(({ repo }) => repo === result.repo)?.found;
    if (typeof found === 'string') result.found = found;
  }
}

/** Fetches some items and works out their rows. For one that is `opened`, nothing stored is taken on trust. */
export async function fetchBatch(
  connection: Connection,
  batch: readonly Queued[],
  opened: boolean,
) {
  const { client, store, serverId, settings } = connection;
  const server = serverOf(store, serverId);
  const me = unfilteredMe(server);
  const timeline = batch.length <= MOST_TIMELINES;
  const parts = scopeOf(settings);
  const scope = timeline ? withPart(parts, 'timeline') : parts;
  const teamNames = { ...store.get(teamNamesSlot(serverId)) };

  const live = batch.map(({ repo, entry }) => rows.get(store, repo, entry));
  const texts = await readTexts(store, serverId, present(live));
  const stored = live.map(row => row && texts.shift());
  const requests = batch.map(({ entry }, index) => {
    // A change that no list showed, such as a hidden comment, can be on any page.
    const trusted =
      !opened &&
      (entry.updatedAt ?? entry.fetchedAt) &&
      covers(live[index]?.scope ?? 0, 'comments');
    return { ...entry, stored: (trusted && stored[index]?.comments) || [] };
  });
  const options = { server, scope, opened, teamNames };
  const answers = await fetchItems(client, requests, options);

  const results = batch.map(({ repo, entry }, index): FetchResult => {
    const previous = live[index] ?? entry.lastKnown;
    const answer = answers.get(entry.id);
    const item = accept(
      connection,
      { repo, entry },
      answer,
      previous?.updatedAt,
    );
    if (typeof item === 'string') return { repo, entry, found: item };
    const row = toRow(item, previous, entry, me, scope);
    const since = live[index] ? 0 : historyEnd(row, item.actions, entry, me);
    const found = {
      ...item,
      repo,
      row,
      previous,
      since,
      stored: stored[index],
    };
    const isWhole = timeline || !needsTimeline(found, me, settings);
    return { repo, entry, found: isWhole ? found : 'needsTimeline' };
  });
  await confirmGone(connection, results);
  await addCheckLists(
    connection,
    results.map(({ found }) => found).filter(one => typeof one !== 'string'),
  );
  return { results, teamNames };
}
