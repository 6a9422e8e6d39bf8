import { basename, dirname } from 'node:path';
import { captures, type Files } from '../files';

const MODULES = ['app', 'wear'];
const COMPONENTS = ['application', 'activity', 'service', 'receiver'];

/** Names such as `string/app_name` that one resource file declares. */
function declaredIn(path: string, text: string) {
  const [folder] = basename(dirname(path)).split('-');
  if (folder === 'values') {
    return [
      ...text.matchAll(/<(string|color|integer|style) name="(\w+)"/g),
    ].map(([, type, name]) => `${type}/${name}`);
  }
  return [
    `${folder}/${basename(path, '.xml')}`,
    ...captures(text, /@\+(id\/\w+)/g),
  ];
}

const usedIn = (text: string) => [
  ...captures(text, /[">]@([a-z]+\/\w+)/g),
  ...captures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
    name.replace('.', '/'),
  ),
];

/** What Gradle and the resource compiler would find first: parts that are named but not there. */
export function* checkAndroidModules(files: Files) {
  for (const module of MODULES) {
    const gradle = files.text(`android/${module}/build.gradle`);
    const [namespace = ''] = captures(gradle, /namespace "(.+)"/g);
    if (!files.text('android/settings.gradle').includes(`':${module}'`)) {
      yield `settings.gradle does not include :${module}`;
    }
    if (!gradle.includes('shared.gradle')) {
      yield `:${module} does not take its signing key from shared.gradle`;
    }

    const main = `android/{${module},shared}/src/main`;
    const manifest = `android/${module}/src/main/AndroidManifest.xml`;
    for (const tag of COMPONENTS) {
      for (const name of files.attributes(manifest, tag, 'android:name')) {
        const path = `${namespace}${name}`.replaceAll('.', '/');
        if (files.find(`${main}/java/${path}.kt`).length === 0) {
          yield `${manifest} names the missing class ${name}`;
        }
      }
    }

    const declared = files
      .find(`${main}/res/*/*.xml`)
      .flatMap(path => declaredIn(path, files.text(path)));
    // Copied from React Native's template, it draws on AppCompat's resources.
    const users = files
      .find(`${main}/**/*.{kt,xml}`)
      .filter(path => !path.endsWith('rn_edit_text_material.xml'));
    for (const path of users) {
      for (const name of usedIn(files.text(path))) {
        if (!declared.includes(name))
          yield `${path} uses ${name}, which :${module} lacks`;
      }
    }
  }
}
