/**
 * Copies the Material Symbols that the app draws out of the 8 MB set.
 *
 *   npm run icons -- alarm star-filled   adds icons (outlined, unless the name ends in -filled)
 *   npm run icons -- --prune             drops those that no source file names
 */
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

interface IconSet {
  icons: Record<string, { body: string }>;
  aliases: Record<string, { parent: string }>;
}

const output = 'src/shared/ui/icons.generated.ts';
const set: IconSet = createRequire(import.meta.url)(
  '@iconify-json/material-symbols/icons.json',
);

function pathOf(name: string): string {
  const base = name.replace(/-filled$/, '');
  // The set leaves out a variant that looks the same as a plainer one.
  const variants =
    base === name
      ? ['-outline-rounded', '-outline', '-rounded', '']
      : ['-rounded', ''];
  const icon = variants
    .map(variant => base + variant)
    .map(key => set.icons[set.aliases[key]?.parent ?? key])
    .find(Boolean);
  if (!icon) {
    throw new Error(`Material Symbols has no icon named "${name}"`);
  }
  return [...icon.body.matchAll(/ d="([^"]+)"/g)]
    .map(([, path]) => path)
    .join('');
}

function namedInSource(names: string[]): string[] {
  const source = globSync('src/**/*.{ts,tsx}')
    .filter(file => !file.endsWith('.generated.ts'))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  return names.filter(name => new RegExp(`['"]${name}['"]`).test(source));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { prune: { type: 'boolean' } },
});
const present = readFileSync(output, 'utf8').match(/(?<=^ {2}')[\w-]+/gm) ?? [];
const names = [
  ...new Set([
    ...(values.prune ? namedInSource(present) : present),
    ...positionals,
  ]),
].sort();

writeFileSync(
  output,
  [
    '// Written by `npm run icons`. Material Symbols are by Google, under the Apache License 2.0.',
    'export const iconPaths = {',
    ...names.map(name => `  '${name}': '${pathOf(name)}',`),
    '};\n',
  ].join('\n'),
);
console.log(`${names.length} icons in ${output}`);
