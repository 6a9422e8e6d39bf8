import type { Item } from '../../model/item';
import type { Sought } from './textSearch';

/**
 * `found` is what the item's stored text holds. Without it, a test that rests on
 * that text gives undefined, so only the items that the other terms leave open are read.
 */
export type ItemTest = (
  item: Item,
  found?: readonly Sought[],
) => boolean | undefined;

const combine =
  (decisive: boolean) =>
  (tests: readonly ItemTest[]): ItemTest =>
    tests.reduce((earlier, test) => (item, found) => {
      const first = earlier(item, found);
      if (first === decisive) return decisive;
      const second = test(item, found);
      return second === !decisive ? first : second;
    });

/** Each takes at least one test. */
export const [allOf, anyOf] = [combine(false), combine(true)];

export const not =
  (test: ItemTest): ItemTest =>
  (item, found) => {
    const passes = test(item, found);
    return passes === undefined ? undefined : !passes;
  };
