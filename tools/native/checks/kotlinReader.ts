import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import {
  SUMMARY_VERSION,
  type Summary,
} from '../../../src/core/summary/schema';
import { COMPILERS, runCompiler } from '../compilers';
import type { Files } from '../files';

const LIBRARIES = join(COMPILERS, 'libexec/ktlint/ktlint-cli-all.jar');
const PLUGIN = join(
  COMPILERS,
  'libexec/kotlin/lib/kotlinx-serialization-compiler-plugin.jar',
);

const item = {
  link: 'prtracker://item/server/PR_1',
  title: '修复 "login" 🔑',
  reference: 'acme/app#1',
  unread: 2,
  status: '2 unread',
};
const sample: Summary = {
  version: SUMMARY_VERSION,
  locale: 'en',
  synced: 'Synced',
  ago: ' ago',
  turns: { label: 'My turn', value: 1 },
  unread: { label: 'Unread', value: 2 },
  pulls: { label: 'Open PRs', value: 1 },
  issues: { label: 'Open issues', value: 0 },
  latest: [{ ...item, ci: 'absent' }],
  sections: [{ label: 'Mine', total: 1, status: '2 unread' }],
  attention: [{ ...item, ci: 'failure' }],
  attentionNote: '',
};
const json = (patch: object) => JSON.stringify({ ...sample, ...patch });

/** What is stored, if anything, and what a face should get. Null is the empty face. */
const CASES: [name: string, stored: string | null, read: Summary | null][] = [
  ['whole', json({}), sample],
  ['extended', json({ later: true }), sample],
  ['missing', null, null],
  ['empty', '', null],
  ['cut short', json({}).slice(0, 200), null],
  ['mistyped', json({ latest: 'none' }), null],
  ['incomplete', json({ unread: undefined }), null],
  ['newer', json({ version: SUMMARY_VERSION + 1 }), null],
];

/** Compiles and runs the store and reader that the Android widget and the Wear OS app use. */
export function* checkKotlinReader(files: Files) {
  const work = mkdtempSync(join(tmpdir(), 'pr-tracker-kotlin-'));
  try {
    const sources = files
      .find('android/shared/**/{SummaryStore,Summary.generated}.kt')
      .map(path => resolve(files.root, path));
    runCompiler([
      'kotlinc',
      `-Xplugin=${PLUGIN}`,
      '-cp',
      LIBRARIES,
      '-d',
      work,
      ...sources,
      join(__dirname, '../ReadStored.kt'),
    ]);

    const folders = CASES.map(([, stored], index) => {
      const folder = join(work, String(index));
      mkdirSync(folder);
      if (stored !== null) writeFileSync(join(folder, 'summary.json'), stored);
      return folder;
    });
    const lines = runCompiler([
      'java',
      '-Dstdout.encoding=UTF-8',
      '-cp',
      `${work}:${LIBRARIES}`,
      'ReadStoredKt',
      ...folders,
    ]).split('\n');
    for (const [index, [name, , read]] of CASES.entries()) {
      if (!isDeepStrictEqual(JSON.parse(lines[index] ?? ''), read)) {
        yield `The Kotlin reader misreads a summary that is ${name}`;
      }
    }
  } finally {
    rmSync(work, { recursive: true });
  }
}
