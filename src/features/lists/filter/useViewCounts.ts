import { sumBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import type { Kind } from '../../../core/model/item';
import type { SavedView } from '../../../core/model/settings/views';
import { filterOf, parse, shareIn } from '../../../core/query';
import { useSnapshot } from '../../../shared/tracker';
import { useFilterContext, useMatchesOfEach } from './useMatches';

/** The number on each view's tab. */
export function useViewCounts(kind: Kind, views: readonly SavedView[]) {
  const context = useFilterContext(kind);
  const whole = useSnapshot(({ phase }) => phase === 'ready');
  // No other item adds to a count, so no other's text is read for one.
  const counting = useMemo(
    () =>
      context.items.filter(
        item => item.badgeCount || item.turn || item.waiting,
      ),
    [context.items],
  );
  const filters = useMemo(
    () => views.map(({ query }) => filterOf(parse(query), context)),
    [views, context],
  );
  const { matches } = useMatchesOfEach(counting, filters);
  return views.map((view, at) =>
    whole ? sumBy(matches[at] ?? [], shareIn(view)) : 0,
  );
}
