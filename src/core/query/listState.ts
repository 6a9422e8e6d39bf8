import type { Layout, ListState, SavedView } from '../model/settings/views';
import { sharedSubject } from './filter';
import { parse } from './parse';
import { mapQualifiers, print, type Term } from './parse/syntax';
import { sortIn } from './sort';
import { ALL_VIEW } from './views';

/** All, once the chosen view has been deleted. */
export const chosenView = (
  views: readonly SavedView[],
  viewId: string,
): SavedView =>
  views.find(({ id }) => id === viewId) ??
  views.find(({ id }) => id === ALL_VIEW.id) ??
  ALL_VIEW;

/** What is typed stays, and narrows the new view. */
export const withView = (state: ListState, viewId: string): ListState => ({
  ...state,
  viewId,
  viewLayout: null,
});

/** Goes round from the last view to the first. */
export function withNextView(
  state: ListState,
  views: readonly SavedView[],
  step: 1 | -1,
) {
  const at = views.indexOf(chosenView(views, state.viewId));
  return withView(state, (views.at((at + step) % views.length) ?? ALL_VIEW).id);
}

const hasOwnLayout = ({ layout, query }: SavedView) =>
  !!(layout ?? sortIn(parse(query)));

/** The tab's layout, unless the view has its own. A `sort:` term goes before either. */
export function layoutOf(state: ListState, view: SavedView): Layout {
  const saved = {
    ...(view.layout ?? state.layout),
    ...sortIn(parse(view.query)),
  };
  const changed = state.viewLayout && hasOwnLayout(view) && state.viewLayout;
  return { ...(changed || saved), ...sortIn(parse(state.query)) };
}

const withoutSort = (terms: readonly Term[]) =>
  mapQualifiers(terms, term => (term.key === 'sort' ? [] : term));

/** A view's own layout is changed only for as long as the view is open. */
export function withLayout(
  state: ListState,
  view: SavedView,
  layout: Layout,
): ListState {
  const typed = parse(state.query);
  return {
    ...state,
    query: sortIn(typed) ? print(withoutSort(typed)) : state.query,
    [hasOwnLayout(view) ? 'viewLayout' : 'layout']: layout,
  };
}

export const withGroupToggled = (state: ListState, id: string): ListState => ({
  ...state,
  collapsed: state.collapsed.includes(id)
    ? state.collapsed.filter(other => other !== id)
    : [...state.collapsed, id],
});

/** One query for a view and what is typed in it. */
export function wholeQuery(state: ListState, view: SavedView) {
  const own = parse(view.query);
  const subjects = own.map(sharedSubject).filter(Boolean);
  // Beside the view's `repo:a,b`, a plain `repo:a` would mean either. `NOT -repo:a` still narrows.
  const typed = parse(state.query);
  const isRepeat = (term: Term) => subjects.includes(sharedSubject(term));
  const repeats = print(typed.filter(isRepeat));
  const terms = [
    ...own,
    ...typed.filter(term => !isRepeat(term)),
    ...parse(`NOT NOT ( ${repeats})`),
  ];
  return print(withoutSort(terms)).trim();
}
