/** Packs the project, installs the tarball outside the checkout, and tries its command. */
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LICENCES = {
  LICENSE: /MIT License/,
  'assets/fonts/OFL.txt': /SIL OPEN FONT LICENSE/,
  'docs/material-symbols-licence.txt': /Apache License/,
  'dist/web/licences.md': /^## react-native-web /m,
  'dist/preview/licences.md': /^## graphql /m,
};

const folder = mkdtempSync(join(tmpdir(), 'pr-tracker-package-'));
const modules = join(folder, 'node_modules');
const command = join(modules, '.bin/pr-tracker');

const npm = (...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { encoding: 'utf8' });

function refusal(...args: string[]) {
  const { status, stderr } = spawnSync(command, args, { timeout: 30_000 });
  assert.equal(status, 1);
  return String(stderr);
}

async function checkServing() {
  const preview = spawn(command, ['--port=0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const signal = AbortSignal.timeout(30_000);
    const [greeting] = await once(preview.stdout, 'data', { signal });
    const url = new URL(/http:\S+/.exec(String(greeting))?.[0] ?? '');
    assert.match(await (await fetch(url)).text(), /<title>PR Tracker/);
    assert.match(refusal('--port', url.port), /port is in use/);
  } finally {
    preview.kill('SIGINT');
  }
}

try {
  npm('pack', '--pack-destination', folder);
  const [tarball = ''] = readdirSync(folder);
  npm('install', '--prefix', folder, join(folder, tarball));
  const installed = readdirSync(modules).filter(name => name[0] !== '.');
  assert.deepEqual(installed, ['pr-tracker']);
  for (const [path, text] of Object.entries(LICENCES)) {
    assert.match(readFileSync(join(modules, 'pr-tracker', path), 'utf8'), text);
  }
  assert.match(String(execFileSync(command, ['--help'])), /^Usage:/);
  assert.match(refusal('--prot'), /Unknown option.*--help/s);
  await checkServing();
  console.log(`${tarball} installs alone, and its command serves the app`);
} finally {
  rmSync(folder, { recursive: true });
}
