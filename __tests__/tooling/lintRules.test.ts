import { ESLint } from 'eslint';
import { globSync } from 'node:fs';

const eslint = new ESLint();

async function restrictionsBroken(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.filter(message => message.fatal)).toEqual([]);
  return messages.filter(message => message.ruleId.includes('no-restricted'))
    .length;
}

test.each([
  ['core', "import '../shared/theme';"],
  ['core', "import '../platform/links';"],
  ['core', "import '../i18n';"],
  ['core', "import 'react';"],
  ['core', "import 'react-native';"],
  ['core/sync', "import '../tracker';"],
  ['core/alerts', "import '../sync/runner';"],
  ['core/github', "import '../store/store';"],
  ['core/model', "import '../text';"],
  ['platform', "import '../shared/theme';"],
  ['shared', "import '../app/App';"],
  ['features/item', "import '../../app/App';"],
  ['app', "import '../../tools/fake-github';"],
  ['core', '[2, 1].toSorted();'],
  ['shared', 'structuredClone({});'],
  ['shared', "new Intl.RelativeTimeFormat('en');"],
  ['core', "new URL('https://example.test');"],
])('src/%s may not have: %s', async (folder, code) => {
  expect(await restrictionsBroken(`src/${folder}/sample.ts`, code)).toBe(1);
});

test.each([
  ['features/item', "import '../../shared/ui'; import '../../platform/links';"],
  ['core/sync', "import '../alerts'; import '../ports';"],
  ['shared', "import '../core/ports'; import '../i18n';"],
  [
    'core',
    "import { URL } from 'whatwg-url-minimum'; new URL('https://example.test');",
  ],
])('src/%s may have: %s', async (folder, code) => {
  expect(await restrictionsBroken(`src/${folder}/sample.ts`, code)).toBe(0);
});

test('only its own feature may import a file', async () => {
  const [file] = globSync('src/features/onboarding/**/*.{ts,tsx}');
  const code = `import ${JSON.stringify(`../../../${file}`)};`;
  expect(await restrictionsBroken('src/features/item/sample.ts', code)).toBe(1);
  expect(
    await restrictionsBroken('src/features/onboarding/sample.ts', code),
  ).toBe(0);
});
