// Builds all that the `pr-tracker` command needs, so that it runs with no node_modules.
import { build as esbuild } from 'esbuild';
import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { build as vite } from 'vite';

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
  console.log('Building the app…');
  await vite({ configFile: 'web/vite.config.mts', logLevel: 'warn' });
}

await vite({
  configFile: false,
  logLevel: 'warn',
  ssr: { noExternal: true },
  define: { 'process.env.NODE_ENV': '"production"' },
  build: {
    ssr: 'tools/preview/cli.ts',
    outDir: 'dist/preview',
    target: 'node20',
    license: { fileName: 'licences.md' },
    rolldownOptions: {
      checks: { bundlerTimings: false },
      output: {
        format: 'cjs',
        entryFileNames: 'cli.js',
        banner: '#!/usr/bin/env node',
      },
    },
  },
});

// A global install from the checkout links to this very file.
chmodSync('dist/preview/cli.js', 0o755);

await esbuild({
  entryPoints: ['tools/preview/page/index.ts'],
  outfile: 'dist/preview/page.js',
  bundle: true,
  target: 'es2022',
});
