// Gives each test a copy of the native projects that it may break.
import {
  cpSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesAt } from '../../tools/native/files';

export const APP = 'android/app/src/main';
export const SUMMARY = 'src/main/java/dev/prtracker/app/summary';

const project = filesAt(join(__dirname, '../..'));

export let copy;

beforeEach(() => {
  copy = filesAt(mkdtempSync(join(tmpdir(), 'pr-tracker-native-')));
  const paths = project.find('{ios,android,assets,src/platform/specs}/**/*.*');
  for (const path of [
    ...paths,
    'ios/Podfile',
    'app.json',
    'package.json',
    'src/package.json',
    'react-native.config.js',
  ]) {
    cpSync(join(project.root, path), join(copy.root, path), {
      recursive: true,
    });
  }
  symlinkSync(
    join(project.root, 'node_modules'),
    join(copy.root, 'node_modules'),
  );
});

afterEach(() => rmSync(copy.root, { recursive: true }));

export const edit = (path, from, to) =>
  writeFileSync(join(copy.root, path), copy.text(path).replace(from, to));

/** Each row spoils one file, and names the first fault that this must give. */
export const finds = (check, rows) =>
  it.each(rows)('finds "%s"', (fault, path, from, to) => {
    edit(path, from, to);
    expect([...check(copy)][0]).toContain(fault);
  });
