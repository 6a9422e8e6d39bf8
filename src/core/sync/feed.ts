import { unlessEmpty } from '../model/collections';
import { KINDS, type Kind } from '../model/item';
import {
  visibilityOf,
  type RepoRef,
  type Repository,
} from '../model/repository';
import { merge, type Draft, type Reader } from '../store/slot';
import {
  ledgersSlot,
  repoCacheSlot,
  repoSlot,
  type Ledger,
  type Progress,
} from '../store/slots';
import { rows } from '../store/tables';

/** A repository's pull requests, or its issues. Each is synced and can be hidden by itself. */
export interface Feed {
  repo: RepoRef;
  kind: Kind;
}

export const feedsOf = (repo: Repository): Feed[] =>
  KINDS.filter(kind => visibilityOf(repo, kind) !== 'hidden').map(kind => ({
    repo,
    kind,
  }));

export function isShown(reader: Reader, { repo, kind }: Feed) {
  const current = reader.get(repoSlot(repo));
  return current !== null && visibilityOf(current, kind) !== 'hidden';
}

export const rowsOf = (reader: Reader, { repo, kind }: Feed) =>
  rows.all(reader, repo).filter(row => row.kind === kind);

export const ledgerOf = (reader: Reader, { repo, kind }: Feed) =>
  reader.get(ledgersSlot(repo))[kind];

export const inFirstSync = (ledger: Ledger | undefined) =>
  ledger !== undefined && (!ledger.baselined || ledger.partial === true);

export const progressOf = (reader: Reader, { repo, kind }: Feed): Progress =>
  reader.get(repoCacheSlot(repo))[kind] ?? {};

export function patchLedger(draft: Draft, feed: Feed, patch: Partial<Ledger>) {
  const ledger = ledgerOf(draft, feed);
  if (ledger)
    merge(draft, ledgersSlot(feed.repo), {
      [feed.kind]: { ...ledger, ...patch },
    });
}

export const patchProgress = (draft: Draft, feed: Feed, patch: Progress) =>
  merge(draft, repoCacheSlot(feed.repo), {
    [feed.kind]: { ...progressOf(draft, feed), ...patch },
  });

/** A record with one entry set, or left out if the value is undefined. */
export function withEntry<T>(
  record: Record<string, T> | undefined,
  id: string,
  value?: T,
) {
  const next = { ...record };
  if (value === undefined) delete next[id];
  else next[id] = value;
  return unlessEmpty(next);
}

/** Notes that an item must be fetched, until a sync has managed to. */
export function owe(draft: Draft, feed: Feed, id: string, first = false) {
  const owed = ledgerOf(draft, feed)?.owed;
  patchLedger(draft, feed, { owed: withEntry(owed, id, owed?.[id] ?? first) });
}

/** Whether rows that are missing may yet come back, as they do after Clear cache. */
export function isRefilling(reader: Reader, repo: RepoRef, kind: Kind) {
  const ledger = ledgerOf(reader, { repo, kind });
  const { watermark } = progressOf(reader, { repo, kind });
  return (
    ledger !== undefined &&
    (watermark === undefined || ledger.owed !== undefined)
  );
}
