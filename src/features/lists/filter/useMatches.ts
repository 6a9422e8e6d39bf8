import moment from 'moment';
import { startTransition, useEffect, useMemo, useState } from 'react';
import type { Item, Kind } from '../../../core/model/item';
import {
  filterItems,
  TextSearch,
  type Filter,
  type FilterContext,
} from '../../../core/query';
import { t } from '../../../i18n';
import { useNow } from '../../../shared/item';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import { useToast } from '../../../shared/ui';

export function useFilterContext(kind: Kind): Required<FilterContext> {
  const items = useSnapshot(snapshot => snapshot.items[kind]);
  const commentsOff = useSnapshot(({ settings }) => !settings.syncComments);
  // Whole minutes, so that a render alone runs no query.
  const now = moment(useNow()).startOf('minute').valueOf();
  return useMemo(
    () => ({ items, now, commentsOff }),
    [items, now, commentsOff],
  );
}

/** Each filter's matches. Where one looks in stored text, they grow as that is read. */
export function useMatchesOfEach(
  items: readonly Item[],
  filters: readonly Filter[],
) {
  'use no memo'; // The search changes in place.
  const tracker = useTracker();
  const toast = useToast();
  const syncComments = useSnapshot(({ settings }) => settings.syncComments);
  const id = JSON.stringify([filters.flatMap(f => f.sought), syncComments]);
  const search = useMemo(() => new TextSearch(JSON.parse(id)[0]), [id]);
  const [rounds, setRounds] = useState(0);
  const [failed, setFailed] = useState<TextSearch | null>(null);

  const { matches, undecided } = useMemo(() => {
    const results = filters.map(filter => filterItems(items, filter, search));
    return {
      rounds,
      matches: results.map(result => result.matches),
      undecided: results.find(result => result.undecided.length)?.undecided,
    };
  }, [items, filters, search, rounds]);

  useEffect(() => {
    if (!undecided) return;
    const stop = new AbortController();
    // As a transition, drawing the new matches gives way to a keystroke.
    const show = () => startTransition(() => setRounds(count => count + 1));
    search.readRound(undecided, tracker.items.texts, stop.signal).then(
      () => !stop.signal.aborted && show(),
      () => {
        setFailed(search);
        toast({ message: t('filter.textUnreadable'), tone: 'danger' });
      },
    );
    return () => stop.abort();
  }, [search, undecided, toast, tracker]);

  return { matches, searching: !!undecided && search !== failed };
}

export function useMatches(items: readonly Item[], filter: Filter) {
  const filters = useMemo(() => [filter], [filter]);
  const { matches, searching } = useMatchesOfEach(items, filters);
  return { matches: matches[0] ?? items, searching };
}
