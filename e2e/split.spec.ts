import { expect, test } from './support';
import { detailOf, scrollTop, titleOf } from './support/detail';

const sized = (width: number) => ({ width, height: 800 });

/** Pull requests 1 to `count`, which the list shows in that order. */
function addPulls(github, count: number) {
  const repo = github.addRepo('acme/app');
  return Array.from({ length: count }, (_, index) =>
    github.ago((index + 1) * 3_600_000, () =>
      repo.openPull({ by: 'me', title: `Change ${index + 1}` }),
    ),
  );
}

const open = (app, number: number) =>
  app.row(`acme/app#${number}`).getByText(`Change ${number}`).click();
const unread = (app, number: number) =>
  app.row(`acme/app#${number}`).getByTestId('unread-count');

test('at 390 the detail covers the list, out of reach until Back', async ({
  app,
  page,
  github,
}) => {
  await page.setViewportSize(sized(390));
  addPulls(github, 3);
  await app.connect();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await open(app, 2);

  await expect(titleOf(page, 'Change 2')).toBeVisible();
  await expect(app.row('acme/app#1')).toHaveCount(0);
  await expect(app.button('Settings')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(app.button('Back')).toBeFocused();
  await app.expectAccessible();

  await page.keyboard.press('Enter');
  await expect(page.getByTestId('item-detail')).toHaveCount(0);
  await expect(app.row('acme/app#1')).toBeVisible();
});

test('a swipe from the edge goes back, and a short one does not', async ({
  app,
  page,
  github,
}) => {
  await page.setViewportSize(sized(390));
  addPulls(github, 1);
  await app.connect();
  await open(app, 1);
  const swipeTo = async (x: number) => {
    await expect
      .poll(async () => (await detailOf(page).boundingBox()).x)
      .toBe(0);
    await page.mouse.move(4, 600);
    await page.mouse.down();
    await page.mouse.move(x, 600, { steps: 12 });
    await page.waitForTimeout(200);
    await page.mouse.up();
  };
  await swipeTo(60);
  await swipeTo(300);
  await expect(page.getByTestId('item-detail')).toHaveCount(0);
});

for (const width of [820, 1280]) {
  test(`at ${width} the panes sit side by side, and nothing opens by itself`, async ({
    app,
    page,
    github,
  }) => {
    await page.setViewportSize(sized(width));
    addPulls(github, 3)[0].comment('other', 'Hello');
    await app.connect();
    await expect(page.getByTestId('turn-summary')).toBeVisible();
    await expect(unread(app, 1)).toHaveText('1');

    await open(app, 2);
    await expect(titleOf(page, 'Change 2')).toBeVisible();
    await expect(app.row('acme/app#2')).toHaveAttribute('aria-current', 'true');
    await expect(app.button('Back')).toHaveCount(0);
    const row = await app.row('acme/app#2').boundingBox();
    expect((await detailOf(page).boundingBox()).x).toBeGreaterThanOrEqual(
      row.x + row.width,
    );
    await app.expectAccessible();

    await app.button('Close item').click();
    await expect(page.getByTestId('turn-summary')).toBeVisible();
    await expect(unread(app, 1)).toHaveText('1');
  });
}

test.describe('in a wide window', () => {
  test.use({ viewport: sized(1000) });

  test('the divider follows a drag and the keys, within limits, and is remembered', async ({
    app,
    page,
    github,
  }) => {
    addPulls(github, 1);
    await app.connect();
    const divider = page.getByRole('slider', { name: 'Width of the list' });
    const listWidth = async () =>
      (await page.getByTestId('item-list').boundingBox()).width;
    const dragTo = async (x: number) => {
      await divider.hover();
      await page.mouse.down();
      await page.mouse.move(x, 400, { steps: 6 });
      await page.mouse.up();
    };
    await dragTo(20);
    await expect.poll(listWidth).toBe(280);
    await dragTo(980);
    await expect.poll(listWidth).toBe(660);
    await dragTo(500);
    await expect.poll(listWidth).toBe(500);
    await divider.press('ArrowRight');
    await expect(divider).toHaveAttribute('aria-valuenow', '54');

    await app.sync();
    await app.open();
    await expect.poll(listWidth).toBe(540);
  });

  test('a live resize keeps the item, both scroll positions and the filter', async ({
    app,
    page,
    github,
  }) => {
    const pulls = addPulls(github, 60);
    github.ago(30 * 3_600_000, () => {
      pulls[29].edit('A long description. '.repeat(300));
      for (let number = 1; number <= 80; number++) {
        pulls[29].comment(
          'me',
          `Remark ${number}. ${'Words that wrap. '.repeat(12)}`,
        );
      }
    });
    await app.connect();
    await app.field('Filter').fill('change');
    const list = page.getByTestId('item-list');
    const conversation = page.getByTestId('conversation');
    const reveal = (scroller, target) =>
      expect(async () => {
        await scroller.evaluate(element => element.scrollBy(0, 300));
        await expect(target).toBeAttached({ timeout: 50 });
      }).toPass({ intervals: [0] });
    const remark = conversation.getByText('Remark 40.');
    await reveal(list, app.row('acme/app#30'));
    await app
      .row('acme/app#30')
      .evaluate(row => row.scrollIntoView({ block: 'center' }));
    await open(app, 30);
    await reveal(conversation, remark);
    await remark.evaluate(text => text.scrollIntoView());
    // The list notes its place when scrolling has ended.
    await page.waitForTimeout(400);

    for (const width of [390, 320, 699, 700, 1400, 820, 390]) {
      await page.setViewportSize(sized(width));
      await expect(app.button('Back')).toHaveCount(width < 700 ? 1 : 0);
      await page.waitForTimeout(600);
      await expect(remark, `at ${width}`).toBeInViewport();
    }
    await app.button('Back').click();
    await expect(app.row('acme/app#30')).toBeInViewport();
    await expect(app.field('Filter')).toHaveValue('change');
  });

  test('comments that arrive in the open pane stay unread until the user acts', async ({
    app,
    page,
    github,
    clock,
    alerts,
  }) => {
    const [pull] = addPulls(github, 1);
    await app.connect();
    await open(app, 1);
    await expect(detailOf(page).getByText('No comments yet.')).toBeVisible();

    for (const action of ['1 new comment', 'Mark all read']) {
      await clock.advance(60_000);
      pull.comment('other', `Before ${action}`);
      await app.sync();
      await expect(detailOf(page).getByText(`Before ${action}`)).toBeVisible();
      await page.setViewportSize(sized(390));
      await page.setViewportSize(sized(1000));
      await expect(unread(app, 1)).toHaveText('1');
      expect(alerts.badge).toBe(1);
      expect(await scrollTop(page.getByTestId('conversation'))).toBe(0);

      await detailOf(page).getByRole('button', { name: action }).click();
      await expect(unread(app, 1)).toHaveCount(0);
    }
    await expect(page.getByTestId('unread-mark')).toHaveCount(0);
  });

  test('Previous, Next and Next unread follow the list', async ({
    app,
    page,
    github,
  }) => {
    const pulls = addPulls(github, 4);
    github.ago(4 * 3_600_000, () => pulls[3].comment('other', 'Hello'));
    await app.connect();
    await open(app, 1);
    await expect(app.button('Previous')).toBeDisabled();
    for (const [step, number] of [
      ['Next', 2],
      ['Next unread', 4],
      ['Previous', 3],
    ]) {
      await app.button(step).click();
      await expect(titleOf(page, `Change ${number}`)).toBeVisible();
      await expect(app.row(`acme/app#${number}`)).toHaveAttribute(
        'aria-current',
        'true',
      );
    }
    await expect(app.button('Next unread')).toBeDisabled();
  });

  test('the list folds away and comes back as it was', async ({
    app,
    page,
    github,
  }) => {
    addPulls(github, 30);
    await app.connect();
    const list = page.getByTestId('item-list');
    await list.evaluate(element => element.scrollBy(0, 300));
    await open(app, 7);
    await app.button('Hide the list').click();
    await expect(app.row('acme/app#7')).toHaveCount(0);
    expect((await detailOf(page).boundingBox()).width).toBe(1000);
    await app.expectAccessible();

    await app.button('Show the list').click();
    await expect(app.row('acme/app#7')).toBeVisible();
    expect(await scrollTop(list)).toBe(300);
  });

  test('a change of language keeps the tab, the item and its row in view', async ({
    app,
    page,
    github,
  }) => {
    const repo = github.addRepo('acme/app');
    for (let number = 1; number <= 30; number++)
      github.ago(number * 3_600_000, () => {
        const issue = repo.openIssue({ by: 'me', title: `Change ${number}` });
        if (number === 25) issue.comment('other', 'Hello');
      });
    await app.connect();
    await page.keyboard.type('tn');
    await expect(app.row('acme/app#25')).toBeInViewport();

    await app.button('Settings').click();
    await page.getByRole('button', { name: /Language/ }).click();
    await page.getByRole('radio', { name: '简体中文' }).click();
    await app.button('返回').click();
    await expect(titleOf(page, 'Change 25')).toBeVisible();
    await expect(app.row('acme/app#25')).toBeInViewport();
    await page.keyboard.press('j');
    await expect(titleOf(page, 'Change 26')).toBeVisible();
  });

  test('Next goes on from where a read item left the Unread view', async ({
    app,
    page,
    github,
  }) => {
    addPulls(github, 4).forEach(pull =>
      github.at(pull.createdAt, () => pull.comment('other', 'Hello')),
    );
    await app.connect();
    await app.tab('Unread').first().click();
    await open(app, 2);
    await expect(app.row('acme/app#2')).toHaveCount(0);
    for (const [step, number] of [
      ['Next', 3],
      ['Next', 4],
      ['Next unread', 1],
    ]) {
      await app.button(step).click();
      await expect(titleOf(page, `Change ${number}`)).toBeVisible();
      await expect(app.row(`acme/app#${number}`)).toHaveCount(0);
    }
  });
});

test('on a phone on its side, the chips and views fold away to leave room for rows', async ({
  app,
  page,
  github,
}) => {
  const repo = github.addRepo('acme/low');
  [1, 2, 3].forEach(() => repo.openPull({ by: 'me', title: 'Short' }));
  await page.setViewportSize({ width: 844, height: 390 });
  await app.connect();
  await expect(app.row('acme/low#2')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Label')).toHaveCount(0);

  await app.field('Filter').fill('is:unr');
  await expect(page.getByTestId('suggestion:unread')).toBeVisible();
  await app.field('Filter').fill('');
  await app.button('Filters and views').click();
  await expect(app.button('Label')).toBeVisible();
  await expect(app.tab('My turn')).toBeVisible();
});
