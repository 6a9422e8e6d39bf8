import { sameJson } from '../model/collections';
import { DAMAGED_CHOICES, type Damage } from '../model/damage';
import { isOneOf, isString, listOf, objectWith, optional } from './shapes';
import { slot, type Draft } from './slot';

/** What the user has yet to be told was lost. */
export const damageSlot = slot<Damage[]>(
  'damage',
  [],
  listOf(
    objectWith<Damage>({
      choice: isOneOf(DAMAGED_CHOICES),
      subject: optional(isString),
    }),
  ),
);

export function noteDamage(
  draft: Draft,
  choice: Damage['choice'],
  subject?: string,
) {
  const damage = { choice, subject };
  const others = draft.get(damageSlot).filter(one => !sameJson(one, damage));
  draft.set(damageSlot, [...others, damage]);
}
