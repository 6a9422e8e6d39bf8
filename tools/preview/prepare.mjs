// npm runs this after an install in the checkout, and also before it packs the
// project or installs it from git. Only the last two need the preview built.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } =
  process.env;
const isPackaging =
  command === 'pack' ||
  command === 'publish' ||
  realpathSync(project) !== realpathSync('.');

execSync(isPackaging ? 'npm run build:preview' : 'patch-package', {
  // `npm pack` prints the tarball's name on standard output, so keep that clear.
  stdio: ['ignore', process.stderr, process.stderr],
});
