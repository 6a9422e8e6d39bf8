/** Writes the summary's readers, strings, colours and icons into the native projects. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { generatedSources } from './sources';
import { iconPictures } from './sources/icon';

const files = { ...generatedSources(), ...iconPictures() };
for (const [path, content] of Object.entries(files)) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
console.log(`Wrote ${Object.keys(files).length} files.`);
