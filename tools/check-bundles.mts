/** Builds the release bundle for each phone and compiles it with Hermes, as the native builds do. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';

const LIMIT_BYTES = 6_000_000;
const NOT_FOR_PHONES =
  /^(tools|web|bench|e2e|__tests__|node_modules\/(graphql|@octokit|react-native-web))\//;

const hermesBuilds: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  hermesBuilds[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const { values } = parseArgs({
  options: {
    entry: { type: 'string', default: 'index.js' },
    out: { type: 'string', default: 'dist/bundles' },
  },
});

function build(platform: string): { bytes: number; sources: string[] } {
  const bundle = resolve(values.out, `${platform}.js`);
  const flags = {
    platform,
    dev: false,
    minify: false,
    'entry-file': values.entry,
    'bundle-output': bundle,
    'assets-dest': join(values.out, platform),
    'sourcemap-output': `${bundle}.map`,
  };
  const args = Object.entries(flags).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...args],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  execFileSync(
    hermesc,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      `${bundle}.hbc`,
      bundle,
    ],
    {
      stdio: 'inherit',
    },
  );
  const { sections }: { sections: { map: { sources: string[] } }[] } =
    JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return {
    bytes: statSync(`${bundle}.hbc`).size,
    sources: sections
      .flatMap(({ map }) => map.sources)
      .map(source => relative('.', source).replaceAll(sep, '/')),
  };
}

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

mkdirSync(values.out, { recursive: true });
for (const platform of ['ios', 'android']) {
  const { bytes, sources } = build(platform);
  console.log(
    `${platform}: ${megabytes(bytes)} of Hermes bytecode, ${sources.length} modules`,
  );
  const faults = [
    ...(bytes > LIMIT_BYTES ? [`is over ${megabytes(LIMIT_BYTES)}`] : []),
    ...sources
      .filter(source => NOT_FOR_PHONES.test(source))
      .map(source => `holds ${source}`),
  ];
  for (const fault of faults) {
    console.error(`The ${platform} bundle ${fault}`);
    process.exitCode = 1;
  }
}
