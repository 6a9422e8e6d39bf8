import { wordsFor } from '../../src/platform/notifierWords';
import { Writer } from '../../tools/fake-github/workloads/writer';
import { addBusyMorning } from '../../tools/preview/demo';
import { keepBusy } from '../../tools/preview/demo/activity';
import { createHarness } from '../support/harness';

test('the demo lists an unwatched repository, and soon alerts for a team and each step of a pull request', async () => {
  const h = createHarness();
  addBusyMorning(h.github);
  await h.connect();
  expect(h.items().map(({ repo }) => repo.origin)).toContain('found');

  keepBusy(h.github, new Writer(1));
  for (let run = 0; run < 2; run++) await h.sync();
  const said = h.notifier
    .audible()
    .map(post => wordsFor(post).body)
    .join('\n');
  for (const words of [
    'asked @wayfare/apps to review',
    'asked you to review',
    'pushed new commits',
    'Ready to merge',
    'It has a conflict',
    'Dropped from the merge queue',
  ])
    expect(said).toContain(words);
}, 60_000);
