import type { Pull } from '../../fake-github/world/pull';
import { runChecks, type Company } from './company';
import {
  BACKOFF,
  BACKOFF_SUGGESTION,
  BANNER,
  CLOCKS,
  DESCRIPTION,
  FILES,
  previewBuild,
  SEND_LOOP,
} from './longReviewText';

const AUTHOR = 'kwame-b';
const BOT = 'github-actions[bot]';

/** A review over three days, in which the viewer asked for changes and new commits have come. */
export function addLongReview({ me, repo, ago }: Company): Pull {
  const pull = ago(4400, () =>
    repo('wayfare/mobile').openPull({
      by: AUTHOR,
      title: 'Add an outbox',
      body: DESCRIPTION,
      branch: 'offline-outbox',
      draft: true,
      milestone: '5.1',
      files: FILES,
    }),
  );
  ago(4390, () => pull.labelBy(AUTHOR, 'kind/feature', 'area: offline'));
  ago(4300, () =>
    pull.push(AUTHOR, 'Send the outbox when a connection returns'),
  );
  ago(4250, () => pull.push(AUTHOR, 'Show how many edits are unsent'));
  ago(4240, () => pull.comment(BOT, previewBuild(2114)).hide('outdated'));
  ago(4200, () =>
    pull
      .retitle('Keep trip edits made offline and send them later', AUTHOR)
      .setDraft(false)
      .requestReview('wayfare/apps', AUTHOR)
      .requestReview('tomoko-i', AUTHOR),
  );

  const banner = ago(
    3000,
    () =>
      pull
        .review('tomoko-i', 'COMMENTED')
        .inline(
          '"Not synced" sounds like an error. How about "Saved on this phone"?',
          BANNER,
        ).thread,
  );
  ago(2950, () =>
    banner.reply(AUTHOR, 'Much better, thanks.').react('tomoko-i', 'HEART'),
  );

  const review = ago(2850, () =>
    pull.review(me, 'PENDING', {
      body: 'The design is right. Two cases can still lose an edit, so I would like those fixed first.',
    }),
  );
  const [sendLoop, clocks, backoff] = ago(
    2840,
    () =>
      [
        review.inline(
          'If the app is killed between these two lines, the edit is gone. Remove it **after** it is sent.',
          SEND_LOOP,
        ).thread,
        review.inline(
          '`editedAt` comes from the phone, and travellers set their clocks by hand.',
          CLOCKS,
        ).thread,
        review.inline(BACKOFF_SUGGESTION, BACKOFF).thread,
      ] as const,
  );
  ago(2830, () => review.submit('CHANGES_REQUESTED'));

  ago(2700, () =>
    sendLoop.reply(AUTHOR, 'Then it could be sent twice. Does the API mind?'),
  );
  ago(2650, () =>
    sendLoop.reply(
      'chen-wei',
      'No. An edit with an id that we have seen is ignored.',
    ),
  );
  ago(1700, () =>
    clocks.reply(
      AUTHOR,
      'I could store how far the clock is from the server at each sync.',
    ),
  );
  ago(1650, () => clocks.reply(me, 'That would do.'));
  ago(1600, () =>
    pull
      .comment('gusfring2', 'Unrelated, but is the office closed on Friday?')
      .hide('off-topic'),
  );
  ago(1400, () =>
    pull
      .comment(
        'omar-h',
        'Tried it on the way home:\n\n- [x] 12 edits in a tunnel\n- [x] Restart while offline\n- [ ] Two devices at once',
      )
      .react(AUTHOR, 'ROCKET'),
  );

  ago(160, () => pull.push(AUTHOR, 'Remove an edit only after it is sent'));
  ago(150, () =>
    pull.push(AUTHOR, 'Cap the delay between retries, and reword the banner'),
  );
  ago(110, () => pull.push(AUTHOR, "Correct for the phone's clock"));
  ago(100, () => runChecks(pull.forcePush()));
  sendLoop.outdate();
  [banner, backoff].forEach(thread => thread.outdate().resolve(AUTHOR));
  ago(92, () => pull.comment(BOT, previewBuild(2167)));
  ago(80, () =>
    clocks.reply(AUTHOR, 'Done, with a test that sets the clock back a day.'),
  );
  ago(60, () =>
    pull.review('priya-n', 'APPROVED', {
      body: 'Works on two devices at once, too.',
    }),
  );
  ago(30, () =>
    pull.comment(
      AUTHOR,
      'Both cases are fixed. The last three commits are the new ones.',
    ),
  );
  return pull;
}
