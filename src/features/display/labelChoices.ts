import type { Item } from '../../core/model/item';
import { labelOptions, type FacetOption } from '../../core/query';
import { labelKey } from '../../shared/item';

/** How a label or a family is stored among the pinned and the hidden ones. */
export const choiceKey = (option: FacetOption) =>
  option.members ? option.value : labelKey(option);

/**
 * The labels and families in use: the pinned and hidden ones, then the commonest.
 * A chosen name stays when no item has it, so that the choice can be undone.
 */
export function labelChoices(
  items: readonly Item[],
  chosenKeys: readonly string[],
): FacetOption[] {
  const options = labelOptions(items);
  const unfolded = options.flatMap(option => [
    option,
    ...(option.members ?? []),
  ]);
  const chosen = chosenKeys.map(
    key =>
      unfolded.find(option => choiceKey(option) === key) ?? {
        value: key,
        name: key,
        count: 0,
      },
  );
  return [
    ...chosen,
    ...options.filter(option => !chosenKeys.includes(choiceKey(option))),
  ];
}
