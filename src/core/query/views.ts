import { isEqual } from 'es-toolkit/predicate';
import type { Item } from '../model/item';
import { SUPPLIED_VIEWS, type SavedView } from '../model/settings/views';

export const [ALL_VIEW] = SUPPLIED_VIEWS;

/** What a matching item adds to the number on a view's tab. */
export function shareIn({ id }: SavedView): (item: Item) => number {
  if (id === 'myTurn') return item => (item.turn ? 1 : 0);
  if (id === 'waiting') return item => (item.waiting ? 1 : 0);
  return item => item.badgeCount;
}

export const newViewId = (views: readonly SavedView[]) =>
  String(Math.max(0, ...views.map(({ id }) => Number(id) || 0)) + 1);

/** Replaces the view of the same id, or adds it last. */
export const putView = (views: readonly SavedView[], view: SavedView) =>
  views.some(({ id }) => id === view.id)
    ? views.map(other => (other.id === view.id ? view : other))
    : [...views, view];

export const removeView = (views: readonly SavedView[], id: string) =>
  views.filter(view => view.id !== id);

export function placeView(
  views: readonly SavedView[],
  view: SavedView,
  position: number,
) {
  const others = removeView(views, view.id);
  others.splice(Math.max(position, 0), 0, view);
  return others;
}

/** The supplied views that were deleted or edited, as they were supplied. */
export const viewsToRestore = (views: readonly SavedView[]): SavedView[] =>
  SUPPLIED_VIEWS.filter(
    supplied =>
      !views.some(({ id, name, query, layout }) =>
        isEqual({ id, name, query, layout }, supplied),
      ),
  );
