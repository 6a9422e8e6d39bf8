import { createContext, useContext } from 'react';
import type { Conversation } from '../../core/model/conversation';
import type { Item, Kind } from '../../core/model/item';

interface OpenedItem {
  item: Item;
  conversation: Conversation | null;
  isOpening: boolean;
  onFilter: (kind: Kind) => void;
}

/** Reaches the rows that need the item, so that the list is not drawn again when only that changes. */
export const OpenedItemContext = createContext<OpenedItem | null>(null);

export function useOpenedItem() {
  const opened = useContext(OpenedItemContext);
  if (!opened) throw new Error('OpenedItemContext has no value');
  return opened;
}
