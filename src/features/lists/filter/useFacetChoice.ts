import { useCallback, useState } from 'react';
import {
  facetOptions,
  readChoice,
  writeChoice,
  type Choice,
  type Facet,
} from '../../../core/query';
import type { Controls } from './useListView';
import { useReading } from './useReading';

/** A picker's state. Its options stay as they were when it opened, so that none moves under the thumb. */
export function useFacetChoice(
  { finder, scope, state, update }: Controls,
  facet: Facet,
) {
  const [opened] = useState({ query: state.query, scope });
  // Kept here, because the query cannot tell "any" from "all" until it has two values.
  const [choice, setChoice] = useState(() => readChoice(opened.query, facet));
  const [{ options }] = useReading(
    useCallback(
      () => facetOptions(finder, opened.scope, opened.query, facet),
      [finder, opened, facet],
    ),
  );

  const choose = (next: Choice) => {
    setChoice(next);
    // From the query as it was, where the terms that the picker left alone are still told apart.
    const query = writeChoice(opened.query, facet, next);
    update(last => ({ ...last, query }));
  };
  return { options, choice, choose };
}
