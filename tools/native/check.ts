/** Checks the native projects as far as that can be done with no SDK. It is no build. */
import { checkAndroidModules } from './checks/androidModules';
import { checkGenerated } from './checks/generated';
import { checkIdentifiers } from './checks/identifiers';
import { checkKotlinReader, hasMicromamba } from './checks/kotlinReader';
import { checkAutolinking, checkCodegen } from './checks/linking';
import { checkSyntax } from './checks/syntax';
import { checkXcodeTargets } from './checks/xcodeTargets';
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

run('Swift, Kotlin, XML, plists and JSON parse', checkSyntax);
run('Xcode targets hold their files and are embedded', checkXcodeTargets);
run(
  'Android modules have the classes and resources that they name',
  checkAndroidModules,
);
run('Identifiers agree', checkIdentifiers);
run('Readers, strings, colours and icons match their sources', checkGenerated);
run('Libraries autolink on both platforms', checkAutolinking);
run('Both modules implement what codegen declares', checkCodegen);

const reader =
  'The Kotlin reader takes a whole summary, and no missing, corrupt or newer one';
if (hasMicromamba()) run(reader, checkKotlinReader);
else console.log(`skip ${reader} (needs micromamba)`);
