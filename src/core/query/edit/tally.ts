import { memoize } from 'es-toolkit/function';
import type { Item } from '../../model/item';
import { examplesOf } from '../filter/faults';
import { KEY_RULES } from '../filter/keys';
import { ME } from '../filter/valueTests';
import { compareText, nameKey } from '../fold';
import type { QueryKey } from '../parse/syntax';
import { escapeName } from '../wildcards';

export interface CountedValue {
  /** As a query has it, where the user's own login is `@me`. */
  value: string;
  /** As the items have it. */
  name: string;
  /** Null for a value that does not come from the items. */
  count: number | null;
}

/** A key's values: those it always offers, then the items' own, commonest first. Equal names are one. */
export function tally(items: readonly Item[], key: QueryKey): CountedValue[] {
  const examples = examplesOf(key);
  const namesOf = key !== 'in' && key !== 'sort' && KEY_RULES[key].namesOf;
  if (!namesOf)
    return examples.map(value => ({ value, name: value, count: null }));

  const counters = new Map<string, CountedValue & { count: number }>();
  const counterFor = memoize((name: string) => {
    const counter = counters.get(nameKey(name)) ?? {
      value: '',
      name,
      count: 0,
    };
    // The same spelling stands for the others whatever the order of the items.
    if (name <= counter.name)
      Object.assign(counter, { value: escapeName(name), name });
    counters.set(nameKey(name), counter);
    return counter;
  });
  const fixed = examples.map(counterFor);
  const me = examples.includes(ME) ? counterFor(ME) : null;
  for (const item of items) {
    for (const name of namesOf(item)) {
      const isMe = me && name === item.server.login;
      if (isMe) me.name = name;
      (isMe ? me : counterFor(name)).count += 1;
    }
  }
  const found = [...counters]
    .slice(fixed.length)
    .sort(([a, ofA], [b, ofB]) => ofB.count - ofA.count || compareText(a, b));
  return [...fixed, ...found.map(([, counter]) => counter)];
}
