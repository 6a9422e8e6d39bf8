import { createContext, useContext } from 'react';
import type { ItemKey } from '../../core/model/item';

export const OpenItemContext = createContext<(key: ItemKey) => void>(() => {});
export const OpenItemKeyContext = createContext<ItemKey | null>(null);

/** Opens an item beside the lists, or on top of any other page so that Back returns there. */
export const useOpenItem = () => useContext(OpenItemContext);

/** The item whose row is marked: the one in the detail pane, or else the one that the keys are on. */
export const useOpenItemKey = () => useContext(OpenItemKeyContext);
