import { join } from 'node:path';
import { captures, filesAt } from '../../tools/native/files';

const files = filesAt(join(__dirname, '../..'));
const adapters = files.find('src/platform/*.ts').map(files.text).join('\n');

describe('AndroidManifest.xml', () => {
  const path = 'android/app/src/main/AndroidManifest.xml';
  const manifest = files.xml(path);
  const attribute = (tag, name) =>
    files.attributes(path, tag, `android:${name}`)[0];
  const resource = (variant, name) =>
    files.find(
      `android/*/src/${variant}/res/${attribute('application', name).slice(1)}.xml`,
    )[0];
  const permissions = node =>
    [...manifest.getElementsByTagName('uses-permission')]
      .filter(element => element.getAttribute('tools:node') === node)
      .map(element => element.getAttribute('android:name').split('.').pop());

  it('asks for what syncing, alerts and starting on boot need, and no more', () => {
    expect(permissions(null).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('decides on each permission that a library asks for', () => {
    const asked = files
      .find(
        'node_modules/{react-native-*,@react-native-*/*,@notifee/*}/android/src/main/AndroidManifest.xml',
      )
      .flatMap(library =>
        captures(files.text(library), /android\.permission\.(\w+)/g),
      );
    expect(asked).toContain('USE_BIOMETRIC');
    expect([...permissions(null), ...permissions('remove')]).toEqual(
      expect.arrayContaining(asked),
    );
  });

  it.each([
    ['SCHEDULE_EXACT_ALARM', /alarmManager/i],
    ['FOREGROUND_SERVICE', /ForegroundService/],
    ['USE_FULL_SCREEN_INTENT', /fullScreenAction/],
    ['ACCESS_NOTIFICATION_POLICY', /bypassDnd/],
    ['USE_BIOMETRIC', /accessControl|BIOMETRY/],
  ])('removes %s, which no adapter relies on', (permission, use) => {
    expect(permissions('remove')).toContain(permission);
    expect(adapters).not.toMatch(use);
  });

  it("has the notifier's small icon", () => {
    const [icon] = captures(adapters, /smallIcon: '(\w+)'/g);
    expect(
      files.find(`android/shared/src/main/res/drawable/${icon}.xml`),
    ).toHaveLength(1);
  });

  it('keeps one activity through links, multi-window and folding', () => {
    expect(attribute('activity', 'launchMode')).toBe('singleTask');
    expect(attribute('application', 'resizeableActivity')).toBe('true');
    expect(attribute('activity', 'screenOrientation')).toBeUndefined();
    expect(attribute('activity', 'configChanges').split('|')).toEqual(
      expect.arrayContaining([
        'density',
        'orientation',
        'screenLayout',
        'screenSize',
        'smallestScreenSize',
        'uiMode',
      ]),
    );
  });

  it("trusts a company's certificate authority, and plain HTTP only in debug", () => {
    const security = variant => {
      const config = resource(variant, 'networkSecurityConfig');
      return [
        ...files.attributes(config, 'base-config', 'cleartextTrafficPermitted'),
        ...files.attributes(config, 'certificates', 'src'),
      ];
    };
    expect(security('main')).toEqual(['false', 'system', 'user']);
    expect(security('debug')).toEqual(['true', 'system', 'user']);
  });

  it('keeps data out of backups and transfers', () => {
    expect(attribute('application', 'allowBackup')).toBe('false');
    const rules = files.xml(resource('main', 'dataExtractionRules'));
    for (const way of ['cloud-backup', 'device-transfer']) {
      const excluded = rules
        .getElementsByTagName(way)[0]
        .getElementsByTagName('exclude');
      expect([...excluded].map(rule => rule.getAttribute('domain'))).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  it('declares both languages', () => {
    expect(
      files.attributes(
        resource('main', 'localeConfig'),
        'locale',
        'android:name',
      ),
    ).toEqual(['en', 'zh-Hans']);
  });
});

describe('Info.plist', () => {
  const info = files.plist('ios/PRTracker/Info.plist');

  it("allows background-fetch's refresh task, the only one that is used", () => {
    expect(info.UIBackgroundModes).toEqual(['fetch']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.transistorsoft.fetch',
    ]);
    // The library registers the task itself.
    expect(
      files.text(
        'node_modules/react-native-background-fetch/expo/plugin/build/index.js',
      ),
    ).toContain('TSBackgroundFetch now calls didFinishLaunching');
    expect(files.text('ios/PRTracker/AppDelegate.swift')).not.toContain(
      'TSBackgroundFetch',
    );
    expect(adapters).toContain('BackgroundFetch.configure');
    expect(adapters).not.toContain('scheduleTask');
  });

  it('allows iPad multitasking', () => {
    expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
    expect(info.UIRequiresFullScreen).toBeUndefined();
    expect(info.UILaunchScreen).toBeDefined();
  });

  it('lists each font that the app uses', () => {
    const used = captures(
      files.text('src/platform/fonts.ts'),
      /'(Inter-\w+)'/g,
    ).map(name => `${name}.ttf`);
    expect([...info.UIAppFonts].sort()).toEqual(used.sort());
    expect(files.find('assets/fonts/*.ttf')).toEqual(
      used.map(name => `assets/fonts/${name}`),
    );
  });

  it('has the name and both languages', () => {
    expect(info.CFBundleDisplayName).toBe(
      JSON.parse(files.text('app.json')).displayName,
    );
    expect(info.CFBundleLocalizations).toEqual(['en', 'zh-Hans']);
  });

  it('asks only for the local network, refuses plain HTTP and collects nothing', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSLocalNetworkUsageDescription']);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(files.plist('ios/PRTracker/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

it('posts notifications by the names that React Native listens for', () => {
  const names = captures(
    files.text('ios/PRTracker/SceneDelegate.swift'),
    /(?:Notification\.Name\(|userInfo: \[)"(\w+)"/g,
  );
  const source = [
    'Libraries/LinkingIOS/RCTLinkingManager.mm',
    'React/Base/RCTConstants.m',
  ]
    .map(path => files.text(`node_modules/react-native/${path}`))
    .join();
  expect(names).toHaveLength(4);
  expect(names.filter(name => !source.includes(`@"${name}"`))).toEqual([]);
});
