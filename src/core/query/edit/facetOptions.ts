import { groupBy, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { Item, Label } from '../../model/item';
import { familyOf, wholeFamily } from '../families';
import { filterOf } from '../filter';
import { nameKey } from '../fold';
import { unescapeName } from '../wildcards';
import { hasValue, type Facet } from './facets';
import { tally, type CountedValue } from './tally';

export interface FacetOption extends CountedValue {
  /** A label's, from one of the items that have it. */
  color?: string;
  description?: string;
  /** The labels that a family folds together. */
  members?: FacetOption[];
}

/** Labels with their colours. Each family of two or more is one option, where its commonest label would be. */
export function labelOptions(items: readonly Item[]): FacetOption[] {
  const looks = new Map<string, Label>();
  const itemsIn = memoize((_family?: string) => new Set<Item>());
  const itemsBeside = memoize((name: string) => {
    const family = familyOf(name);
    return family ? itemsIn(family) : null;
  });
  items.forEach(item =>
    item.labels.forEach(label => {
      looks.set(label.name, label);
      itemsBeside(label.name)?.add(item);
    }),
  );
  const labels = tally(items, 'label').map(label => ({
    ...looks.get(label.name),
    ...label,
  }));
  const families = groupBy(labels, ({ name }) => familyOf(name) ?? '');
  return labels.flatMap((label): FacetOption | [] => {
    const family = familyOf(label.name);
    const members = (family && families[family]) || [];
    if (!family || members.length < 2) return label;
    const [value, count] = [wholeFamily(family), itemsIn(family).size];
    return members[0] === label ? { value, name: family, count, members } : [];
  });
}

/** A picker's options with their numbers of items, the `chosen` ones on top. */
export function facetOptions(
  items: readonly Item[],
  key: Facet,
  chosen: readonly string[],
): FacetOption[] {
  const options: FacetOption[] =
    key === 'label' ? labelOptions(items) : tally(items, key);
  const unfolded = options.flatMap(option => [
    option,
    ...(option.members ?? []),
  ]);
  // The user can be chosen by login as well as by `@me`.
  const standsFor = (values: readonly string[]) => (option: FacetOption) =>
    hasValue(values, option.value) ||
    (key === 'author' && hasValue(values, option.name));

  const onTop = uniqBy(chosen, nameKey).map(value => {
    const term = { key, negated: false, values: [value] };
    const { test } = filterOf([term], { now: 0 });
    return {
      name: unescapeName(value),
      ...unfolded.find(standsFor([value])),
      value,
      count: items.filter(item => test(item)).length,
    };
  });
  return [...onTop, ...options.filter(option => !standsFor(chosen)(option))];
}
