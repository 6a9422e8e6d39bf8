import type { ItemKey } from '../../core/model/item';

/** One opening of an item. Opening it again is a new visit, which marks it read again. */
export interface Visit {
  id: number;
  key: ItemKey;
}

let lastId = 0;

export const visitTo = (key: ItemKey): Visit => ({ id: ++lastId, key });
