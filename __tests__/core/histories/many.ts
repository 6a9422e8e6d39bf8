/** `npm run test:histories -- --seed 7 --runs 500`. With `--record`, it writes the pasts that `npm test` upgrades from. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { playHistories, samplePasts } from './property';
import { recordPast } from './release1';

const RECORDED_PASTS = 6;
const RUNS_PER_PAST = 20;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now() % 1_000_000) },
    runs: { type: 'string', default: '10000' },
    record: { type: 'boolean' },
  },
});
const [seed, numRuns] = [values.seed, values.runs].map(Number);
if (![seed, numRuns].every(Number.isInteger) || numRuns < 1)
  throw new Error('--seed and --runs take whole numbers');

async function recordPasts(count) {
  const pasts = [];
  for (const past of await samplePasts(seed, count))
    pasts.push(await recordPast(past));
  return pasts;
}

async function main() {
  if (values.record) {
    const text = JSON.stringify(await recordPasts(RECORDED_PASTS));
    return writeFileSync(join(__dirname, 'pasts.json'), text);
  }
  console.log(`Playing ${numRuns} histories with --seed ${seed}`);
  const pasts = await recordPasts(Math.ceil(numRuns / RUNS_PER_PAST));
  await playHistories(pasts, { seed, numRuns });
  console.log('All agree with the model');
}

// Node leaves with no error when a history waits for something that never comes.
process.exitCode = 1;
main().then(() => (process.exitCode = 0));
