import { join } from 'node:path';
import { runCompiler } from '../compilers';
import { captures, type Files } from '../files';

/** Stands in for the header that Xcode makes from a Swift file: the same selectors, taking any value. */
function swiftInterface(swift: string) {
  const methods = [
    ...captures(swift, /@objc\(([\w:]+)\)\s+static func/g),
    ...captures(swift, /@objc static var (\w+)/g),
  ].map(selector =>
    selector.replace(/(\w+):/g, (part, name) => `${part}(Any)${name} `),
  );
  if (methods.length === 0) return [];
  return [
    `@interface ${captures(swift, /^(?:final )?class (\w+)/gm)[0]} : NSObject`,
    ...methods.map(method => `+ (id)${method};`),
    '@end',
  ];
}

/** Has Clang parse the Objective-C++, which also finds a call that the Swift side does not offer. */
export function* checkObjectiveC(files: Files) {
  const swift = files.find('ios/PRTracker/*.swift').map(files.text);
  const command = [
    'clang-21',
    ...['-x', 'objective-c++', '-std=c++20', '-fsyntax-only', '-w'],
    ...['-target', 'arm64-apple-ios15.1', '-fobjc-arc', '-nostdinc'],
    ...['-include', join(__dirname, '../names.h'), '-'],
  ];
  for (const path of files.find('ios/**/*.mm')) {
    const source = [
      'struct Any { template <class T> Any(T); };',
      ...swift.flatMap(swiftInterface),
      `#line 1 "${path}"`,
      files.text(path).replace(/^#import .*/gm, ''),
    ];
    try {
      runCompiler(command, source.join('\n'));
    } catch (error) {
      const faults = captures(String(error), /^(\S+:\d+: error: .*)/gm);
      if (faults.length === 0) throw error;
      yield* faults;
    }
  }
}
