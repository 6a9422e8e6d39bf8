import { historySlot } from '../alerts/history';
import { Client } from '../github/client';
import { hostOf } from '../github/hosts';
import { readAccount } from '../github/rest';
import { TrackerError } from '../model/problem';
import type { Bases, Server } from '../model/server';
import { dropRepoCache } from '../store/dropping';
import { merge, type Draft, type Reader } from '../store/slot';
import {
  findServer,
  leftoversSlot,
  patchRepo,
  patchServer,
  reposOf,
  serversSlot,
  statusSlot,
} from '../store/slots';
import { readToken, withKeychain } from '../sync/session';
import { watchPagesSlot } from '../sync/watchList';
import type { Core } from './core';
import { sweep } from './opening';

interface ServerInput {
  bases: Bases;
  label: string;
  enabled: boolean;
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

/** Drops what was learnt with the old token, and the cache too if the host or account is another. */
function startAfresh(draft: Draft, before: Server, after: Server) {
  const moved = before.apiBase !== after.apiBase;
  draft.set(watchPagesSlot(after.id), []);
  const status = statusSlot(after.id);
  draft.set(status, {
    ...status.empty,
    lastSyncAt: draft.get(status).lastSyncAt,
  });
  if (!moved && before.userId === after.userId) return;
  merge(draft, status, { lastSyncAt: null });
  draft.set(historySlot(after), []);
  for (const repo of reposOf(draft, after.id)) {
    dropRepoCache(draft, repo);
    patchRepo(draft, repo, { unconfirmed: true, missing: null });
  }
}

export function serverActions({
  state,
  store,
  secrets,
  now,
  adapter,
  lanes,
  act,
  whenReady,
}: Core) {
  const newId = () =>
    now().toString(36) + Math.random().toString(36).slice(2, 6);

  function existing(serverId: string | undefined) {
    const server = findServer(store, serverId ?? '');
    if (!server) throw new TrackerError('notFound');
    return server;
  }

  /** Without a token, the stored one of the given server is sent. */
  async function verify(input: {
    bases: Bases;
    token?: string;
    serverId?: string;
  }) {
    await whenReady();
    const token =
      input.token ?? (await readToken(secrets, existing(input.serverId)));
    return readAccount(new Client({ bases: input.bases, token, now, adapter }));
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
    act(() =>
      lanes.serverChanges(() => work().finally(() => sweep(store, secrets))),
    );

  const add = ({
    bases,
    token,
    label,
    enabled,
  }: ServerInput & { token: string }) =>
    change(async () => {
      const id = newId();
      const server: Server = {
        id,
        label: label.trim() || hostOf(bases),
        ...pickBases(bases),
        ...(await verify({ bases, token })),
        tokenRef: `${id}.${newId()}`,
        enabled,
        tokenRejected: false,
      };
      await saveWithToken(server, token, draft =>
        draft.set(serversSlot, [...draft.get(serversSlot), server]),
      );
      state.wantSync();
      return server;
    });

  /** Saves nothing, and gives the login, if the token is another account's and that was not allowed. */
  const update = (
    id: string,
    { bases, token: typed, label, enabled }: ServerInput & { token?: string },
    { allowOtherAccount = false } = {},
  ) =>
    change(async () => {
      const before = existing(id);
      const moved = bases.apiBase !== before.apiBase;
      const named = label.trim() && !(moved && label.trim() === hostOf(before));
      const plain = { label: named ? label.trim() : hostOf(bases), enabled };
      if (typed === undefined && !moved) {
        if (!enabled) lanes.interrupt(id);
        await store.update(draft => patchServer(draft, id, plain));
        if (enabled && !before.enabled) state.wantSync();
        return null;
      }
      const token = typed ?? (await readToken(secrets, before));
      const account = await verify({ bases, token });
      const other = moved
        ? account.login !== before.login
        : account.userId !== before.userId;
      const tokenRef = `${id}.${newId()}`;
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
        lanes.interrupt(id);
        patchServer(draft, id, after);
        startAfresh(draft, before, after);
      });
      state.wantSync();
      return null;
    });

  const remove = (id: string) =>
    change(() => {
      lanes.interrupt(id);
      return store.update(draft => {
        draft.set(
          serversSlot,
          draft.get(serversSlot).filter(server => server.id !== id),
        );
        draft.set(leftoversSlot, [...draft.get(leftoversSlot), id]);
      });
    });

  return { verify, add, update, remove };
}
