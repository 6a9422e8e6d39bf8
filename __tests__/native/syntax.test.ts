import { checkSyntax } from '../../tools/native/checks/syntax';
import { APP, finds, SUMMARY } from './projectCopy';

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
    ['Podfile does not parse', 'ios/Podfile', /end\n$/, ''],
    ['Podfile does not parse', 'ios/Podfile', "'PRTracker'", "'PRTracker"],
    ['Info.plist does not parse', 'ios/Watch/Info.plist', '</array>', ''],
    [
      'Localizable.xcstrings does not parse',
      'ios/Faces/Localizable.xcstrings',
      '{',
      '',
    ],
  ]);
});
