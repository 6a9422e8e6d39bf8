import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

export interface NetworkState {
  online: boolean;
  /** Wi-Fi or a cable. */
  wifi: boolean;
}

export interface Network {
  current(): Promise<NetworkState>;
  /** Reports the present state, then each change. Returns the function that stops it. */
  subscribe(listener: (connection: NetworkState) => void): () => void;
}

// NetInfo would otherwise test the connection against a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

function connectionOf({ type }: NetInfoState): NetworkState {
  return {
    // Android reports an unknown state as not connected, as in a start with no screen. A request is the best test.
    online: type !== 'none',
    wifi: type === 'wifi' || type === 'ethernet',
  };
}

export const network: Network = {
  // The cached state goes stale while the app is in the background.
  current: async () => connectionOf(await NetInfo.refresh()),
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(connectionOf(state))),
};
