import { uniq } from 'es-toolkit/array';
import { useCallback, useMemo, useState } from 'react';
import type { Kind } from '../../../core/model/item';
import {
  ALL_VIEW,
  groupItems,
  toEntries,
  withGroupToggled,
  withoutHidden,
  withView,
} from '../../../core/query';
import { useListState, useUpdateList } from '../../../shared/listState';
import { useSnapshot } from '../../../shared/tracker';
import { useFilterContext, useMatches } from './useMatches';
import { useTypedFilter } from './useTypedFilter';
import { useViewItems } from './useViewItems';

/** One tab's list: filtered, sorted and grouped as the user has set it. */
export function useListView(kind: Kind) {
  const hidden = useSnapshot(({ settings }) => settings.hiddenSections);
  const sectionOrder = useSnapshot(({ settings }) => settings.sectionOrder);
  const context = useFilterContext(kind);
  const state = useListState(kind);
  const update = useUpdateList();

  const inView = useViewItems(state, context);
  const { view, layout } = inView;
  const typed = useTypedFilter(state.query, inView.unsorted, context);
  const { matches, searching } = useMatches(inView.items, typed.filter);

  const asked = JSON.stringify([view.id, view.query, state.query.trim()]);
  const [revealedFor, setRevealedFor] = useState('');
  const revealKey = `${asked} ${hidden.join()}`;
  const revealed = revealedFor === revealKey;
  if (revealedFor && !revealed) setRevealedFor('');
  const shown = useMemo(() => {
    const terms = [...inView.filter.terms, ...typed.filter.terms];
    return revealed ? matches : withoutHidden(matches, hidden, terms);
  }, [matches, hidden, revealed, inView.filter, typed.filter]);
  const groups = useMemo(
    () => groupItems(shown, layout, sectionOrder),
    [shown, layout, sectionOrder],
  );
  const { entries, headerIndices } = useMemo(
    () => toEntries(groups, layout, state.collapsed),
    [groups, layout, state.collapsed],
  );

  const narrowed = typed.filter.narrows;
  return {
    kind,
    viewId: view.id,
    entries,
    headerIndices,
    /** Matching items, each counted once. */
    count: shown.length,
    /** Every match once, in the list's order, those in collapsed groups too. */
    items: () => uniq(groups.flatMap(group => group.items)),
    /** Items before any filter or hidden section. */
    total: context.items.length,
    /** Whether what is typed narrows the view. */
    narrowed,
    filtered: narrowed || inView.filter.narrows,
    /** Matches that are left out because their section is hidden. */
    hiddenCount: matches.length - shown.length,
    /** Stored text is still being read, so more may match. */
    searching: searching || inView.searching,
    /** Changes when the user asks for another list, and never with a sync. */
    token: JSON.stringify([asked, layout, revealed]),
    sortField: layout.field,
    grouping: layout.grouping,

    showHidden: () => setRevealedFor(revealKey),
    openView: (id: string) => update(kind, last => withView(last, id)),
    /** Empties the field, or if that narrows nothing, opens All. */
    clear: () =>
      update(kind, last => ({
        ...(narrowed ? last : withView(last, ALL_VIEW.id)),
        query: '',
      })),
    toggleGroup: useCallback(
      (id: string) => update(kind, last => withGroupToggled(last, id)),
      [update, kind],
    ),
    /** For `FilterBar`. */
    controls: { state, context, inView, typed },
  };
}

export type ListView = ReturnType<typeof useListView>;
