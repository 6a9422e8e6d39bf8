import { largest, present } from '../../model/collections';
import type { Damage } from '../../model/damage';
import { KINDS } from '../../model/item';
import type { Me } from '../../model/me';
import { repoKey, type RepoRef, type Repository } from '../../model/repository';
import { damageSlot, noteDamage } from '../../store/damage';
import { repoPositionSlot } from '../../store/positions';
import { detachFromHost } from '../../store/repos';
import type { Draft } from '../../store/slot';
import { repoIdsSlot, repoSlot } from '../../store/slots';
import { emptyDraft, type MigrationPart, type StoredData } from '../part';
import { convertFeed, convertUnsynced } from './feed';
import type { OldItem, OldLedger } from './format1';
import { takeRepository } from './oldRepository';

/** If a feed's ledger is lost, all that its rows hold counts as history. */
function ledgerFrom(items: OldItem[]): OldLedger | undefined {
  const floor = largest(present(items.map(({ row }) => row?.updatedAt)));
  if (!floor) return undefined;
  return { floor, baselineAt: floor, heardThrough: floor, baselined: true };
}

/** It keeps its place in the list, by which the migration counts its parts. */
async function detach(data: StoredData, draft: Draft, repo: Repository) {
  const { serverId } = repo;
  const slot = repoIdsSlot(serverId);
  const [ids = []] = await data.read<string[]>([slot.key]);
  const others = await data.read<Repository>(
    ids.map(id => repoSlot({ serverId, id }).key),
  );
  const wasReplaced = others.some(
    other => other?.fullName === repo.fullName && !other.unconfirmed,
  );
  detachFromHost(draft, wasReplaced ? { ...repo, origin: 'unwatched' } : repo);
  const newIds = draft.get(slot);
  draft.set(
    slot,
    ids.flatMap(id => (id === repo.id ? newIds : id)),
  );
}

/** Converts a repository with its rows, marks, alerts and the state of its sync. */
export const repository =
  (ref: RepoRef, me: Me, silenced: boolean, now: number): MigrationPart =>
  async data => {
    const { repo, ledgers, cache, items, texts, damaged } =
      await takeRepository(data, ref);
    const draft = emptyDraft(data);
    draft.set(repoPositionSlot(ref), { checkedAt: cache.reconciledAt });
    for (const kind of KINDS) {
      const own = items.filter(item => item.kind === kind);
      const ledger = ledgers?.[kind] ?? ledgerFrom(own);
      const feed = ledger && {
        ...ledger,
        ...cache[kind],
        repo: ref,
        kind,
        items: own,
        texts,
        problem: cache.problem,
        damaged: damaged.rows,
      };
      if (feed) convertFeed(draft, feed, me, now);
      else convertUnsynced(draft, ref, own);
    }

    if (repo) {
      const converted: Repository = {
        ...repo,
        alerts: silenced ? 'nothing' : undefined,
      };
      if (repo.unconfirmed) await detach(data, draft, converted);
      else draft.set(repoSlot(ref), converted);
    }

    const lostMarks = damaged.marks || !ledgers;
    if (!lostMarks && !damaged.alerts) return;
    const [earlier = []] = await data.read<Damage[]>([damageSlot.key]);
    draft.set(damageSlot, earlier);
    if (lostMarks) noteDamage(draft, 'marks', repoKey(ref));
    if (damaged.alerts) noteDamage(draft, 'alerts', repoKey(ref));
  };
