/** `npm run test:histories -- --seed 7 --runs 500` */
import { parseArgs } from 'node:util';
import { playHistories } from './property';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now() % 1_000_000) },
    runs: { type: 'string', default: '10000' },
  },
});
const [seed, numRuns] = [values.seed, values.runs].map(Number);
if (![seed, numRuns].every(Number.isInteger) || numRuns < 1)
  throw new Error('--seed and --runs take whole numbers');

// Node leaves with no error when a history waits for something that never comes.
process.exitCode = 1;
console.log(`Playing ${numRuns} histories with --seed ${seed}`);
playHistories({ seed, numRuns }).then(() => {
  console.log('All agree with the model');
  process.exitCode = 0;
});
