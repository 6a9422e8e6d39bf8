import type { Phone } from '../phone';
import { animated } from './animated';
import { asyncStorage } from './asyncStorage';
import { backgroundFetch } from './backgroundFetch';
import { keychain } from './keychain';
import { keys } from './keys';
import type { NativeModule, ToJavaScript } from './nativeModule';
import { netInfo } from './netInfo';
import { networking } from './networking';
import { notifee } from './notifee';
import { safeArea } from './safeArea';
import { summary } from './summary';
import { systemModules } from './system';

const ignored: NativeModule = { ignoresTheRest: true };

/** By the names that the bundle asks for. */
export const nativeModules = (
  phone: Phone,
  js: ToJavaScript,
): Record<string, NativeModule> => ({
  ...systemModules(phone, js),
  Keys: keys,
  Summary: summary(phone),
  // Its name in 1.0.1, which the benchmark runs too.
  Glance: summary(phone),
  NativeAnimatedModule: animated(js),
  Networking: networking(phone, js),
  NotifeeApiModule: notifee(phone),
  RNAsyncStorage: asyncStorage(phone),
  RNBackgroundFetch: backgroundFetch(phone),
  RNCNetInfo: netInfo(phone),
  RNCSafeAreaContext: safeArea(phone),
  RNKeychainManager: keychain(phone),
  RNCClipboard: ignored,
  RNCDatePicker: ignored,
  RNCTimePicker: ignored,
  RNCMaterialDatePicker: ignored,
  RNCMaterialTimePicker: ignored,
  RNGestureHandlerModule: ignored,
  RNSModule: ignored,
});
