import { useEffect, useRef } from 'react';

/** For an action that waits on a server. `start` gives its signal, which `cancel` or leaving the screen aborts. */
export function useCancel() {
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);
  return {
    start() {
      current.current = new AbortController();
      return current.current.signal;
    },
    cancel: () => current.current?.abort(),
  };
}
