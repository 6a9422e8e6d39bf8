import type { NetworkState, Network } from './network';

// NetInfo misses a browser's online and offline events. A browser does not tell the kind of connection.
function read(): NetworkState {
  return { online: navigator.onLine, wifi: navigator.onLine };
}

export const network: Network = {
  current: async () => read(),
  subscribe(listener) {
    const report = () => listener(read());
    const listening = new AbortController();
    window.addEventListener('online', report, { signal: listening.signal });
    window.addEventListener('offline', report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },
};
