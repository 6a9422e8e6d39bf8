/** Installs the command from a tarball and from git, and checks that npm's reports name all that ships. */
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkInstall } from './package/installed.mts';
import { checkReports } from './package/reports.mts';
import { run } from './package/run.mts';

const folder = mkdtempSync(join(tmpdir(), 'pr-tracker-package-'));

async function tarball() {
  await run('npm', 'pack', '--pack-destination', folder);
  return join(folder, ...readdirSync(folder));
}

/** A repository of its own, so that changes not yet committed are checked too. */
async function repository() {
  const path = join(folder, 'source.git');
  const git = (...args: string[]) =>
    run('git', `--git-dir=${path}`, '--work-tree=.', ...args);
  const author = ['-c', 'user.name=check', '-c', 'user.email=check@localhost'];
  await run('git', 'init', '--bare', path);
  await git('add', '--all');
  await git(...author, 'commit', '--no-gpg-sign', '--message=Check');
  return `git+file://${path}`;
}

try {
  const sources = { tarball: await tarball(), git: await repository() };
  const count = await checkReports();
  console.log(
    `The audit and the bill of materials name all ${count} libraries`,
  );
  for (const [name, source] of Object.entries(sources)) {
    const size = await checkInstall(source, join(folder, name));
    console.log(
      `The ${name} install is one package of ${size} MB, and serves the app`,
    );
  }
} finally {
  rmSync(folder, { recursive: true });
}
