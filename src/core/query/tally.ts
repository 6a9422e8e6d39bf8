import type { Entry } from './entry';
import { examplesOf, FILTERS } from './filters';
import { compareText, nameKey } from './fold';
import type { Key } from './syntax';

export interface Counted {
  /** In its commonest spelling. */
  value: string;
  folded: string;
  /** Null for a value that does not come from the items. */
  count: number | null;
}

/** A key's values: those it always offers, then the items' own, commonest first. Equal names are one. */
export function tally(entries: readonly Entry[], key: Key): Counted[] {
  const some = key === 'in' ? undefined : FILTERS[key].some;
  const spellings = new Map<string, number>();
  const add = (value: string) => {
    spellings.set(value, (spellings.get(value) ?? 0) + 1);
    return false;
  };
  if (some) {
    entries.forEach(({ item }) => some(item, add));
  }
  const counted = new Map<string, Counted & { count: number }>();
  const byUse = [...spellings].sort(
    ([a, ofA], [b, ofB]) => ofB - ofA || compareText(a, b),
  );
  for (const [value, count] of byUse) {
    const folded = nameKey(value);
    const known = counted.get(folded) ?? { value, folded, count: 0 };
    counted.set(folded, { ...known, count: known.count + count });
  }
  const examples = examplesOf(key);
  return [
    ...examples.map(
      value => counted.get(value) ?? { value, folded: value, count: null },
    ),
    ...[...counted.values()]
      .filter(({ folded }) => !examples.some(value => value === folded))
      .sort((a, b) => b.count - a.count || compareText(a.folded, b.folded)),
  ];
}
