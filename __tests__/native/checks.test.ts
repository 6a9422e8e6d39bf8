import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { checkAndroidModules } from '../../tools/native/checks/androidModules';
import { checkGenerated } from '../../tools/native/checks/generated';
import { checkIdentifiers } from '../../tools/native/checks/identifiers';
import {
  checkKotlinReader,
  hasMicromamba,
} from '../../tools/native/checks/kotlinReader';
import {
  checkAutolinking,
  checkCodegen,
} from '../../tools/native/checks/linking';
import { checkSyntax } from '../../tools/native/checks/syntax';
import { checkXcodeTargets } from '../../tools/native/checks/xcodeTargets';
import { filesAt } from '../../tools/native/files';

const project = filesAt(join(__dirname, '../..'));
const PBXPROJ = 'ios/PRTracker.xcodeproj/project.pbxproj';
const APP = 'android/app/src/main';
const SUMMARY = 'src/main/java/dev/prtracker/app/summary';
const KOTLIN_READER = `android/shared/${SUMMARY}/Summary.generated.kt`;

let copy;

beforeEach(() => {
  copy = filesAt(mkdtempSync(join(tmpdir(), 'pr-tracker-native-')));
  const paths = project.find('{ios,android,assets,src/platform/specs}/**/*.*');
  for (const path of [
    ...paths,
    'ios/Podfile',
    'app.json',
    'package.json',
    'src/package.json',
    'react-native.config.js',
  ]) {
    cpSync(join(project.root, path), join(copy.root, path), {
      recursive: true,
    });
  }
  symlinkSync(
    join(project.root, 'node_modules'),
    join(copy.root, 'node_modules'),
  );
});

afterEach(() => rmSync(copy.root, { recursive: true }));

function write(path, text) {
  mkdirSync(dirname(join(copy.root, path)), { recursive: true });
  writeFileSync(join(copy.root, path), text);
}
const edit = (path, from, to) => write(path, copy.text(path).replace(from, to));

/** Each row spoils one file, and names the first fault that this must give. */
const finds = (check, rows) =>
  it.each(rows)('finds "%s"', (fault, path, from, to) => {
    edit(path, from, to);
    expect([...check(copy)][0]).toContain(fault);
  });

describe('syntax', () => {
  finds(checkSyntax, [
    [
      'Parts.swift does not parse',
      'ios/Faces/Parts.swift',
      'spacing: 1)',
      'spacing: 1',
    ],
    [
      'WatchLink.swift does not parse',
      'ios/PRTracker/WatchLink.swift',
      /}\n$/,
      '',
    ],
    [
      'Faces.kt does not parse',
      `android/shared/${SUMMARY}/Faces.kt`,
      'fun ageText(',
      'fun ageText((',
    ],
    [
      'AndroidManifest.xml does not parse',
      `${APP}/AndroidManifest.xml`,
      '</service>',
      '',
    ],
    ['Info.plist does not parse', 'ios/Watch/Info.plist', '</array>', ''],
    [
      'Localizable.xcstrings does not parse',
      'ios/Faces/Localizable.xcstrings',
      '{',
      '',
    ],
  ]);
});

describe('Xcode targets', () => {
  finds(checkXcodeTargets, [
    [
      'does not compile ios/Watch/PhoneLink.swift',
      PBXPROJ,
      /.*PhoneLink.swift in Sources \*\/,/,
      '',
    ],
    [
      'does not bundle assets/fonts/Inter-Bold.ttf',
      PBXPROJ,
      /.*Inter-Bold.ttf in Resources \*\/,/,
      '',
    ],
    [
      'does not embed PRTrackerWidget.appex',
      PBXPROJ,
      /.*Widget.appex in Embed.*\*\/,/,
      '',
    ],
    [
      'does not embed PRTrackerWatch.app',
      PBXPROJ,
      'dstSubfolderSpec = 16',
      'dstSubfolderSpec = 13',
    ],
    ['does not depend on', PBXPROJ, /.*PBXTargetDependency \*\/,/, ''],
    ['exactly one @main', 'ios/Widget/SummaryWidget.swift', '@main', ''],
  ]);

  it('finds a file that is gone, and a project that does not parse', () => {
    rmSync(join(copy.root, 'ios/Watch/PhoneLink.swift'));
    expect([...checkXcodeTargets(copy)]).toEqual([
      'PRTrackerWatch needs the missing ios/Watch/PhoneLink.swift',
    ]);
    edit(PBXPROJ, 'objects = {', 'objects = (');
    expect(() => [...checkXcodeTargets(copy)]).toThrow();
  });
});

