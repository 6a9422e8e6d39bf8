import pasts from './pasts.json';
import { playHistories } from './property';

test(
  'after any history and one whole sync, counts, turns, choices and alerts are the model’s',
  () => playHistories(pasts, { seed: 1, numRuns: 60 }),
  300_000,
);
