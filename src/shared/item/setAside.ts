import { createContext, useContext } from 'react';
import type { ItemKey } from '../../core/model/item';

/** Told of items as they are marked Done, muted or snoozed. It may return a step for Undo to take too. */
export type OnSetAside = (keys: readonly ItemKey[]) => (() => void) | undefined;

export const SetAsideContext = createContext<OnSetAside>(() => undefined);

export const useOnSetAside = () => useContext(SetAsideContext);
