import { checkAndroidImports } from '../../tools/native/checks/androidImports';
import { checkAppleImports } from '../../tools/native/checks/appleImports';
import { APP, copy, finds, SUMMARY } from './projectCopy';

const APPLICATION = `${APP}/java/dev/prtracker/app/MainApplication.kt`;
const DELEGATE = 'ios/PRTracker/AppDelegate.swift';

describe('Kotlin', () => {
  finds(checkAndroidImports, [
    [
      'com.facebook.react.ReactHosts,',
      APPLICATION,
      'react.ReactHost',
      'react.ReactHosts',
    ],
    [
      'modules.OkHttpClientProvider,',
      APPLICATION,
      'modules.network',
      'modules',
    ],
    [
      'DefaultReactHost.getHost,',
      APPLICATION,
      '.getDefaultReactHost',
      '.getHost',
    ],
    ['EntryPoint.load,', APPLICATION, '.loadReactNative', '.load'],
    [
      'summary.GlanceModule,',
      `${APP}/java/dev/prtracker/app/AppPackage.kt`,
      '.SummaryModule',
      '.GlanceModule',
    ],
    [
      'rnscreens.RNScreensFragmentFactory,',
      `${APP}/java/dev/prtracker/app/MainActivity.kt`,
      '.fragment.restoration',
      '',
    ],
    [
      'com.facebook.react.ReactHost, which :wear lacks',
      `android/shared/${SUMMARY}/WearMessages.kt`,
      'android.util.Log',
      'com.facebook.react.ReactHost',
    ],
    [
      'network.RequestBodyUtil,',
      APPLICATION,
      '.OkHttpClientProvider',
      '.RequestBodyUtil',
    ],
  ]);

  it('refuses RequestBodyUtil because it is internal, not because it is missing', () => {
    const [path] = copy.find(
      'node_modules/react-native/ReactAndroid/src/main/java/**/RequestBodyUtil.kt',
    );
    expect(copy.text(path)).toContain('internal object RequestBodyUtil');
  });
});

describe('Swift and Objective-C++', () => {
  finds(checkAppleImports, [
    ['imports React_AppDelegate,', DELEGATE, 'React_RCT', 'React_'],
    [
      'uses RCTBundleProvider,',
      DELEGATE,
      'BundleURLProvider',
      'BundleProvider',
    ],
    [
      'imports React/RCTLinker.h,',
      'ios/PRTracker/TurboModules.mm',
      'RCTLinkingManager.h',
      'RCTLinker.h',
    ],
    [
      'SummaryStore.swift imports React,',
      'ios/Shared/SummaryStore.swift',
      'import Foundation',
      'import React',
    ],
  ]);
});
