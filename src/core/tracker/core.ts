import type { AxiosAdapter } from 'axios';
import type { LimitFunction } from 'p-limit';
import type { Clock, Secrets } from '../ports';
import type { Store } from '../store/store';
import type { Connections } from '../sync/connection';
import type { State } from './state';

/** What the tracker's parts share. */
export interface Core {
  state: State;
  store: Store;
  secrets: Secrets;
  now: Clock;
  adapter?: AxiosAdapter;
  connections: Connections;
  /** Adding, editing and deleting servers take turns. */
  serverLock: LimitFunction;
  /** Resolves once the stored data is loaded, and rejects if it cannot be. */
  whenReady(): Promise<void>;
  /** Runs a user's action once the data is loaded, then lets alerts, badge and summary follow. */
  act<T>(action: () => Promise<T>): Promise<T>;
}
