import type { ItemKey } from '../../core/model/item';
import type { ListOrder } from '../../shared/navigation';
import { neighbours } from './neighbours';

/** The chosen item's place in the list in front. It is kept out of React's state, so that typing in the list draws no pane again. */
export class ListCursor {
  private key: ItemKey | null = null;
  private order: ListOrder = () => [];
  private orderAtOpening = this.order;
  private known: ReturnType<typeof neighbours> | undefined;
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOrder = (order: ListOrder) => {
    this.order = order;
    this.changed();
  };

  moveTo(key: ItemKey | null) {
    this.key = key;
    this.orderAtOpening = this.order;
    this.changed();
  }

  neighbours() {
    this.known ??= neighbours(this.key, this.orderAtOpening(), this.order());
    return this.known;
  }

  private changed() {
    this.known = undefined;
    this.listeners.forEach(listener => listener());
  }
}
