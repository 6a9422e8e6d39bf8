import { union, unionBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { flag } from '../model/item';
import { isSameRepo, type Repository } from '../model/repository';
import { newId, type Server } from '../model/server';
import type { Settings } from '../model/settings';
import { restartSearches } from '../store/positions';
import { enqueue, PRIORITY } from '../store/queue';
import { idByName, putRepo } from '../store/repos';
import { isObject } from '../store/shapes';
import { merge, type Draft } from '../store/slot';
import {
  patchServer,
  reposOf,
  serversSlot,
  settingsSlot,
  statusSlot,
} from '../store/slots';
import { marks, rows } from '../store/tables';
import type { Choices } from './file';

type ServerChoices = Choices['servers'][number];
type RepoChoices = ServerChoices['repositories'][number];

const nameOrId = (entry: unknown) => (isObject(entry) ? entry.id : entry);
const hasNamedEntries = (value: unknown): value is unknown[] =>
  Array.isArray(value) && value.every(one => typeof nameOrId(one) === 'string');

/** Lists of names or views are joined, in the file's order. Any other setting is replaced. */
function importSettings(draft: Draft, settings: Partial<Settings>) {
  const stored = draft.get(settingsSlot);
  const joined = mapValues(settings, (value: unknown, key) => {
    const own: unknown = stored[key];
    return hasNamedEntries(value) && hasNamedEntries(own)
      ? unionBy(value, own, nameOrId)
      : value;
  });
  merge(draft, settingsSlot, joined as Partial<Settings>);
}

function importMarks(
  draft: Draft,
  repo: Repository,
  items: RepoChoices['items'],
) {
  for (const item of items) {
    const own = marks.get(draft, repo, item);
    marks.patch(draft, repo, item, {
      muted: own?.muted ?? flag(item.muted),
      starred: own?.starred ?? flag(item.starred),
    });
    // No list reaches an item that was closed long ago.
    if (!repo.unconfirmed && !rows.get(draft, repo, item))
      enqueue(draft, repo, item, { priority: PRIORITY.backlog });
  }
}

function importRepos(
  draft: Draft,
  serverId: string,
  repositories: RepoChoices[],
  now: number,
) {
  const stored = reposOf(draft, serverId);
  for (const { id, fullName, origin, items, ...chosen } of repositories) {
    const identity = { id: id ?? idByName(fullName), fullName };
    const known = stored.find(other => isSameRepo(other, identity));
    const repo: Repository = {
      serverId,
      ...identity,
      isFork: false,
      isArchived: false,
      addedAt: now,
      missing: null,
      unconfirmed: !id,
      ...known,
      ...chosen,
      origin: known && origin !== 'added' ? known.origin : origin,
    };
    putRepo(draft, repo);
    importMarks(draft, repo, items);
  }
  // The watch list tells what the file leaves out, and what has changed since.
  merge(draft, statusSlot(serverId), { watchListAt: null });
  restartSearches(draft, serverId);
}

/** Gives the id of the account's server. One that is new has no token until the user enters it. */
function importServer(
  draft: Draft,
  { host, label, login, userId, enabled, teamsOff }: ServerChoices,
  now: number,
) {
  const servers = draft.get(serversSlot);
  const known = servers.find(
    one => one.apiBase === host.apiBase && one.userId === userId,
  );
  if (known) {
    patchServer(draft, known.id, {
      label,
      teamsOff: union(known.teamsOff, teamsOff),
    });
    return known.id;
  }
  const id = newId(now);
  const server: Server = {
    id,
    label,
    ...host,
    login,
    userId,
    teams: [],
    teamsOff,
    tokenRef: `${id}.${newId(now)}`,
    enabled,
    tokenRejected: false,
  };
  draft.set(serversSlot, [...servers, server]);
  return id;
}

/** Adds a file's choices to those on the device. Where the two differ the file wins, but nothing is removed. */
export function importChoices(draft: Draft, choices: Choices, now: number) {
  importSettings(draft, choices.settings);
  for (const server of choices.servers) {
    const id = importServer(draft, server, now);
    importRepos(draft, id, server.repositories, now);
    if (server.hideTitles) importSettings(draft, { privateServers: [id] });
  }
}
