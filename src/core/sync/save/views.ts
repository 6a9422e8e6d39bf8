import { isInView, viewEvent } from '../../alerts/views';
import type { ViewEvent } from '../../model/alertState';
import { deriveItem } from '../../model/derive';
import { makesUnseen } from '../../model/event';
import type { Row } from '../../model/item';
import { actorOf, isByMe, meOn, type Me } from '../../model/me';
import type { Repository } from '../../model/repository';
import { coversAll, scopeOf } from '../../model/scope';
import type { Settings } from '../../model/settings';
import type { Draft, Reader } from '../../store/slot';
import { labelsSlot, serverOf } from '../../store/slots';
import { marks, readLineOf, rows } from '../../store/tables';
import { compareRows } from '../compare/news';
import type { Comparison } from '../compare/nextMark';
import type { Connection } from '../connection';

/** False if the row differs from the `stored` one only because more of it was fetched, or by the user's own doing. */
function isOthersDoing(
  { row, news, since }: Comparison,
  stored: Row | undefined,
  me: Me,
  settings: Settings,
) {
  if (!stored) return news.some(makesUnseen);
  const acted = compareRows(stored, row, since).some(event =>
    isByMe(actorOf(event), me),
  );
  return (
    coversAll(stored.scope, scopeOf(settings)) && (news.length > 0 || !acted)
  );
}

/** One event for each alerting view that holds the item in the draft, and does not in the store. */
export function viewsEntered(
  draft: Draft,
  { store, settings, now }: Connection,
  repo: Repository,
  comparison: Comparison,
): ViewEvent[] {
  const views = settings.savedViews.filter(({ alerts }) => alerts);
  if (views.length === 0) return [];
  const { row } = comparison;
  const server = serverOf(draft, repo.serverId);
  const me = meOn(server, settings);
  if (!isOthersDoing(comparison, rows.get(store, repo, row), me, settings))
    return [];

  // Both sides get today's labels, so that a rename brings nothing into a view.
  const labels = draft.get(labelsSlot(repo));
  const context = { server, me, repo, labels, settings, now: now() };
  function itemIn(reader: Reader) {
    const saved = rows.get(reader, repo, row);
    const mark = marks.get(reader, repo, row);
    return saved
      ? deriveItem(saved, mark, readLineOf(reader, repo, row), context)
      : null;
  }

  const [before, after] = [itemIn(store), itemIn(draft)];
  const at = Math.max(now(), (marks.get(draft, repo, row)?.touchedAt ?? 0) + 1);
  return views
    .filter(
      view => isInView(after, view, now()) && !isInView(before, view, now()),
    )
    .map(view => viewEvent(view, at));
}
