/** Builds every target of one platform. Where its tools are missing, it says which and downloads nothing. */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

interface Platform {
  folder: string;
  /** Each need, and whether it is met. */
  needs(): Record<string, boolean>;
  commands: string[];
}

const works = (command: string) =>
  spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;

function hasAndroidSdk() {
  const { ANDROID_HOME, ANDROID_SDK_ROOT } = process.env;
  const properties = 'android/local.properties';
  return (
    existsSync(`${ANDROID_HOME ?? ANDROID_SDK_ROOT}/platform-tools`) ||
    (existsSync(properties) &&
      /^sdk\.dir/m.test(readFileSync(properties, 'utf8')))
  );
}

const gradle = process.platform === 'win32' ? 'gradlew.bat' : './gradlew';

const platforms: Record<string, Platform> = {
  android: {
    folder: 'android',
    needs: () => ({
      'JDK 17 or later':
        Boolean(process.env.JAVA_HOME) || works('javac -version'),
      'the Android SDK (set ANDROID_HOME)': hasAndroidSdk(),
    }),
    commands: [
      // APKs install directly. Google Play takes only App Bundles.
      `${gradle} :app:assembleRelease :wear:assembleRelease :app:bundleRelease :wear:bundleRelease`,
    ],
  },
  ios: {
    folder: 'ios',
    needs: () => ({
      'Xcode, on macOS': works('xcodebuild -version'),
      "Xcode's watchOS platform": works('xcrun --sdk watchos --show-sdk-path'),
      "Ruby's Bundler": works('bundle --version'),
    }),
    commands: [
      'bundle install',
      'bundle exec pod install',
      // The app depends on the widget and the watch app, and that on the complication.
      'xcodebuild -workspace PRTracker.xcworkspace -scheme PRTracker -configuration Release -destination generic/platform=iOS -derivedDataPath build/DerivedData CODE_SIGNING_ALLOWED=NO build',
    ],
  },
};

function build({ folder, needs, commands }: Platform) {
  const missing = Object.entries(needs()).filter(([, met]) => !met);
  if (missing.length > 0) {
    console.error('Nothing was built. This machine lacks:');
    missing.forEach(([need]) => console.error(`  ${need}`));
    console.error('docs/devices.md has the steps.');
    return false;
  }
  return commands.every(
    command =>
      spawnSync(command, { cwd: folder, shell: true, stdio: 'inherit' })
        .status === 0,
  );
}

const platform = platforms[process.argv[2] ?? ''];
if (!platform) throw new Error('Name a platform: android or ios');
process.exitCode = build(platform) ? 0 : 1;
