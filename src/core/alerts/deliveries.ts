import { isOneOf, recordOf } from '../store/shapes';
import { merge, slot, type Draft } from '../store/slot';

/** `due` must sound. `posting` may have, so it is posted again without sound. */
export type DeliveryState = 'due' | 'posting' | 'shown';

/** How far the summary, the digest and each expired-token alert have got, by notification id. */
export const deliveriesSlot = slot<Record<string, DeliveryState | undefined>>(
  'alert-deliveries',
  {},
  recordOf(isOneOf(['due', 'posting', 'shown'])),
);

export const setDelivery = (draft: Draft, id: string, state?: DeliveryState) =>
  merge(draft, deliveriesSlot, { [id]: state });
