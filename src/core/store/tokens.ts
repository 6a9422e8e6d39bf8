import { TrackerError } from '../model/problem';
import type { Server } from '../model/server';
import type { Secrets } from '../ports';

export async function withKeychain<T>(call: () => Promise<T>) {
  try {
    return await call();
  } catch {
    throw new TrackerError('keychain');
  }
}

export async function readToken(secrets: Secrets, { tokenRef }: Server) {
  const token = await withKeychain(() => secrets.get(tokenRef));
  if (!token) throw new TrackerError('tokenMissing');
  return token;
}
