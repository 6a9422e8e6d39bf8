/** Builds the release bundle for each phone and compiles it with Hermes, as the native builds do. */
import { statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { parseArgs } from 'node:util';
import { buildBundle, compileBundle, sourcesOf } from './bundle';

const LIMIT_BYTES = 6_000_000;
const NOT_FOR_PHONES =
  /^(tools|web|bench|e2e|__tests__|node_modules\/(graphql|@octokit|react-native-web))\//;

const { values } = parseArgs({
  options: { entry: { type: 'string' }, out: { type: 'string' } },
});

function build(platform: string): { bytes: number; sources: string[] } {
  const bundle = buildBundle(platform, values);
  return {
    bytes: statSync(compileBundle(bundle)).size,
    sources: sourcesOf(bundle).map(({ path }) =>
      relative('.', path).replaceAll(sep, '/'),
    ),
  };
}

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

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
