import { unlessEmpty } from '../model/collections';
import { flag } from '../model/item';
import { retentionStart } from '../model/rules';
import { covers } from '../model/scope';
import { OVERLAP_MS } from '../model/time';
import { merge, type Draft } from '../store/slot';
import {
  ledgersSlot,
  repoCacheSlot,
  type Ledger,
  type Pass,
} from '../store/slots';
import { marks, notices, rows } from '../store/tables';
import {
  inFirstSync,
  isShown,
  ledgerOf,
  patchLedger,
  patchProgress,
  progressOf,
  rowsOf,
  type Feed,
} from './feed';
import { isFresh } from './revisit';
import type { Session } from './session';

const marksOf = (draft: Draft, { repo, kind }: Feed) =>
  marks.all(draft, repo).filter(mark => mark.kind === kind);

function openLedger(
  draft: Draft,
  session: Session,
  feed: Feed,
  newest: number,
) {
  // The floor stops short of a fresh update so that a comment which syncs late is unread. That needs a mark
  // on every item in between, so it is exact where the first sync will not see their comments.
  const busy = flag(isFresh(session, newest));
  const seesAll =
    covers(session.scope, 'comments') &&
    newest - OVERLAP_MS >= retentionStart(session.settings, session.now());
  const floor = busy && seesAll ? newest - OVERLAP_MS : newest;
  const held = marksOf(draft, feed).filter(mark => mark.muted ?? mark.flagged);
  const ledger: Ledger = {
    floor,
    baselineAt: newest,
    baselined: false,
    busy,
    heardThrough: floor,
    owed: unlessEmpty(Object.fromEntries(held.map(({ id }) => [id, true]))),
  };
  merge(draft, ledgersSlot(feed.repo), { [feed.kind]: ledger });
  return ledger;
}

/** Begins the pass that a feed needs, if any, given the time of its latest update. */
export function startPass(
  draft: Draft,
  session: Session,
  feed: Feed,
  newest: number,
) {
  const { watermark, keptDays = 0, revisit, pass } = progressOf(draft, feed);
  if (!isShown(draft, feed)) return;
  const { settings } = session;
  const ledger =
    ledgerOf(draft, feed) ?? openLedger(draft, session, feed, newest);
  if (pass) {
    // An item that changed meanwhile may have moved to a part of the lists that was already read.
    if (!ledger.baselined && newest > pass.newest)
      patchLedger(draft, feed, { partial: true });
  } else if (watermark === undefined || keptDays < settings.retentionDays) {
    const kept = retentionStart(settings, session.now());
    const since = ledger.baselined ? Math.min(kept, ledger.heardThrough) : kept;
    patchProgress(draft, feed, {
      pass: { phase: 'open', newest, since, cursor: null },
      watermark: undefined,
      keptDays: settings.retentionDays,
    });
    const cache = repoCacheSlot(feed.repo);
    merge(draft, cache, {
      reconciledAt: draft.get(cache).reconciledAt ?? session.now(),
    });
  } else if (newest > watermark || revisit) {
    const since = watermark - OVERLAP_MS;
    patchProgress(draft, feed, {
      pass: { phase: 'changed', newest, since, cursor: null },
    });
  }
}

/** Forgets events that are too old to be found again. */
function moveHeard(draft: Draft, feed: Feed, heardThrough: number) {
  patchLedger(draft, feed, { heardThrough });
  for (const notice of notices.all(draft, feed.repo)) {
    if (notice.kind !== feed.kind || !(notice.heard ?? notice.ci)) continue;
    const recent = Object.entries(notice.heard ?? {}).filter(
      ([, at]) => at > heardThrough,
    );
    notices.put(draft, feed.repo, {
      ...notice,
      ci: undefined,
      heard: unlessEmpty(Object.fromEntries(recent)),
    });
  }
}

/** A read mark from before the repository was hidden goes if its item is gone and the new floor covers it. */
function dropCoveredMarks(
  draft: Draft,
  feed: Feed,
  { floor, owed = {} }: Ledger,
) {
  for (const mark of marksOf(draft, feed)) {
    if (
      !mark.read ||
      mark.read.after > floor ||
      mark.id in owed ||
      rows.get(draft, feed.repo, mark)
    )
      continue;
    marks.put(draft, feed.repo, {
      ...mark,
      read: undefined,
      readOn: undefined,
    });
  }
}

export function finishPass(
  draft: Draft,
  session: Session,
  feed: Feed,
  pass: Pass,
) {
  const ledger = ledgerOf(draft, feed);
  if (!ledger) return;
  const { watermark, revisit = {} } = progressOf(draft, feed);
  // A fresh update leaves an item to read again, unless that item moved from one list to the other unseen.
  const missed =
    pass.phase === 'closed' &&
    pass.newest >= pass.since &&
    isFresh(session, pass.newest) &&
    !unlessEmpty(revisit);
  patchProgress(draft, feed, {
    pass: undefined,
    // After a list with gaps it stays short of the newest update, so that the next sync lists again.
    watermark: pass.partial
      ? watermark && watermark - 1
      : Math.max(watermark ?? 0, pass.newest - Number(missed)),
  });
  if (inFirstSync(ledger)) {
    const partial = pass.partial ?? flag(!ledger.baselined && ledger.partial);
    patchLedger(draft, feed, { baselined: true, partial });
    if (!partial) dropCoveredMarks(draft, feed, ledger);
  }
  // Between two pages an item can jump to the front, so only a single page proves that nothing was missed.
  const whole =
    pass.phase === 'changed' &&
    pass.cursor === null &&
    !pass.partial &&
    !ledger.owed;
  // An item that is still to be read again may hide an event as old as its last update.
  const heardThrough =
    rowsOf(draft, feed)
      .filter(({ id }) => id in revisit)
      .reduce((oldest, row) => Math.min(oldest, row.updatedAt), pass.newest) -
    OVERLAP_MS;
  if (whole && heardThrough > ledger.heardThrough)
    moveHeard(draft, feed, heardThrough);
}
