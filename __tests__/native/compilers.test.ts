// These share one file, so that two workers never install the compilers at once.
import { checkGradle } from '../../tools/native/checks/gradle';
import { checkKotlinReader } from '../../tools/native/checks/kotlinReader';
import { checkObjectiveC } from '../../tools/native/checks/objectiveC';
import { hasMicromamba } from '../../tools/native/compilers';
import { copy, edit, finds, SUMMARY } from './projectCopy';

const MODULES = 'ios/PRTracker/TurboModules.mm';

jest.setTimeout(600_000);

(hasMicromamba() ? describe : describe.skip)('with compilers', () => {
  it('finds each Gradle script that does not parse, and no other', () => {
    edit('android/app/build.gradle', 'versionCode =', 'versionCode = =');
    edit('android/settings.gradle', "':wear'", "':wear");
    edit('android/shared/shared.gradle', /}\n$/, '');
    expect(checkGradle(copy)).toEqual(
      ['app/build', 'settings', 'shared/shared'].map(name =>
        expect.stringContaining(`android/${name}.gradle does not parse: line`),
      ),
    );
  });

  finds(checkObjectiveC, [
    ["expected ';'", MODULES, 'return @0;', 'return @0'],
    ["expected ']'", MODULES, 'readSummary])', 'readSummary)'],
    ["expected '>'", MODULES, 'TurboModule>)', 'TurboModule)'],
    ["missing '@end'", MODULES, /@end\n$/, ''],
    [
      "no known class method for selector 'clearSearch:'",
      'ios/PRTracker/SummaryBridge.swift',
      '@objc(clearSearch:)',
      '@objc(clear:)',
    ],
  ]);

  it('finds a Kotlin reader that takes a newer summary, and no other fault in it', () => {
    edit(
      `android/shared/${SUMMARY}/Summary.generated.kt`,
      'it.version ==',
      'it.version >=',
    );
    expect([...checkKotlinReader(copy)]).toEqual([
      'The Kotlin reader misreads a summary that is newer',
    ]);
  });
});
