import type { Kind } from '../model/item';
import type { Settings } from '../model/settings';
import {
  SUPPLIED_VIEWS,
  type Layout,
  type ListState,
  type SavedView,
} from '../model/settings/views';
import { withLabel } from './facets';
import { fold } from './fold';
import { parse } from './parse';
import { sameSort } from './sorts';
import { print, printTerm } from './syntax';

export const [ALL_VIEW] = SUPPLIED_VIEWS;

export const listKey = (kind: Kind) => `${kind}List` as const;

export const layoutOf = (state: ListState) => state.viewLayout ?? state.layout;

/** A view's own layout is changed only for as long as the view is open. */
export const withLayout = (state: ListState, layout: Layout): ListState =>
  state.viewLayout ? { ...state, viewLayout: layout } : { ...state, layout };

export const withView = (state: ListState, view: SavedView): ListState => ({
  ...state,
  viewId: view.id,
  query: print(parse(view.query)),
  viewLayout: view.layout,
});

export const withGroupToggled = (state: ListState, id: string): ListState => ({
  ...state,
  collapsed: state.collapsed.includes(id)
    ? state.collapsed.filter(other => other !== id)
    : [...state.collapsed, id],
});

/** The settings change for a tap (`include`) or a long press (`exclude`) on a label. */
export function labelFilterPatch(
  settings: Settings,
  kind: Kind,
  name: string,
  how: 'include' | 'exclude',
): Partial<Settings> {
  const state = settings[listKey(kind)];
  const query = withLabel(state.query, name, how === 'exclude');
  return { [listKey(kind)]: { ...state, query } };
}

const termsOf = (query: string) =>
  new Set(parse(query).map(term => fold(printTerm(term))));

/** The view to underline: the one last chosen while the query still holds it, else the narrowest that it holds. */
export function currentView(views: readonly SavedView[], state: ListState) {
  const terms = termsOf(state.query);
  const held = views
    .map(view => ({ view, own: [...termsOf(view.query)] }))
    .filter(({ own }) => own.every(term => terms.has(term)))
    .sort((a, b) => b.own.length - a.own.length);
  const chosen = held.find(({ view }) => view.id === state.viewId);
  const exact = held.find(({ own }) => own.length === terms.size);
  const best =
    chosen?.own.length === terms.size
      ? chosen
      : (exact ?? (chosen?.own.length ? chosen : held[0]));
  const layout = layoutOf(state);
  const own = best?.view.layout ?? layout;
  return {
    view: best?.view,
    /** Whether the list shows something that the view does not. */
    edited:
      best?.own.length !== terms.size ||
      !sameSort(own, layout) ||
      own.grouping !== layout.grouping,
  };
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

export const missingViews = (views: readonly SavedView[]) =>
  SUPPLIED_VIEWS.filter(({ id }) => !views.some(view => view.id === id));
