// npm runs this after an install in the checkout, and also before it packs the
// project or installs it elsewhere. Only the last two need the preview built.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isPackaging =
  isGlobal ||
  ['pack', 'publish'].includes(env.npm_command) ||
  realpathSync(env.npm_config_local_prefix ?? '.') !== realpathSync('.');

/**
 * On `npm install --global` from git, npm links its temporary clone where the
 * package belongs, unpacks through that link, and then deletes the clone.
 */
function undoLinkToClone() {
  const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
  const place = join(root, env.npm_package_name);
  const isLink = lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink();
  if (isLink && realpathSync(place) === realpathSync('.')) {
    unlinkSync(place);
    mkdirSync(place);
  }
}

// npm sets this variable only in a clone, where it runs this script again to pack.
if (isGlobal && env._PACOTE_NO_PREPARE_) {
  undoLinkToClone();
} else {
  execSync(isPackaging ? 'npm run build:preview' : 'patch-package', {
    env: { ...env, npm_config_global: 'false' },
    // Standard output is where `npm pack` names the tarball.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
