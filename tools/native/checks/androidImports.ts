import { dirname } from 'node:path';
import { captures, type Files } from '../files';
import { nativeLibraries } from '../libraries';

/** The SDK and Maven supply these, so there is no source to look in. */
const WITHOUT_SOURCE =
  /^(android|androidx|java|kotlinx|com\.google\.android)\./;
const MODIFIERS =
  '(?:(?:public|open|abstract|final|static|sealed|data|enum|annotation|const|inline|fun) )*';

/** What is `internal` or `private` cannot be imported, and does not count. */
const declares = (source: string, name: string) =>
  new RegExp(
    `^\\s*${MODIFIERS}(?:class|interface|object|fun|val|var|void) (?:\\w+\\.)?${name}\\b`,
    'm',
  ).test(source);

function provides(source: string, imported: string) {
  return captures(source, /^\s*package ([\w.]+)/gm).some(
    name =>
      imported.startsWith(`${name}.`) &&
      imported
        .slice(name.length + 1)
        .split('.')
        .every(part => declares(source, part)),
  );
}

export function* checkAndroidImports(files: Files) {
  const libraries = [
    'node_modules/react-native/ReactAndroid/src/main/java',
    ...nativeLibraries(files).map(name => `node_modules/${name}/android/src`),
  ].flatMap(folder => files.find(`${folder}/**/*.{kt,java}`));
  // These hold the text of the classes that a build generates.
  const templates = files.find(
    'node_modules/@react-native/gradle-plugin/*/src/main/**/Generate*Task.kt',
  );
  const specs = captures(
    files.find('src/platform/specs/*.ts').join(),
    /(\w+)\.ts/g,
  ).map(name => `com.facebook.fbreact.specs.${name}Spec`);

  const inLibrary = (imported: string) =>
    specs.includes(imported) ||
    libraries
      .filter(path => imported.startsWith(packageOf(path)))
      .concat(templates)
      .some(path => provides(files.text(path), imported));

  for (const module of ['app', 'wear']) {
    const paths = files.find(`android/{${module},shared}/src/main/**/*.kt`);
    const own = paths.map(files.text);
    for (const path of paths) {
      for (const imported of captures(files.text(path), /^import (\S+)/gm)) {
        const found =
          WITHOUT_SOURCE.test(imported) ||
          imported === 'dev.prtracker.app.R' ||
          own.some(source => provides(source, imported)) ||
          // The watch app has no React Native.
          (module === 'app' && inLibrary(imported));
        if (!found) yield `${path} imports ${imported}, which :${module} lacks`;
      }
    }
  }
}

const packageOf = (path: string) =>
  dirname(path)
    .replace(/.*\/(java|kotlin)\//, '')
    .replaceAll('/', '.');
