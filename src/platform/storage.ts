import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../core/ports';

/** SQLite on a phone and IndexedDB in a browser; on both, `setMany` is one transaction. */
export const storage: Storage = createAsyncStorage('pr-tracker');
