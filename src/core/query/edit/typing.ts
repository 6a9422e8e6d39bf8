import type { Item } from '../../model/item';
import { filterOf } from '../filter';
import type { FilterContext } from '../filter/terms';
import { parse } from '../parse';
import { print } from '../parse/syntax';
import type { Completion } from './suggestions';

/** The query to apply while the user types. A half-typed term is left out if it would empty the list or be a fault. */
export function whileTyping(
  query: string,
  { settled }: Completion,
  items: readonly Item[],
  context: FilterContext,
) {
  if (!settled) return query;
  const { test, faults } = filterOf(parse(query), context);
  // A fault that stays without the half-typed term is another term's.
  const isFaulty = faults.length > filterOf(settled, context).faults.length;
  return isFaulty || items.every(item => test(item) === false)
    ? print(settled)
    : query;
}
