/** Metro loads a module when it is first used, so only the bundle that `npm run check:bundles` built can show this. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';

const BUNDLE = 'dist/bundles/ios.js';
const LIBRARY = /node_modules\/(gemoji|markdown-it|parse5|sugar-high)\//;

/** Loads `core/text` without starting the app, and notes each library that loads. */
function loadText() {
  const sources: string[] = JSON.parse(
    readFileSync(`${BUNDLE}.map`, 'utf8'),
  ).sections.flatMap(({ map }) => map.sources);
  const paths = sources.slice(sources.indexOf(resolve('index.js')));
  const loaded = new Set<string>();
  const globals = {
    defineWatched(factory, id, dependencies) {
      const library = LIBRARY.exec(paths[id])?.[1];
      const watched = (...values) => {
        if (library) loaded.add(library);
        factory(...values);
      };
      globals.__d(watched, id, dependencies);
    },
  };
  runInNewContext(
    readFileSync(BUNDLE, 'utf8')
      .replace(/^__d\(/gm, 'defineWatched(')
      .replace(/^__r\(\d+\);$/gm, ''),
    globals,
  );
  return {
    text: globals.__r(paths.indexOf(resolve('src/core/text/index.ts'))),
    libraries: () => [...loaded].sort().join(' '),
  };
}

test('each text library is loaded on its first use', () => {
  const { text, libraries } = loadText();
  text.findMentions('**bob** thanks @ana', ['bob']);
  text.withEmoji('fix: a title');
  assert.equal(libraries(), '');
  assert.equal(text.findMentions('@bob', ['bob']).length, 1);
  text.colorLines(['a log'], '');
  assert.equal(libraries(), 'markdown-it parse5');
  text.withEmoji(':bug:');
  text.colorLines(['return'], 'ts');
  assert.equal(libraries(), 'gemoji markdown-it parse5 sugar-high');
});
