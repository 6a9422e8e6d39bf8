import { expect, test } from './support';
import { detailOf, titleOf } from './support/detail';

const topOf = async locator => (await locator.boundingBox()).y;
async function expectAtTop(row) {
  const list = row.page().getByTestId('conversation');
  await expect
    .poll(async () => Math.abs((await topOf(row)) - (await topOf(list))))
    .toBeLessThan(30);
}

const BODY = 'A long description. '.repeat(80);
const openFirst = app => app.row('acme/app#1').getByText('Fix login').click();
const addPull = (github, options = {}) =>
  github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login', ...options });

function addLongPull(github) {
  const pull = addPull(github);
  for (let number = 1; number <= 60; number++) {
    pull.comment('me', `Remark ${number}.${'\n\nMore.'.repeat(number % 4)}`);
  }
  return pull;
}

test('2,000 comments open at the first unread one, with few of them drawn', async ({
  app,
  page,
  github,
}) => {
  const pull = github.ago(7_200_000, () => addPull(github));
  for (let number = 1; number <= 2000; number++) {
    github.ago((3000 - number) * 1000, () =>
      pull.comment(
        number === 1500 ? 'me' : 'other',
        `Remark ${number}.${'\n\nMore.'.repeat(number % 4)}`,
      ),
    );
  }
  await app.connect();
  await expect(app.row('acme/app#1').getByTestId('unread-count')).toBeVisible();
  // On a slow device the comments are measured well after the jump.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await openFirst(app);

  const comment = (number: number) =>
    page.getByTestId('comment').filter({ hasText: `Remark ${number}.` });
  await expect(comment(1501).getByTestId('unread-mark')).toBeInViewport();
  await expect(comment(1499)).not.toBeInViewport();
  await expectAtTop(page.getByTestId('news-rule'));
  expect(await page.getByTestId('comment').count()).toBeLessThan(60);
  await expect(
    detailOf(page).getByRole('heading', { name: 'Fix login' }).first(),
  ).toBeInViewport();

  await app.button('Back').click();
  await openFirst(app);
  await expect(comment(1)).toBeInViewport();
  await expect(page.getByTestId('unread-mark')).toHaveCount(0);
});

test('a short conversation scrolls as far towards its first unread comment as it can', async ({
  app,
  page,
  github,
}) => {
  const pull = github.ago(7_200_000, () => addPull(github, { body: BODY }));
  pull.check('build', 'SUCCESS').check('lint', 'SUCCESS');
  for (const author of ['me', 'other', 'other', 'other']) {
    pull.comment(author, 'A remark');
  }
  await app.connect();
  await openFirst(app);
  await expect(page.getByTestId('comment').last()).toBeInViewport({ ratio: 1 });
});

for (const scrolls of [false, true]) {
  test(`when the refresh lengthens the overview, ${scrolls ? 'a reader who has scrolled is left alone' : 'what is new returns to the top'}`, async ({
    app,
    page,
    github,
  }) => {
    const pull = github.ago(7_200_000, () => addPull(github, { body: BODY }));
    for (let number = 1; number <= 20; number++) {
      pull.comment('other', `Remark ${number}.`);
    }
    await app.connect();
    let answer;
    const held = new Promise(resolve => (answer = resolve));
    github.beforeRequest = () => held;
    ['build', 'lint', 'test'].forEach(name => pull.check(name, 'SUCCESS'));
    await openFirst(app);
    const first = page.getByTestId('news-rule');
    await expectAtTop(first);

    // Lets the jump end, as there is no sign of that to wait for.
    await page.waitForTimeout(1000);
    if (scrolls) {
      await page
        .getByTestId('conversation')
        .evaluate(list => (list.scrollTop = 0));
      await expect(titleOf(page, 'Fix login')).toBeInViewport();
    }
    answer();
    await expect(page.getByText('CI / lint')).toBeAttached();
    await page.waitForTimeout(1000);
    if (scrolls) {
      await expect(titleOf(page, 'Fix login')).toBeInViewport();
    } else {
      await expectAtTop(first);
    }
  });
}

test('a comment that comes after a scroll stays unread until its button shows it', async ({
  app,
  page,
  github,
  clock,
  alerts,
}) => {
  const pull = addLongPull(github);
  await app.connect();
  await clock.advance(60_000);
  pull.comment('other', 'Just now');
  let answer;
  const held = new Promise(resolve => (answer = resolve));
  github.beforeRequest = () => held;
  await openFirst(app);
  await expect(page.getByText('Remark 1.')).toBeInViewport();
  await page
    .getByTestId('conversation')
    .evaluate(list => list.scrollBy(0, 200));
  await expect(titleOf(page, 'Fix login')).not.toBeInViewport();
  answer();

  await expect(app.button('1 new comment')).toBeVisible();
  await expect.poll(() => alerts.badge).toBe(1);
  await app.button('1 new comment').click();
  await expect(page.getByText('Just now', { exact: true })).toBeInViewport();
  await expect.poll(() => alerts.badge).toBe(0);
});

test('the strip and the offline notice stay in view, from the top to the end', async ({
  app,
  page,
  github,
  network,
}) => {
  addLongPull(github);
  await app.connect();
  await network.setOffline(true);
  await openFirst(app);
  await app.button('Go to the end').click();
  await expect(page.getByText('Remark 60.')).toBeInViewport();
  await expect(app.button('Done')).toBeInViewport();
  await expect(page.getByText('Showing the saved copy')).toBeInViewport();
  await app.button('Go to the top').click();
  await expect(titleOf(page, 'Fix login')).toBeInViewport();
});

test('in two panes, the place outlasts Settings and a change of language', async ({
  app,
  page,
  github,
}) => {
  await page.setViewportSize({ width: 1000, height: 800 });
  addLongPull(github);
  await app.connect();
  await openFirst(app);
  const remark = detailOf(page).getByText('Remark 30.');
  await expect(async () => {
    await page
      .getByTestId('conversation')
      .evaluate(list => list.scrollBy(0, 500));
    // In one step, since a row drawn ahead of a fast scroll goes again when that stops.
    const found = await remark.evaluateAll(
      texts => texts.map(text => text.scrollIntoView()).length,
    );
    expect(found).toBe(1);
  }).toPass({ intervals: [100] });
  await expectAtTop(remark);

  await app.button('Settings').click();
  await app.button('Back').click();
  await expectAtTop(remark);

  await app.button('Settings').click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await app.button('返回').click();
  await expectAtTop(remark);
});
