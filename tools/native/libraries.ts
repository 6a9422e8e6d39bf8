import type { Files } from './files';

/** The app's libraries that hold native code, React Native itself aside. */
export function nativeLibraries(files: Files) {
  const app = JSON.parse(files.text('src/package.json')) as {
    dependencies: Record<string, string>;
  };
  return Object.keys(app.dependencies).filter(
    name =>
      name !== 'react-native' &&
      files.find(`node_modules/${name}/*.podspec`).length > 0,
  );
}
