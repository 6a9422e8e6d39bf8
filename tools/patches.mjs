// Keeps a record of which patches node_modules holds. Runs on a fresh clone, so it uses nothing but Node 20.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const folder = new URL('../patches/', import.meta.url);
const record = new URL('../node_modules/.patches', import.meta.url);

function fingerprint() {
  const hash = createHash('sha256');
  const names = readdirSync(folder).filter(name => name.endsWith('.patch'));
  for (const name of names.sort()) {
    hash.update(readFileSync(new URL(name, folder)));
  }
  return hash.digest('hex');
}

/** Only a clean install takes an old patch out, so the record lasts until the next one. */
export function recordPatches() {
  if (!existsSync(record)) writeFileSync(record, fingerprint());
}

export const patchesAreCurrent = () =>
  existsSync(record) && readFileSync(record, 'utf8') === fingerprint();
