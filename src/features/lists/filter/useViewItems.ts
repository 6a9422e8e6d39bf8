import { memoize } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import type { Layout, ListState } from '../../../core/model/settings/views';
import {
  chosenView,
  createSorter,
  filterOf,
  layoutOf,
  parse,
  type FilterContext,
} from '../../../core/query';
import { useSnapshot } from '../../../shared/tracker';
import { useMatches } from './useMatches';

/** The open view's items, sorted. What is typed only narrows these, so a keystroke sorts nothing. */
export function useViewItems(
  state: ListState,
  context: Required<FilterContext>,
) {
  const view = useSnapshot(({ settings }) =>
    chosenView(settings.savedViews, state.viewId),
  );
  const filter = useMemo(
    () => filterOf(parse(view.query), context),
    [view.query, context],
  );
  const { matches, searching } = useMatches(context.items, filter);

  // Through JSON, so that the layout keeps its identity until it differs.
  const layoutJson = JSON.stringify(layoutOf(state, view));
  const layout = useMemo((): Layout => JSON.parse(layoutJson), [layoutJson]);
  const [sorterOf] = useState(() =>
    memoize((_viewId: string) => createSorter()),
  );
  const items = useMemo(
    () => sorterOf(view.id)(matches, layout),
    [sorterOf, view.id, matches, layout],
  );
  return { view, filter, layout, items, unsorted: matches, searching };
}
