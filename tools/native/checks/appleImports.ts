import { basename } from 'node:path';
import { captures, type Files } from '../files';
import { nativeLibraries } from '../libraries';

/** The SDK supplies these, so there is no source to look in. */
const FRAMEWORKS = [
  'Combine',
  'CoreSpotlight',
  'Foundation',
  'SwiftUI',
  'UIKit',
  'UniformTypeIdentifiers',
  'WatchConnectivity',
  'WidgetKit',
];

const withoutStringsOrComments = (code: string) =>
  code.replace(/"[^"\n]*"|\/\/.*/g, '');

export function* checkAppleImports(files: Files) {
  const folders = [
    'react-native/{React,Libraries,scripts/codegen/templates}',
    ...nativeLibraries(files).map(name => `${name}/{ios,apple}`),
  ];
  const inLibraries = (pattern: string) =>
    folders.flatMap(folder => files.find(`node_modules/${folder}/${pattern}`));

  // CocoaPods names a module after the first of these that a podspec sets.
  const modules = inLibraries('{..,**}/*.podspec{,.template}')
    .map(files.text)
    .map(podspec =>
      ['module_name', 'header_dir', 'name']
        .flatMap(key =>
          captures(podspec, RegExp(` s\\.${key} += ["'](.+?)["']`, 'g')),
        )[0]
        ?.replaceAll('-', '_'),
    );
  const headers = inLibraries('**/*{.h,H.template}');
  const declared = new Set(
    headers.flatMap(path =>
      captures(withoutStringsOrComments(files.text(path)), /\b(RCT\w+)/g),
    ),
  );
  const { name: spec } = JSON.parse(files.text('package.json')).codegenConfig;
  const hasHeader = (module = '', header = '') =>
    FRAMEWORKS.includes(module) ||
    (module === spec && header === `${spec}.h`) ||
    (modules.includes(module) &&
      headers.some(path => basename(path) === header));

  for (const path of files.find('ios/**/*.{swift,mm}')) {
    const code = withoutStringsOrComments(files.text(path));
    // The Podfile gives pods to the phone app alone.
    const pods = path.startsWith('ios/PRTracker/') ? modules : [];
    for (const module of captures(code, /^import (\w+)/gm)) {
      if (!FRAMEWORKS.includes(module) && !pods.includes(module)) {
        yield `${path} imports ${module}, which is neither a pod of its target nor a listed framework`;
      }
    }
    for (const header of captures(code, /^#import <(.+)>/gm)) {
      if (!hasHeader(...header.split('/'))) {
        yield `${path} imports ${header}, which no library has`;
      }
    }
    for (const name of new Set(captures(code, /(?<!\/)\b(RCT\w+)/g))) {
      if (!declared.has(name)) {
        yield `${path} uses ${name}, which no library's header has`;
      }
    }
  }
}
