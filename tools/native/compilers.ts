/** Compilers that need no SDK. They come from conda-forge, on first use. */
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PACKAGES = [
  'kotlin=2.3.20',
  // For the copy of kotlinx.serialization in its jar.
  'ktlint=1.8.0',
  // Gradle 9 reads its scripts with Groovy 4.
  'groovy=4_0_28',
  'clang-21=21.1.8',
];

export const COMPILERS = resolve(
  'node_modules/.cache',
  PACKAGES.join('-').replaceAll('=', '-'),
);

export const hasMicromamba = () =>
  !spawnSync('micromamba', ['--version']).error;

function install() {
  const finished = join(COMPILERS, 'installed');
  if (existsSync(finished)) return;
  const channel = ['--override-channels', '-c', 'conda-forge'];
  execFileSync(
    'micromamba',
    ['create', '-y', '-p', COMPILERS, ...channel, ...PACKAGES],
    { stdio: 'pipe' },
  );
  writeFileSync(finished, '');
}

/** Gives what the command prints, and throws its error output if it fails. */
export function runCompiler(command: string[], input = '') {
  install();
  return execFileSync('micromamba', ['run', '-p', COMPILERS, ...command], {
    input,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
