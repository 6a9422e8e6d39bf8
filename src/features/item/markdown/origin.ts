import { createContext, useContext } from 'react';
import type { LinkBase } from '../../../core/text';

/** Where a text was written. */
export interface Origin extends LinkBase {
  serverId: string;
}

export const OriginContext = createContext<Origin | null>(null);

export function useOrigin() {
  const origin = useContext(OriginContext);
  if (!origin) {
    throw new Error('OriginContext has no value');
  }
  return origin;
}
