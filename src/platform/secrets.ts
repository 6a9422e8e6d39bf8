import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../core/ports';
import { refsAmong, secretName } from './secretNames';

export const secrets: Secrets = {
  async get(ref) {
    const entry = await getGenericPassword({ service: secretName(ref) });
    return entry ? entry.password : null;
  },
  async set(ref, token) {
    const saved = await setGenericPassword('token', token, {
      service: secretName(ref),
      // A background sync reads the token while the phone is locked, with no one to answer a prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the token');
    }
  },
  async remove(ref) {
    await resetGenericPassword({ service: secretName(ref) });
  },
  async list() {
    return refsAmong(await getAllGenericPasswordServices());
  },
};
