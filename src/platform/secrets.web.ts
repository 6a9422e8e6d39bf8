import type { Secrets } from '../core/ports';
import { refsAmong, secretName } from './secretNames';

/** A browser has no keychain, so a token lasts only as long as the tab. */
export const secrets: Secrets = {
  get: async ref => sessionStorage.getItem(secretName(ref)),
  set: async (ref, token) => sessionStorage.setItem(secretName(ref), token),
  remove: async ref => sessionStorage.removeItem(secretName(ref)),
  list: async () => refsAmong(Object.keys(sessionStorage)),
};
