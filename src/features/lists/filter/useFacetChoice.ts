import { useMemo, useState } from 'react';
import {
  facetOptions,
  filterOf,
  readChoice,
  termsBeside,
  withoutHidden,
  writeChoice,
  type Facet,
  type FacetChoice,
} from '../../../core/query';
import { useUpdateList } from '../../../shared/listState';
import { useSnapshot } from '../../../shared/tracker';
import type { ListView } from './useListView';
import { useMatches } from './useMatches';

/** A picker's state. Its options stay as they were when it opened, so that none moves under the thumb. */
export function useFacetChoice({ kind, controls }: ListView, facet: Facet) {
  const update = useUpdateList();
  const hidden = useSnapshot(({ settings }) => settings.hiddenSections);
  const [opened] = useState(() => {
    const { state, inView, context } = controls;
    const rest = termsBeside(state.query, facet);
    const terms = [...inView.filter.terms, ...rest];
    // Choosing the state Merged or Closed shows its section.
    const staying = hidden.filter(
      section =>
        facet !== 'state' || (section !== 'merged' && section !== 'closed'),
    );
    return {
      query: state.query,
      choice: readChoice(state.query, facet),
      items: withoutHidden(inView.unsorted, staying, terms),
      filter: filterOf(rest, context),
    };
  });
  const { matches } = useMatches(opened.items, opened.filter);
  const options = useMemo(() => {
    const { values, excluded } = opened.choice;
    return facetOptions(matches, facet, [...values, ...excluded]);
  }, [matches, facet, opened]);
  // Kept here, because the query cannot tell "any" from "all" until it has two values.
  const [choice, setChoice] = useState(opened.choice);

  const choose = (next: FacetChoice) => {
    // From the query as it was, where the terms that the picker left alone are still told apart.
    const query = writeChoice(opened.query, facet, next);
    if (update(kind, last => ({ ...last, query }))) setChoice(next);
  };
  return { options, choice, choose };
}
