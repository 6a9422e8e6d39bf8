import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { captures, filesAt, type Files } from '../files';
import { nativeLibraries } from '../libraries';

interface Manifest {
  codegenConfig: {
    name: string;
    ios: { modulesProvider: Record<string, string> };
  };
}

interface Autolinking {
  project: Record<string, Record<string, unknown> | null>;
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const manifestOf = (files: Files) =>
  JSON.parse(files.text('package.json')) as Manifest;

const reactNative = ({ root }: Files, ...args: string[]) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: root,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );

export function* checkAutolinking(files: Files) {
  const linked = JSON.parse(reactNative(files, 'config')) as Autolinking;
  const libraries = nativeLibraries(files);
  for (const platform of ['ios', 'android']) {
    if (!linked.project[platform])
      yield `React Native finds no ${platform} project`;
    for (const name of libraries) {
      if (!linked.dependencies[name]?.platforms[platform]) {
        yield `${name} is not linked on ${platform}`;
      }
    }
  }

  const id = linked.project.android?.applicationId;
  for (const path of files.find('android/*/build.gradle')) {
    if (!files.text(path).includes(`applicationId = "${id}"`)) {
      yield `${path} lacks the id ${id}, which npm run android starts`;
    }
  }
  if (!linked.project.ios?.automaticPodsInstallation) {
    yield 'npm run ios would not install the pods';
  }

  // A library that finds no such getter takes the old architecture's path, and crashes with the app closed.
  const getter = 'getBridgelessEnabled';
  for (const name of libraries) {
    for (const path of files.find(
      `node_modules/${name}/android/src/**/*.java`,
    )) {
      if (files.text(path).includes(getter)) {
        yield `${path} calls ${getter}, which React Native has dropped: is its patch applied?`;
      }
    }
  }
}

/** `name:part:` for every instance method that some Objective-C declares or defines. */
const selectorsIn = (code: string) =>
  captures(code, /^- \([^)]+\)([^;{]+)/gm).map(method =>
    method.replace(/\([^)]+\)\w+|\s/g, ''),
  );

function* compareWithSpec(files: Files, generated: Files) {
  const { name, ios } = manifestOf(files).codegenConfig;
  const joined = (pattern: string) =>
    files.find(pattern).map(files.text).join('\n');

  const header = generated.text(
    `build/generated/ios/ReactCodegen/${name}/${name}.h`,
  );
  const wanted = selectorsIn(captures(header, /@protocol(.*?)@end/gs).join());
  if (wanted.length === 0) yield `Codegen made no methods for ${name}`;
  const objectiveC = joined('ios/PRTracker/*.mm');
  for (const selector of wanted) {
    if (!selectorsIn(objectiveC).includes(selector)) {
      yield `The iOS module lacks ${selector}`;
    }
  }
  for (const provider of Object.values(ios.modulesProvider)) {
    if (!objectiveC.includes(`@implementation ${provider}\n`)) {
      yield `iOS lacks the module provider ${provider}`;
    }
  }

  const specs = files.find('src/platform/specs/*.ts').join();
  for (const module of captures(specs, /Native(\w+)\.ts/g)) {
    const spec = generated.text(
      `android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/Native${module}Spec.java`,
    );
    const kotlin = joined(`android/app/**/${module}Module.kt`);
    for (const method of captures(spec, /public abstract \w+ (\w+)\(/g)) {
      if (!kotlin.includes(`override fun ${method}(`)) {
        yield `The Android module lacks ${method}`;
      }
    }
  }
}

export function* checkCodegen(files: Files) {
  const output = mkdtempSync(join(tmpdir(), 'pr-tracker-codegen-'));
  try {
    reactNative(files, 'codegen', '--platform=all', `--outputPath=${output}`);
    yield* compareWithSpec(files, filesAt(output));
  } finally {
    rmSync(output, { recursive: true });
  }
}
