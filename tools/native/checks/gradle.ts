import { join } from 'node:path';
import { runCompiler } from '../compilers';
import type { Files } from '../files';

export const checkGradle = (files: Files) =>
  runCompiler([
    'groovy',
    join(__dirname, '../ParseGradle.groovy'),
    files.root,
    ...files.find('android/**/*.gradle'),
  ])
    .split('\n')
    .filter(Boolean);
