import { memoize } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import type { Item } from '../../../core/model/item';
import {
  complete,
  filterOf,
  parse,
  tally,
  whileTyping,
  type FilterContext,
} from '../../../core/query';

/** The filter for what is in the field, and what to suggest while the user types. */
export function useTypedFilter(
  query: string,
  items: readonly Item[],
  context: FilterContext,
) {
  const [typing, setTyping] = useState<{ query: string; caret: number }>();
  // A picker or a label that rewrites the query ends the typing.
  const caret = typing?.query === query ? typing.caret : null;
  const valuesOf = useMemo(() => memoize(tally.bind(null, items)), [items]);
  const completion = useMemo(
    () => (caret === null ? null : complete(query, caret, valuesOf)),
    [query, caret, valuesOf],
  );
  const applied = useMemo(
    () => (completion ? whileTyping(query, completion, items, context) : query),
    [query, completion, items, context],
  );
  const filter = useMemo(
    () => filterOf(parse(applied), context),
    [applied, context],
  );
  return { filter, applied, completion, setTyping };
}
