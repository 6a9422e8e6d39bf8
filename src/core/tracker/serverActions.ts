import { uniq } from 'es-toolkit/array';
import { historySlots } from '../alerts/historyPages';
import { Client } from '../github/client';
import { hostOf } from '../github/hosts';
import { readAccount } from '../github/rest';
import { TrackerError } from '../model/problem';
import { newId, type Bases, type Server } from '../model/server';
import { restartSearches, serverSyncSlots } from '../store/positions';
import { detachFromHost } from '../store/repos';
import { withRoom } from '../store/room';
import { merge, type Draft, type Reader } from '../store/slot';
import {
  leftoversSlot,
  patchServer,
  reposOf,
  serverOf,
  serversSlot,
  settingsSlot,
  statusSlot,
} from '../store/slots';
import { readToken, withKeychain } from '../store/tokens';
import { teamPagesSlot } from '../sync/discover/teams';
import { watchPagesSlot } from '../sync/discover/watchList';
import type { Core } from './core';
import { sweep } from './opening';

interface ServerFields {
  bases: Bases;
  label: string;
  enabled: boolean;
  /** Stops the wait for the server's answer, and so the save. */
  signal?: AbortSignal;
}

function refuseDuplicate(reader: Reader, { id, apiBase, userId }: Server) {
  const taken = reader
    .get(serversSlot)
    .some(
      other =>
        other.id !== id && other.apiBase === apiBase && other.userId === userId,
    );
  if (taken) throw new TrackerError('duplicateAccount');
}

const pickBases = ({ apiBase, graphBase, webBase }: Bases) => ({
  apiBase,
  graphBase,
  webBase,
});

/** Drops what was learnt with the old token, and the cache too if the host is another. */
function forgetToken(draft: Draft, before: Server, after: Server) {
  const { id } = after;
  const status = statusSlot(id);
  const { lastSyncAt } = draft.get(status);
  draft.set(watchPagesSlot(id), []);
  draft.set(teamPagesSlot(id), []);
  draft.set(status, status.empty);
  restartSearches(draft, id);
  if (before.apiBase === after.apiBase)
    return merge(draft, status, { lastSyncAt });
  historySlots(id).forEach(page => draft.set(page, []));
  serverSyncSlots(id).forEach(slot => draft.set<unknown>(slot, slot.empty));
  reposOf(draft, id).forEach(repo => detachFromHost(draft, repo));
}

/** Its data is removed afterwards, or at the next start if that fails. */
function dropServer(draft: Draft, id: string, replacements: Server[] = []) {
  draft.set(
    serversSlot,
    draft.get(serversSlot).flatMap(one => (one.id === id ? replacements : one)),
  );
  draft.set(leftoversSlot, [...draft.get(leftoversSlot), id]);
}

export function serverActions({
  state,
  store,
  secrets,
  now,
  adapter,
  connections,
  serverLock,
  act,
  whenReady,
}: Core) {
  /** Without a token, the stored one of the given server is sent. */
  async function verify(input: {
    bases: Bases;
    token?: string;
    serverId?: string;
    signal?: AbortSignal;
  }) {
    await whenReady();
    const token =
      input.token ??
      (await readToken(secrets, serverOf(store, input.serverId ?? '')));
    const { bases, signal } = input;
    return readAccount(new Client({ bases, token, now, adapter, signal }));
  }

  /** Each token gets a reference of its own, so that a kill cannot pair a token with the wrong host. */
  async function saveWithToken(
    server: Server,
    token: string,
    save: (draft: Draft) => void,
  ) {
    refuseDuplicate(store, server);
    await withKeychain(() => secrets.set(server.tokenRef, token));
    await store.update(draft => {
      refuseDuplicate(draft, server);
      save(draft);
    });
  }

  /** Changes to servers take turns, and each ends by removing the tokens and data that it left behind. */
  const change = <T>(work: () => Promise<T>) =>
    act(() => serverLock(() => work().finally(() => sweep(store, secrets))));

  const add = ({
    bases,
    token,
    label,
    enabled,
    signal,
  }: ServerFields & { token: string }) =>
    change(async () => {
      const id = newId(now());
      const server: Server = {
        id,
        label: label.trim() || hostOf(bases),
        ...pickBases(bases),
        ...(await verify({ bases, token, signal })),
        teams: [],
        teamsOff: [],
        tokenRef: `${id}.${newId(now())}`,
        enabled,
        tokenRejected: false,
      };
      await saveWithToken(server, token, draft =>
        draft.set(serversSlot, [...draft.get(serversSlot), server]),
      );
      state.wantSync();
      return server;
    });

  /** Choices belong to an account, so another starts as a new server. Only Hide titles goes along, to fail closed. */
  function replaceAccount(draft: Draft, server: Server) {
    const id = newId(now());
    dropServer(draft, server.id, [{ ...server, id, teams: [], teamsOff: [] }]);
    const { privateServers } = state.settings();
    if (privateServers.includes(server.id))
      merge(draft, settingsSlot, { privateServers: [...privateServers, id] });
  }

  /** Saves nothing, and gives the login, if the token is another account's and that was not allowed. */
  const update = (
    id: string,
    {
      bases,
      token: typed,
      label,
      enabled,
      signal,
    }: ServerFields & { token?: string },
    { allowOtherAccount = false } = {},
  ) =>
    change(async () => {
      const before = serverOf(store, id);
      const moved = bases.apiBase !== before.apiBase;
      const named = label.trim() && !(moved && label.trim() === hostOf(before));
      const plain = { label: named ? label.trim() : hostOf(bases), enabled };
      if (typed === undefined && !moved) {
        if (!enabled) connections.interrupt(id);
        await store.update(draft => patchServer(draft, id, plain));
        if (enabled && !before.enabled) state.wantSync();
        return null;
      }
      const token = typed ?? (await readToken(secrets, before));
      const account = await verify({ bases, token, signal });
      const other = moved
        ? account.login !== before.login
        : account.userId !== before.userId;
      const tokenRef = `${id}.${newId(now())}`;
      const after = {
        ...before,
        ...plain,
        ...pickBases(bases),
        ...account,
        tokenRef,
        tokenRejected: false,
      };
      refuseDuplicate(store, after);
      if (other && !allowOtherAccount) return { otherLogin: account.login };
      await saveWithToken(after, token, draft => {
        connections.interrupt(id);
        if (other) return replaceAccount(draft, after);
        patchServer(draft, id, after);
        forgetToken(draft, before, after);
      });
      state.wantSync();
      return null;
    });

  const remove = (id: string) =>
    change(() => {
      connections.interrupt(id);
      const ids = store.get(serversSlot).map(server => server.id);
      return withRoom(store, uniq([id, ...ids]), () =>
        store.update(draft => dropServer(draft, id)),
      );
    });

  /** A team that is off brings no review requests or mentions. */
  const setTeamOn = (id: string, team: string, on: boolean) =>
    act(async () => {
      await store.update(draft => {
        const others = serverOf(draft, id).teamsOff.filter(one => one !== team);
        patchServer(draft, id, { teamsOff: on ? others : [...others, team] });
      });
      if (on) state.wantSync();
    });

  return { verify, add, update, remove, setTeamOn };
}
