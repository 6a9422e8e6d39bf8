import type { Phone } from '../phone';
import type { NativeModule, ToJavaScript } from './nativeModule';

const ANDROID_15 = 35;

/** React Native's own small modules. */
export function systemModules(
  phone: Phone,
  js: ToJavaScript,
): Record<string, NativeModule> {
  const window = { ...phone.window, scale: 3, fontScale: 1 };
  const linking = {
    methods: { getInitialURL: async () => null, openURL: async () => true },
  };
  return {
    PlatformConstants: {
      constants: {
        reactNativeVersion: { major: 0, minor: 89, patch: 1 },
        ...(phone.platform === 'ios'
          ? { osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone' }
          : { Version: ANDROID_15, Release: '15', uiMode: 'normal' }),
      },
    },
    DeviceInfo: { constants: { Dimensions: { window, screen: window } } },
    SourceCode: { constants: { scriptURL: `file://${phone.bundle}` } },
    AppState: {
      constants: { initialAppState: phone.appState },
      methods: {
        getCurrentAppState: (callback: number) =>
          js.callBack(callback, { app_state: phone.appState }),
      },
    },
    Appearance: {
      methods: { getColorScheme: () => 'light', setColorScheme() {} },
    },
    HeadlessJsTaskSupport: {
      methods: {
        notifyTaskFinished: () => {
          phone.headlessTasksFinished++;
        },
      },
    },
    LinkingManager: linking,
    IntentAndroid: linking,
    ...Object.fromEntries(
      [
        'AccessibilityInfo',
        'AccessibilityManager',
        'DeviceEventManager',
        // What it is told is logged too, and the rig reports that.
        'ExceptionsManager',
        'ImageLoader',
        'KeyboardObserver',
        'NativeReactNativeFeatureFlagsCxx',
        'SoundManager',
        'StatusBarManager',
      ].map(name => [name, { ignoresTheRest: true }]),
    ),
  };
}
