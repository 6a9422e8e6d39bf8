import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const hermesBuilds: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  hermesBuilds[process.platform] ?? 'linux64-bin',
  'hermesc',
);

/** Makes Metro's release bundle and its source map, and gives the bundle's path. */
export function buildBundle(
  platform: string,
  { entry = 'index.js', out = 'dist/bundles' } = {},
) {
  const bundle = resolve(out, `${platform}.js`);
  const flags = {
    platform,
    dev: false,
    minify: false,
    'entry-file': entry,
    'bundle-output': bundle,
    'assets-dest': join(out, platform),
    'sourcemap-output': `${bundle}.map`,
  };
  const args = Object.entries(flags).map(
    ([name, value]) => `--${name}=${value}`,
  );
  mkdirSync(out, { recursive: true });
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...args],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundle;
}

/** Compiles a bundle for Hermes, and gives the bytecode's path. */
export function compileBundle(bundle: string) {
  const bytecode = `${bundle}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermesc, [...flags, '-out', bytecode, bundle], {
    stdio: 'inherit',
  });
  return bytecode;
}

interface SourceMap {
  sections: { map: { sources: string[]; sourcesContent: string[] } }[];
}

/** The files that a bundle was made from. */
export function sourcesOf(bundle: string) {
  const { sections }: SourceMap = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return sections.flatMap(({ map }) =>
    map.sources.map((path, index) => ({
      path,
      code: map.sourcesContent[index]!,
    })),
  );
}
