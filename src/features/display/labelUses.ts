import type { Item, Label } from '../../core/model/item';
import { labelKey } from '../../shared/item';

export interface LabelUse {
  key: string;
  label: Label;
  count: number;
}

const UNKNOWN_COLOUR = 'ededed';

/**
 * The labels in use, merged by name: the pinned and hidden ones, then the commonest.
 * A chosen name stays when no item has it, so that the choice can be undone.
 */
export function labelUses(
  items: readonly Item[],
  chosenKeys: readonly string[],
): LabelUse[] {
  const uses = new Map<string, LabelUse>();
  for (const label of items.flatMap(item => item.labels)) {
    const key = labelKey(label);
    const use = uses.get(key) ?? { key, label, count: 0 };
    use.count += 1;
    uses.set(key, use);
  }
  for (const key of chosenKeys.filter(name => !uses.has(name))) {
    uses.set(key, {
      key,
      label: { name: key, color: UNKNOWN_COLOUR, description: '' },
      count: 0,
    });
  }
  const rank = ({ key }: LabelUse) =>
    chosenKeys.includes(key) ? chosenKeys.indexOf(key) : chosenKeys.length;
  return [...uses.values()].sort(
    (a, b) =>
      rank(a) - rank(b) || b.count - a.count || a.key.localeCompare(b.key),
  );
}
