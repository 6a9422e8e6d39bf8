import {
  addRecordedCi,
  addRecordedItems,
  addRecordedReplies,
  fillFromRecordings,
} from '../tools/fake-github/recordings';
import { expect, test as base } from './support';
import { detailOf } from './support/detail';

// In the recordings, octocat wrote one pull request and is asked to review another.
const MINE = 'octo-org/octo-repo#118';
const TO_REVIEW = 'Codertocat/Hello-World#2';

const test = base.extend({
  github: ({ network }, provide) =>
    provide(
      network.addServer(['api.github.com', 'avatars.githubusercontent.com'], {
        login: 'octocat',
      }),
    ),
});

test("GitHub's recorded pull requests are listed and open", async ({
  app,
  page,
  github,
  alerts,
}) => {
  fillFromRecordings(github);
  await app.connect();
  const row = app.row(TO_REVIEW);
  await expect(row).toContainText('Update the README with new information.');
  await expect(row.getByTestId('label:bug')).toBeVisible();
  // Its linter failed, and passed when it was run again.
  await expect(row.getByTestId('status-dot')).toHaveAccessibleName(
    'CI success',
  );
  await expect(app.row(MINE).getByTestId('status-dot')).toHaveAccessibleName(
    'CI failure',
  );

  await row.click();
  await expect(detailOf(page)).toContainText(
    'This is a pretty simple change that we need to pull into master.',
  );
  await expect(detailOf(page)).toContainText(
    'Maybe you should use more emoji on this line.',
  );
  expect(alerts.posted).toEqual([]);
});

test("GitHub's recorded issues are listed and open", async ({
  app,
  page,
  github,
}) => {
  fillFromRecordings(github);
  await app.connect();
  await app.tab('Issues').click();
  await app.field('Filter').fill('label:bAr');
  await expect(
    app.row('octokit-fixture-org/add-labels-to-issue#1'),
  ).toContainText('Issue without a label');

  await app.field('Filter').fill('sesame');
  await app.row('octokit-fixture-org/search-issues#2').click();
  await expect(detailOf(page)).toContainText(
    'I’ve waited all year long, but there was no pop 😭',
  );
  await app.button('Back').click();

  await app.field('Filter').fill('spelling');
  await app
    .row('Codertocat/Hello-World#1')
    .getByText('Spelling error in the README file')
    .click();
  await expect(detailOf(page)).toContainText(
    "You are totally right! I'll get this fixed right away.",
  );
});

test('recorded replies and CI alert when they come after the first sync', async ({
  app,
  page,
  github,
  alerts,
  clock,
}) => {
  addRecordedItems(github);
  await app.connect();
  await expect.poll(() => alerts.permissionRequests).toBe(1);
  const alertFor = ref =>
    alerts.showing.find(({ title }) => title.startsWith(ref));

  await clock.advance(60_000);
  addRecordedReplies(github, clock.now());
  addRecordedCi(github);
  await app.sync();
  await expect
    .poll(() => alertFor(TO_REVIEW)?.body)
    .toContain('Maybe you should use more emoji on this line.');
  await expect.poll(() => alertFor(MINE)?.body).toContain('jide2020');
  expect(alertFor(MINE).body).toContain('failed');
  await expect(app.row(MINE).getByTestId('unread-count')).toHaveText('1');

  await alerts.tap(alertFor(MINE));
  await expect(detailOf(page)).toContainText('Issue comment test');
  await expect.poll(() => alertFor(MINE)).toBeUndefined();
});
