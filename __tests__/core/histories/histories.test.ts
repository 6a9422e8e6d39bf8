import { playHistories } from './property';

test(
  'after any history and one clean sync, counts, choices and alerts are the model’s',
  () => playHistories({ seed: 1, numRuns: 150 }),
  300_000,
);
