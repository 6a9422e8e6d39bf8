import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkAndroidModules } from '../../tools/native/checks/androidModules';
import { checkGenerated } from '../../tools/native/checks/generated';
import { checkIdentifiers } from '../../tools/native/checks/identifiers';
import {
  checkAutolinking,
  checkCodegen,
} from '../../tools/native/checks/linking';
import { checkXcodeTargets } from '../../tools/native/checks/xcodeTargets';
import { APP, copy, edit, finds, SUMMARY } from './projectCopy';

const PBXPROJ = 'ios/PRTracker.xcodeproj/project.pbxproj';
const KOTLIN_READER = `android/shared/${SUMMARY}/Summary.generated.kt`;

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
      'does not take its signing key',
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

  it('finds pods that would not install, and an id changed for the phone alone', () => {
    edit('react-native.config.js', 'Installation: true', 'Installation: false');
    edit(
      'android/app/build.gradle',
      /applicationId = .*/,
      'applicationId = "dev.other"',
    );
    expect([...checkAutolinking(copy)]).toEqual([
      'android/wear/build.gradle lacks the id dev.other, which npm run android starts',
      'npm run ios would not install the pods',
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
