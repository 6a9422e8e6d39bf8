import { createPhone, MINUTE, settled } from './phone';

afterEach(() => jest.restoreAllMocks());

async function pocket(os, settings = () => ({}), apiLevel?) {
  const phone = createPhone(os, apiLevel);
  const repo = phone.github.addRepo('acme/app');
  const pull = repo.openPull({ by: 'me', title: 'Fix login' });
  const issue = repo.openIssue({ by: 'me', title: 'Crash' });
  const server = await phone.connect();
  await phone.tracker.updateSettings(settings(server));
  return { phone, pull, issue };
}

function buttonsOn({ android, ios }, { categories }) {
  const actions =
    android?.actions.map(({ pressAction }) => pressAction) ??
    categories.find(({ id }) => id === ios.categoryId).actions;
  return actions.map(({ id }) => id);
}

describe.each(['android', 'ios'])('on %s', os => {
  test.each([
    ['markRead', () => ({ unreadCount: 0 })],
    ['mute', () => ({ muted: true })],
    ['snooze', () => ({ snoozedUntil: Date.now() + 60 * MINUTE })],
  ])('the %s button works with the app closed', async (button, expected) => {
    const { phone, pull } = await pocket(os);
    pull.comment('other', 'Hello');
    await phone.wake();
    const [alert] = phone.alerts();
    expect(buttonsOn(alert, phone)).toContain(button);

    phone.start();
    await phone.press(alert, button);
    expect([phone.tray.size, phone.iconBadge()]).toEqual([0, 0]);
    await phone.start().open();
    expect(phone.tracker.item(alert.id)).toMatchObject(expected());
  });

  test('Done takes the place of Mark read where it is my turn, and works with the app closed', async () => {
    const { phone, pull } = await pocket(os);
    pull.comment('other', 'Over to you, @me');
    await phone.wake();
    const [alert] = phone.alerts();
    expect(buttonsOn(alert, phone)).toEqual(['done', 'mute', 'snooze']);

    phone.start();
    await phone.press(alert, 'done');
    expect([phone.tray.size, phone.iconBadge()]).toEqual([0, 0]);
    await phone.start().open();
    expect(phone.tracker.item(alert.id)).toMatchObject({
      done: true,
      turn: null,
    });
  });

  test('a cold start that reports a tap twice opens the item once, on the right server', async () => {
    const { phone } = await pocket(os);
    const company = new phone.github.constructor({ now: () => Date.now() });
    const twin = company.addRepo('acme/app').openPull({ by: 'me' });
    phone.worlds['git.acme.test'] = company;
    const server = await phone.connect('git.acme.test');
    twin.comment('other', 'Hello');
    await phone.wake();

    const [notification] = phone.alerts();
    phone.launchedBy = { notification, pressAction: { id: 'default' } };
    phone.start('active');
    await settled();
    const open = jest.fn();
    require('../../src/app/services/openRequests').onOpenRequest(open);
    await phone.press(notification);
    expect(open.mock.calls).toEqual([[`${server.id}/${twin.id}`]]);
  });

  test('the icon shows the sum, and notifications thread by repository', async () => {
    const { phone, pull, issue } = await pocket(os);
    ['ana', 'bo', 'cy'].forEach(by => pull.comment(by, 'Hello'));
    ['ana', 'bo'].forEach(by => issue.comment(by, 'Hello'));
    await phone.wake();
    const threads = phone
      .alerts()
      .map(({ android, ios }) => android?.groupId ?? ios.threadId);
    expect(threads).toEqual([threads[0], threads[0]]);
    expect(phone.tray.size).toBe(os === 'android' ? 3 : 2);

    const badges = [phone.iconBadge()];
    for (const { id } of phone.alerts()) {
      await phone.tracker.items.markRead([id]);
      badges.push(phone.iconBadge());
    }
    expect(badges).toEqual([5, 2, 0]);
    expect(phone.tray.size).toBe(0);
    expect(phone.heard()).toEqual(['Fix login', 'Crash']);
  });

  test('hiding a server’s text also rewrites what is showing, without sound', async () => {
    const { phone, pull } = await pocket(os);
    pull.comment('other', 'Secret plan');
    await phone.wake();
    await phone.tracker.updateSettings({
      privateServers: [phone.items()[0].server.id],
    });
    expect(phone.alerts()).toMatchObject([
      { title: 'Pull request', body: '1 comment from other' },
    ]);
    expect(JSON.stringify(phone.alerts())).not.toMatch(/Fix login|Secret/);
    expect(phone.sounds).toHaveLength(1);
  });
});

