// Builds all that the `pr-tracker` command needs, so that it runs with no node_modules.
import { build } from 'esbuild';
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const WEB_SOURCES = ['src', 'web', 'assets', 'patches', 'package-lock.json'];

/** A folder's own time counts too, because deleting a file moves only that. */
function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats?.mtimeMs ?? 0,
    ...inside.map(name => lastChange(join(path, name))),
  );
}

const builtAt = lastChange('dist/web/index.html');
if (WEB_SOURCES.some(source => lastChange(source) > builtAt)) {
  execSync('npm run build:web', { stdio: 'inherit' });
}

await build({
  entryPoints: ['tools/preview/cli.ts'],
  outfile: 'dist/preview/cli.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
  define: { 'process.env.NODE_ENV': '"production"' },
  minifyWhitespace: true,
});

await build({
  entryPoints: ['tools/preview/page/index.ts'],
  outfile: 'dist/preview/page.js',
  bundle: true,
  target: 'es2022',
});
