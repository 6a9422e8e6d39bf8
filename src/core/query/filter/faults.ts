import type { QueryKey } from '../parse/syntax';
import { SORT_EXAMPLES } from '../sort';
import { KEY_RULES } from './keys';
import type { KeyRule } from './valueTests';
import { PLACES } from './words';

/** Why a term was left out, or (`noTitle`, `noComments`, `notMe`) cannot match. */
export type QueryFault =
  | { kind: 'unknownKey' | 'noTitle' | 'noValue'; key: string }
  | { kind: 'noComments' | 'notMe' }
  | { kind: KeyRule['expects']; key: QueryKey; value: string };

export function examplesOf(key: QueryKey): readonly string[] {
  if (key === 'in') return PLACES;
  return key === 'sort' ? SORT_EXAMPLES : KEY_RULES[key].examples;
}
