import moment from 'moment';
import { useCallback, useMemo, useState } from 'react';
import type { Kind } from '../../../core/model/item';
import {
  ALL_VIEW,
  arrange,
  Finder,
  layoutOf,
  withGroupToggled,
  withView,
} from '../../../core/query';
import { useNow } from '../../../shared/item';
import { useSnapshot } from '../../../shared/tracker';
import { useListState } from './useListState';
import { useReading } from './useReading';
import { useSlices } from './useSlices';

/** One tab's list: filtered, sorted and grouped as the user has set it. */
export function useListView(kind: Kind) {
  const items = useSnapshot(snapshot => snapshot.items[kind]);
  const hiddenSections = useSnapshot(({ settings }) => settings.hiddenSections);
  const commentsOff = useSnapshot(({ settings }) => !settings.syncComments);
  // Whole minutes, so that a render alone runs no query.
  const now = moment(useNow()).startOf('minute').valueOf();
  const [finder] = useState(() => new Finder());
  const [state, update] = useListState(kind);
  const [typing, setTyping] = useState<{ query: string; caret: number } | null>(
    null,
  );
  const { query, collapsed } = state;
  // A chip, view or label that rewrites the query ends the typing.
  const caret = typing?.query === query ? typing.caret : null;
  const layout = layoutOf(state);

  const scope = useMemo(
    () => ({ items, hiddenSections, now, commentsOff }),
    [items, hiddenSections, now, commentsOff],
  );
  const [found, searching] = useReading(
    useCallback(
      () => finder.find(scope, query, layout, caret),
      [finder, scope, query, layout, caret],
    ),
  );
  const { groups } = found;
  const arrangement = useMemo(
    () => arrange(groups, layout, collapsed),
    [groups, layout, collapsed],
  );
  // While the keyboard rises, so that a list which nobody filters costs neither the time nor the memory.
  const prepare = useCallback(
    () => finder.prepareTyping(scope, layout),
    [finder, scope, layout],
  );
  useSlices(caret === null ? null : prepare, 0);

  const clear = useCallback(
    () => update(last => withView(last, ALL_VIEW)),
    [update],
  );
  const toggleGroup = useCallback(
    (id: string) => update(last => withGroupToggled(last, id)),
    [update],
  );

  return {
    ...arrangement,
    kind,
    /** Items before any filter or hidden section. */
    total: items.length,
    filtered: found.filtered,
    /** Stored text is still being read, so more may match. */
    searching,
    clear,
    toggleGroup,
    /** Changes when the user asks for another list, and never with a sync. */
    token: JSON.stringify([query.trim(), layout]),
    sortField: layout.field,
    /** For `FilterBar`. */
    controls: { finder, scope, state, update, setTyping, found },
  };
}

export type ListView = ReturnType<typeof useListView>;
export type Controls = ListView['controls'];
