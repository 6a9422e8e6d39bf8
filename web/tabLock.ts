/**
 * Takes the stored data for this tab until it closes, and says whether it could.
 * Each tab keeps a copy in memory, so two would overwrite each other's changes.
 */
export async function takeTabLock(): Promise<boolean> {
  // Browsers offer locks only on HTTPS and on localhost.
  if (!isSecureContext) return true;
  return new Promise((resolve, reject) => {
    navigator.locks
      // A tab that waited its turn would take over whenever the first one reloads.
      .request('pr-tracker', { ifAvailable: true }, lock => {
        resolve(lock !== null);
        // The lock is held for as long as this promise is pending.
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}
