// npm runs this after an install in the checkout, and also before it packs the
// project or installs it elsewhere. Only the last two need the preview built.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';
import { recordPatches } from '../patches.mjs';

const { env } = process;
const here = realpathSync('.');
const isGlobal = env.npm_config_global === 'true';
const isPackaging =
  isGlobal ||
  ['pack', 'publish'].includes(env.npm_command) ||
  realpathSync(env.npm_config_local_prefix ?? '.') !== here;

function run(command) {
  execSync(command, {
    env: { ...env, npm_config_global: 'false' },
    // Standard output is where `npm pack` names the tarball.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

/**
 * On `npm install --global` from git, npm links the clone in its cache where the
 * package belongs. Left so, it would unpack through the link and then delete the clone.
 */
function linkToClone() {
  if (!here.startsWith(realpathSync(env.npm_config_cache) + sep)) return null;
  const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
  const place = join(root, env.npm_package_name);
  const isLink = lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink();
  return isLink && realpathSync(place) === here ? place : null;
}

const link = isGlobal && linkToClone();
if (link) {
  // npm runs this script once more, to pack.
  unlinkSync(link);
  mkdirSync(link);
} else if (isPackaging) {
  run('npm run --silent build:preview');
} else {
  run('patch-package --error-on-fail');
  recordPatches();
}
