import { createContext, useContext } from 'react';

/** Where a text was written, which gives `#12`, `@user` and relative links their meaning. */
export interface Origin {
  serverId: string;
  webBase: string;
  repoName: string;
  pageUrl: string;
}

export const OriginContext = createContext<Origin | null>(null);

export function useOrigin() {
  const origin = useContext(OriginContext);
  if (!origin) {
    throw new Error('OriginContext has no value');
  }
  return origin;
}