describe('Android modules', () => {
  finds(checkAndroidModules, [
    ['does not include :wear', 'android/settings.gradle', ", ':wear'", ''],
    [
      'does not take its id and key',
      'android/wear/build.gradle',
      /apply from.*/,
      '',
    ],
    [
      'missing class .summary.Listener',
      `${APP}/AndroidManifest.xml`,
      'WatchListener',
      'Listener',
    ],
    [
      'uses id/age, which :app lacks',
      `${APP}/res/layout/widget.xml`,
      '@+id/age',
      '@+id/time',
    ],
    [
      'uses xml/languages',
      `${APP}/AndroidManifest.xml`,
      '@xml/locales',
      '@xml/languages',
    ],
  ]);
});

describe('identifiers', () => {
  finds(checkIdentifiers, [
    [
      'is not entitled',
      'ios/Shared/AppGroup.entitlements',
      '$(APP_GROUP)',
      'group.other',
    ],
    [
      'needs an id under dev.prtracker.app',
      PBXPROJ,
      '$(APP_ID).widget',
      'dev.other.widget',
    ],
    ['another companion', 'ios/Watch/Info.plist', '$(APP_ID)', 'dev.other'],
    ['another version', 'ios/Widget/Info.plist', '$(MARKETING_VERSION)', '0.9'],
    ['does not start the component', 'app.json', 'PRTracker', 'Other'],
    [
      'Info.plist lacks the link scheme',
      'ios/PRTracker/Info.plist',
      '>prtracker<',
      '>other<',
    ],
    [
      'AndroidManifest.xml lacks the link scheme',
      `${APP}/AndroidManifest.xml`,
      '"prtracker"',
      '"other"',
    ],
    [
      'does not listen for /age',
      `android/shared/${SUMMARY}/WearMessages.kt`,
      '/glance/age',
      '/age',
    ],
  ]);
});

describe('generated files', () => {
  finds(checkGenerated, [
    [
      'Summary.generated.swift is out of date',
      'ios/Faces/Summary.generated.swift',
      'let ago',
      'let since',
    ],
    [
      'Summary.generated.kt is out of date',
      KOTLIN_READER,
      'val total: Int',
      'val total: String',
    ],
  ]);
});

describe('linking', () => {
  it('finds a library that is not linked', () => {
    edit(
      'react-native.config.js',
      /$/,
      "module.exports.dependencies['react-native-svg'].platforms = { android: null };",
    );
    expect([...checkAutolinking(copy)]).toEqual([
      'react-native-svg is not linked on android',
    ]);
  });

  it('finds a method and a provider that the native code lacks', () => {
    edit(
      'src/platform/specs/NativeSummary.ts',
      'clearSearch()',
      'clearSearch(all: boolean): Promise<void>;\n  ping()',
    );
    edit('package.json', 'SceneLinkingManager', 'Linker');
    expect([...checkCodegen(copy)]).toEqual([
      'The iOS module lacks clearSearch:resolve:reject:',
      'The iOS module lacks ping:reject:',
      'iOS lacks the module provider Linker',
      'The Android module lacks ping',
    ]);
  });
});

(hasMicromamba() ? it : it.skip)(
  'finds a Kotlin reader that takes a newer summary, and no other fault in it',
  () => {
    edit(KOTLIN_READER, 'it.version ==', 'it.version >=');
    expect([...checkKotlinReader(copy)]).toEqual([
      'The Kotlin reader misreads a summary that is newer',
    ]);
  },
  600_000,
);
