import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const project = join(__dirname, '../..');
const readJson = name => JSON.parse(readFileSync(join(project, name), 'utf8'));

test('the installed command pulls in no package, and the lock names no registry', () => {
  const { dependencies, peerDependencies, optionalDependencies } =
    readJson('package.json');
  expect({
    ...dependencies,
    ...peerDependencies,
    ...optionalDependencies,
  }).toEqual({});
  const locked = Object.values(readJson('package-lock.json').packages);
  const hosts = locked.flatMap(({ resolved, link }) =>
    resolved && !link ? new URL(resolved).host : [],
  );
  expect(hosts.filter(host => host !== 'registry.npmjs.org')).toEqual([]);
});

describe('a checkout', () => {
  let root;
  const write = (path, text) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), text, { mode: 0o755 });
  };
  const lock = version =>
    JSON.stringify({ packages: { 'node_modules/a': { version } } });
  const node = script =>
    execFileSync(process.execPath, [script], {
      cwd: root,
      encoding: 'utf8',
      env: { PATH: join(root, 'bin') + delimiter + process.env.PATH },
    });
  const afterInstall = () => node('tools/preview/prepare.mjs');
  const reinstalls = () => node('tools/ensure-install.mjs').includes('npm ci');

  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'pr-tracker-install-'));
    for (const name of ['ensure-install', 'patches', 'preview/prepare']) {
      const path = `tools/${name}.mjs`;
      cpSync(join(project, path), join(root, path));
    }
    write('bin/npm', '#!/bin/sh\necho npm "$@"\n');
    write('bin/patch-package', '#!/bin/sh\n');
    write('package-lock.json', lock('1.0.0'));
    write('node_modules/.package-lock.json', lock('1.0.0'));
    write('patches/a+1.0.0.patch', 'first');
  });
  afterEach(() => rmSync(root, { recursive: true }));

  test('is installed again until its patches have been applied', () => {
    expect(reinstalls()).toBe(true);
    afterInstall();
    expect(reinstalls()).toBe(false);
  });

  test.each([
    ['a changed version', () => write('package-lock.json', lock('1.0.1'))],
    ['a changed patch', () => write('patches/a+1.0.0.patch', 'second')],
    ['a new patch', () => write('patches/b+1.0.0.patch', 'other')],
    ['a removed patch', () => rmSync(join(root, 'patches/a+1.0.0.patch'))],
  ])('is installed again for %s', (_, change) => {
    afterInstall();
    change();
    afterInstall();
    expect(reinstalls()).toBe(true);
  });
});
