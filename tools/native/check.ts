/** Checks the native projects as far as that can be done with no SDK. It is no build. */
import { checkAndroidImports } from './checks/androidImports';
import { checkAndroidModules } from './checks/androidModules';
import { checkAppleImports } from './checks/appleImports';
import { checkGenerated } from './checks/generated';
import { checkGradle } from './checks/gradle';
import { checkIdentifiers } from './checks/identifiers';
import { checkKotlinReader } from './checks/kotlinReader';
import { checkAutolinking, checkCodegen } from './checks/linking';
import { checkObjectiveC } from './checks/objectiveC';
import { checkSyntax } from './checks/syntax';
import { checkXcodeTargets } from './checks/xcodeTargets';
import { hasMicromamba } from './compilers';
import { filesAt, type Check } from './files';

function run(name: string, check: Check) {
  let faults: string[];
  try {
    faults = [...check(filesAt(process.cwd()))];
  } catch (error) {
    faults = [String(error)];
  }
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  faults.forEach(fault => console.log(`     ${fault}`));
  if (faults.length > 0) process.exitCode = 1;
}

run('Swift, Kotlin, the Podfile, XML, plists and JSON parse', checkSyntax);
run('Kotlin imports what the libraries have', checkAndroidImports);
run(
  'Swift and Objective-C++ import what the libraries have',
  checkAppleImports,
);
run('Xcode targets hold their files and are embedded', checkXcodeTargets);
run(
  'Android modules have the classes and resources that they name',
  checkAndroidModules,
);
run('Identifiers agree', checkIdentifiers);
run('Readers, strings, colours and icons match their sources', checkGenerated);
run('Libraries autolink on both platforms', checkAutolinking);
run('Both modules implement what codegen declares', checkCodegen);

const withCompilers: Record<string, Check> = {
  'The Gradle scripts parse': checkGradle,
  'The Objective-C++ parses, and calls what Swift offers': checkObjectiveC,
  'The Kotlin reader takes a whole summary, and no missing, corrupt or newer one':
    checkKotlinReader,
};
for (const [name, check] of Object.entries(withCompilers)) {
  if (hasMicromamba()) run(name, check);
  else console.log(`skip ${name} (needs micromamba)`);
}