test('a notification says who did what, and quotes the latest text', async () => {
  const { phone, pull } = await pocket('ios');
  pull.comment('ana', 'First');
  phone.advance(1000);
  pull.comment('bo', '## See [this](https://example.com)');
  pull.check('build', 'FAILURE');
  await phone.wake();
  expect(phone.sounds).toMatchObject([
    { body: 'CI failed: CI / build; 2 comments from ana and bo\nSee this' },
  ]);
});

test('a background run speaks the chosen language', async () => {
  const { phone, pull } = await pocket('ios', () => ({ language: 'zh' }));
  pull.comment('ana', '@me');
  await phone.wake();
  expect(phone.sounds[0].body).toBe('ana 提到了你\n@me');
});

test('Android gets GitHub’s text as text, on the channel of the event', async () => {
  const { phone, pull, issue } = await pocket('android');
  pull.retitle('Use <b> & <i>');
  pull.comment('other', '@me look');
  issue.comment('other', 'Hello');
  await phone.wake();
  const look = {
    smallIcon: 'ic_notification',
    pressAction: { launchActivity: 'default' },
  };
  expect(phone.sounds).toMatchObject([
    {
      title: 'Use &#60;b&#62; &#38; &#60;i&#62;',
      android: { channelId: 'mention', ...look },
    },
    { android: { channelId: 'comment' } },
  ]);
});

test('a channel that is off in Android’s settings does not take the item’s other news with it', async () => {
  const { phone, pull } = await pocket('android');
  phone.channels.set('comment', { id: 'comment', blocked: true });
  pull.comment('other', 'Hello');
  pull.merge('other');
  await phone.wake();
  expect(phone.sounds).toMatchObject([
    { body: 'other merged it', android: { channelId: 'merge' } },
  ]);
});

test('before Android 12, a button acts on its own item after a later run has posted', async () => {
  const { phone, pull, issue } = await pocket('android', undefined, 30);
  pull.comment('other', 'Hello');
  await phone.wake();
  const [earlier] = phone.alerts();
  issue.comment('other', 'Hello');
  await phone.wake();
  expect(phone.heard()).toEqual(['Fix login', 'Crash']);

  phone.start();
  await phone.press(earlier, 'mute');
  const muted = phone.items().filter(item => item.muted);
  expect(muted.map(({ row }) => row.title)).toEqual(['Fix login']);
  expect(phone.heard()).toEqual([]);
});

test('a notification that Android is slow to take away is not brought back to carry the badge', async () => {
  const { phone, pull, issue } = await pocket('android');
  for (const item of [pull, issue]) {
    ['ana', 'bo'].forEach(by => item.comment(by, 'Hello'));
  }
  await phone.wake();
  const carrier = phone.alerts().find(({ android }) => android.badgeCount);
  phone.lingering = new Map();
  await phone.tracker.items.markRead([carrier.id]);
  expect(phone.tray.has(carrier.id)).toBe(false);
  expect([phone.alerts().length, phone.iconBadge()]).toEqual([1, 2]);
});

test('carrying the badge leaves a new notification its banner', async () => {
  const { phone, pull } = await pocket('android');
  ['ana', 'bo'].forEach(by => pull.comment(by, '@me look'));
  await phone.wake();
  const [{ android: posted }] = phone.sounds;
  expect(phone.sounds).toHaveLength(1);
  expect(phone.alerts()[0].android).toMatchObject({
    badgeCount: 2,
    groupAlertBehavior: posted.groupAlertBehavior,
  });
});

test('an old tap that Android brings back with the window opens nothing', async () => {
  const { phone, pull } = await pocket('android');
  pull.comment('other', 'Hello');
  await phone.wake();
  phone.launchedBy = { notification: phone.alerts()[0] };
  phone.start('active');
  await settled();
  const open = jest.fn();
  require('../../src/app/services/openRequests').onOpenRequest(open);
  expect(open).not.toHaveBeenCalled();
});
