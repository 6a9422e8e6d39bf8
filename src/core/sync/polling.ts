import type { CiReading } from '../github/checks';
import { flag, itemKey, type ItemKey, type Row } from '../model/item';
import type { Repository } from '../model/repository';
import { involvesMe } from '../model/rules';
import { covers } from '../model/scope';
import { DAY_MS, isWithin } from '../model/time';
import { merge, type Draft } from '../store/slot';
import { statusSlot } from '../store/slots';
import { rows } from '../store/tables';
import { announce } from './announce';
import { addCheckLists, judgeCi, saveCheckList } from './ci';
import { rowsOf } from './feed';
import type { Session } from './session';

export interface Polled {
  id: string;
  number: number;
  repo: Repository;
}

const ROTATING_SHARE = 100;

/** Every open pull request that involves the user or is running, then some more: those on screen, and the rest in turn. */
export function choosePolled(
  { store, server, scope, startedAt }: Session,
  repos: readonly Repository[],
  visible: ReadonlySet<ItemKey>,
) {
  const statuses = covers(scope, 'statuses');
  const urgent: Polled[] = [];
  const onScreen: Polled[] = [];
  const rest: Polled[] = [];
  const placeOf = (row: Row, repo: Repository) => {
    // Without statuses only conflicts are polled, and only the user's own matter.
    if (!statuses) return row.mine && urgent;
    if (involvesMe(row)) return urgent;
    if (repo.visibility.pr !== 'all') return undefined;
    if (isWithin(DAY_MS, row.pull?.ci?.pendingSince, startedAt)) return urgent;
    return visible.size > 0 && visible.has(itemKey(server.id, row.id))
      ? onScreen
      : rest;
  };
  for (const repo of repos) {
    if (repo.missing || repo.isArchived) continue;
    for (const row of rowsOf(store, { repo, kind: 'pr' })) {
      if (row.state !== 'open' || row.scope !== scope) continue;
      placeOf(row, repo)?.push({ id: row.id, number: row.number, repo });
    }
  }
  const turn = store.get(statusSlot(server.id)).ciTurn % (rest.length || 1);
  const share = Math.max(0, ROTATING_SHARE - onScreen.length);
  const rotating = [...rest.slice(turn), ...rest.slice(0, turn)].slice(
    0,
    share,
  );
  return {
    polled: [...urgent, ...onScreen.slice(0, ROTATING_SHARE), ...rotating],
    takeTurn: (draft: Draft) =>
      merge(draft, statusSlot(server.id), { ciTurn: turn + rotating.length }),
  };
}

/** Saves what a poll showed. A row whose result has not moved is left as it is. */
export async function savePolled(
  session: Session,
  readings: readonly { pull: Polled; conflict?: boolean; ci?: CiReading }[],
) {
  const { store, settings, server } = session;
  const observed = readings.map(({ pull, conflict, ci }) => ({
    ...pull,
    conflict,
    ci,
    previous: rows.get(store, pull.repo, pull),
  }));
  await addCheckLists(session, observed);
  await session.save(draft => {
    for (const entry of observed) {
      const { repo } = entry;
      const row = rows.get(draft, repo, entry);
      if (!row?.pull) continue;
      const { ci, changes } = judgeCi(
        entry.ci,
        row.pull.ci,
        true,
        session.now(),
      );
      const conflict = flag(entry.conflict ?? row.pull.conflict);
      if (ci === row.pull.ci && conflict === row.pull.conflict) continue;
      rows.put(draft, repo, { ...row, pull: { ...row.pull, conflict, ci } });
      saveCheckList(draft, server.id, entry);
      announce(draft, repo, row, { changes }, settings);
      session.changes += 1;
    }
  });
}
