import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { run } from './run.mts';

const MAX_MEGABYTES = 12;
const LICENCES = {
  LICENSE: /MIT License/,
  'assets/fonts/OFL.txt': /SIL OPEN FONT LICENSE/,
  'docs/material-symbols-licence.txt': /Apache License/,
  'dist/web/licences.md': /^## react-native-web /m,
  'dist/preview/licences.md': /^## graphql /m,
};

function refusal(command: string, ...args: string[]) {
  const { status, stderr } = spawnSync(command, args, { timeout: 30_000 });
  assert.equal(status, 1);
  return String(stderr);
}

async function checkCommand(command: string) {
  assert.match(await run(command, '--help'), /^Usage:/);
  assert.match(refusal(command, '--prot'), /Unknown option.*--help/s);
  const preview = spawn(command, ['--port=0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const signal = AbortSignal.timeout(30_000);
    const [greeting] = await once(preview.stdout, 'data', { signal });
    const url = new URL(/http:\S+/.exec(String(greeting))?.[0] ?? '');
    assert.match(await (await fetch(url)).text(), /<title>PR Tracker/);
    assert.match(refusal(command, '--port', url.port), /port is in use/);
  } finally {
    preview.kill('SIGINT');
  }
}

/** Installs the command under `prefix` as the README says to, and tries it. Gives its size in MB. */
export async function checkInstall(source: string, prefix: string) {
  await run('npm', 'install', '--global', '--prefix', prefix, source);
  const modules = join(prefix, 'lib/node_modules');
  assert.deepEqual(globSync('**/package.json', { cwd: modules }), [
    'pr-tracker/package.json',
  ]);
  const megabytes =
    sumBy(globSync(`${modules}/**`), path => statSync(path).size) / 1e6;
  assert.ok(megabytes < MAX_MEGABYTES, `The command takes ${megabytes} MB`);
  for (const [path, text] of Object.entries(LICENCES)) {
    assert.match(readFileSync(join(modules, 'pr-tracker', path), 'utf8'), text);
  }
  await checkCommand(join(prefix, 'bin/pr-tracker'));
  return megabytes.toFixed(1);
}
