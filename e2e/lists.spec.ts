import { expect, test } from './support';
import {
  chooseFromMenu,
  expectListed,
  HOUR,
  MINUTE,
  swipe,
} from './support/list';

test.beforeEach(async ({ app, github }) => {
  const repo = github.addRepo('acme/app');
  github.ago(2 * HOUR, () => {
    const mine = repo.openPull({
      by: 'me',
      title: 'Fix login',
      labels: ['bug'],
    });
    mine.comment('other', 'One');
    mine.comment('other', 'Two');
    repo
      .openPull({ title: 'Add search', reviewers: ['me'] })
      .comment('other', 'Ready');
    repo.openPull({ title: 'Tidy up' });
    repo.openIssue({ by: 'me', title: 'Crash' }).comment('other', 'Me too');
  });
  await app.connect();
});

const ALL = [
  'section:mine',
  'acme/app#1',
  'section:mentioned',
  'acme/app#2',
  'section:others',
  'acme/app#3',
];

test('each tab has its rows and badge, and each name is on the page once', async ({
  app,
  page,
}) => {
  await expectListed(page, ALL);
  await expect(
    page.getByRole('heading', { name: 'me', exact: true }),
  ).toBeVisible();
  await expect(app.row('acme/app#2')).toContainText('Review requested');
  await expect(page.getByTestId('tab-badge:pr')).toHaveText('3');
  await expect(page.getByTestId('tab-badge:issue')).toHaveText('1');
  await app.expectAccessible();

  await app.tab('Issues').click();
  await expectListed(page, ['section:mine', 'acme/app#4']);
  for (const name of ['Filter', 'Refresh', 'Sort', 'Settings']) {
    await expect(page.getByLabel(name, { exact: true })).toHaveCount(1);
  }
  await expect(page.getByTestId('sync-status')).toHaveCount(1);
});

test('a swipe marks read without opening the item, and Undo takes it back', async ({
  app,
  page,
}) => {
  const count = app.row('acme/app#1').getByTestId('unread-count');
  await swipe(app.row('acme/app#1'));
  await app.button('Mark read').click();
  await expect(count).toHaveCount(0);
  await expect(page.getByTestId('item-detail')).toHaveCount(0);
  await expect(page.getByTestId('tab-badge:pr')).toHaveText('1');

  await app.button('Undo').click();
  await expect(count).toHaveText('2');

  await expect(app.button('Mute')).toHaveCount(0);
  await app.row('acme/app#1').click();
  await expect(page.getByTestId('item-detail')).toBeVisible();
});

test('one row stands open at a time', async ({ app }) => {
  await swipe(app.row('acme/app#1'));
  await expect(app.button('Mark read')).toBeVisible();
  await swipe(app.row('acme/app#3'));
  await expect(app.button('Mark unread')).toBeVisible();
  await expect(app.button('Mark read')).toHaveCount(0);
});

test('a long press offers the same actions', async ({ app }) => {
  await chooseFromMenu(app.row('acme/app#3'), 'Mark unread');
  await expect(app.row('acme/app#3').getByTestId('unread-count')).toHaveText(
    '1',
  );
});

test('a custom snooze refuses the past, keeps its date, and can be ended early', async ({
  app,
  page,
}) => {
  await chooseFromMenu(app.row('acme/app#1'), 'Snooze', 'Custom date');
  await page.getByLabel('Snooze until').fill('2020-01-01T09:00');
  await app.button('Snooze').click();
  await expect(page.getByText('That time has passed')).toBeVisible();

  await page.getByLabel('Snooze until').fill('2099-03-04T09:30');
  await app.button('Snooze').click();
  await expect(app.row('acme/app#1')).toContainText(
    'Snoozed until Mar 4, 2099 9:30 AM',
  );

  await chooseFromMenu(app.row('acme/app#1'), 'Snooze', 'Custom date');
  await expect(page.getByLabel('Snooze until')).toHaveValue('2099-03-04T09:30');
  await app.button('Cancel').click();

  await chooseFromMenu(app.row('acme/app#1'), 'Snooze', 'End snooze');
  await expectListed(page, ALL);
});

test('a section, or all that the filter matches, is marked read at once', async ({
  app,
  page,
}) => {
  const badge = page.getByTestId('tab-badge:pr');
  await app.button('Mark Mine read').click();
  await expect(badge).toHaveText('1');
  await app.button('Undo').click();
  await expect(badge).toHaveText('3');

  await app.field('Filter').fill('search');
  await expectListed(page, ['section:mentioned', 'acme/app#2']);
  await app.button('Mark list read').click();
  await expect(badge).toHaveText('2');

  await app.tab('Issues').click();
  await app.button('Mark list read').click();
  await expect(page.getByTestId('tab-badge:issue')).toHaveCount(0);
  await expect(badge).toHaveText('2');
});

test('a collapsed section keeps its count, and stays so after a restart', async ({
  app,
  page,
}) => {
  await page.getByTestId('section:mine').click();
  await expect(app.section('mine')).toHaveAttribute('aria-expanded', 'false');
  await expect(app.section('mine')).toHaveText(/^Mine\s*1\s*2 unread$/);
  await expect.poll(() => app.row('acme/app#1').count()).toBe(0);
  await app.sync();
  await app.open();
  await expectListed(
    page,
    ALL.filter(id => id !== 'acme/app#1'),
  );
});

test('a filter that matches nothing offers a way back', async ({
  app,
  page,
}) => {
  await app.field('Filter').fill('zebra');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page
    .getByRole('status')
    .getByRole('button', { name: 'Clear filter' })
    .click();
  await expectListed(page, ALL);
});

test('relative times move on by themselves', async ({
  app,
  clock,
  network,
}) => {
  await expect(app.row('acme/app#3')).toContainText('2 h');
  await network.setOffline(true);
  await clock.advance(61 * MINUTE);
  await expect(app.row('acme/app#3')).toContainText('3 h');
});
