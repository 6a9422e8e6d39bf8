import { createPhone, MINUTE, settled } from './phone';

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', os => {
  async function pocket(settings = {}) {
    const phone = createPhone(os);
    const pull = phone.github
      .addRepo('acme/app')
      .openPull({ by: 'me', title: 'Fix login' });
    const server = await phone.connect();
    await phone.tracker.updateSettings(settings);
    phone.github.clearLog();
    const status = () => phone.tracker.snapshot().statuses[server.id];
    return { phone, pull, status };
  }

  test('a run with no screen gives one alert for one comment, and finishes once', async () => {
    const { phone, pull } = await pocket();
    pull.comment('other', 'Looks **good**');
    await phone.wake();
    expect(phone.finishes).toBe(1);
    await phone.wake();
    expect(phone.sounds).toMatchObject([
      {
        title: 'Fix login',
        subtitle: 'acme/app#1',
        body: expect.stringMatching(/^1 comment from other.+Looks good$/s),
      },
    ]);
    expect(phone.iconBadge()).toBe(1);
  });

  test('a run asks GitHub first, and then updates the badge and the summary', async () => {
    const { phone } = await pocket();
    const steps = [];
    phone.github.beforeRequest = () => {
      steps.push('request');
    };
    await phone.wake(tracker =>
      tracker.follow(async () => steps.push('followers')),
    );
    expect([steps[0], steps.at(-1)]).toEqual(['request', 'followers']);
  });

  test('a run that throws finishes once too', async () => {
    const { phone } = await pocket();
    const sync = jest.fn().mockRejectedValue(new Error('unforeseen'));
    await phone.wake(tracker => (tracker.sync = sync));
    expect(sync).toHaveBeenCalledTimes(1);
    expect(phone.finishes).toBe(1);
  });

  test('the system’s timeout stops a run of 300 repositories at once, and the next goes on', async () => {
    const phone = createPhone(os);
    const issues = Array.from({ length: 300 }, (_, n) =>
      phone.github.addRepo(`acme/r${n}`).openIssue({}),
    );
    await phone.connect();
    await phone.tracker.updateSettings({ alertComment: 'all' });
    issues.forEach(issue => issue.comment('other', 'Hello'));
    const unread = () =>
      phone.items().filter(item => item.unreadCount > 0).length;

    let requestsAtTimeout;
    phone.github.beforeRequest = () => {
      if (unread() === 0 || requestsAtTimeout) return;
      requestsAtTimeout = phone.github.requests.length + 1;
      phone.signal({ timeout: true });
      expect(phone.finishes).toBe(1);
    };
    await phone.wake();
    await settled();
    expect(phone.github.requests.length).toBeLessThanOrEqual(requestsAtTimeout);
    expect(phone.finishes).toBe(1);
    await phone.start().open();
    expect(unread()).toBeGreaterThan(0);
    expect(unread()).toBeLessThan(300);

    await phone.wake();
    await phone.wake();
    expect(unread()).toBe(300);
    const sounded = phone.sounds.map(({ id }) => id);
    expect([sounded.length, new Set(sounded).size]).toEqual([9, 9]);
    expect(phone.tray.get('summary').title).toBe('292 more items have news');
  });

  test('a slow server is left after 25 seconds', async () => {
    const { phone, pull } = await pocket();
    pull.comment('other', 'Hello');
    phone.github.beforeRequest = () => phone.advance(26_000);
    await phone.wake();
    expect(phone.github.requests).toHaveLength(1);
    expect((await phone.tracker.recentRuns())[0]).toMatchObject({
      trigger: 'background',
      outcome: 'stopped',
    });
    phone.github.beforeRequest = undefined;
    await phone.wake();
    expect(phone.heard()).toEqual(['Fix login']);
  });

  test('a locked keychain sends no request, blames no token, and the next run catches up', async () => {
    const { phone, pull } = await pocket();
    pull.comment('other', 'Hello');
    phone.secrets.locked = true;
    await phone.wake();
    expect(phone.github.requests).toEqual([]);
    expect(phone.tracker.snapshot().servers).toMatchObject([
      { enabled: true, tokenRejected: false },
    ]);
    phone.secrets.locked = false;
    await phone.wake();
    expect(phone.heard()).toEqual(['Fix login']);
  });

  test('storage that fills in mid-sync gives a message, and neither loses nor repeats the alert', async () => {
    const { phone, pull, status } = await pocket();
    pull.comment('other', 'Hello');
    phone.github.beforeRequest = () =>
      (phone.storage.full = phone.github.requests.length > 0);
    await phone.wake();
    expect(status().lastError.kind).toBe('storage');
    expect(phone.finishes).toBe(1);
    phone.github.beforeRequest = undefined;
    phone.storage.full = false;
    await phone.wake();
    await phone.wake();
    expect(phone.heard()).toEqual(['Fix login']);
    expect(status().lastError).toBeNull();
  });

  test('a kill at any write or post loses no alert and sounds none twice', async () => {
    let allowed = 0;
    for (let killed = true; killed; allowed++) {
      const { phone, pull } = await pocket();
      pull.comment('other', 'Hello');
      let steps = 0;
      phone.onPost = phone.storage.beforeWrite = () => {
        if (++steps > allowed) throw new Error('killed');
      };
      await phone.wake();
      killed = steps > allowed;
      phone.onPost = phone.storage.beforeWrite = () => {};
      await phone.wake();
      expect(phone.alerts()).toHaveLength(1);
      expect(phone.sounds.length).toBeLessThanOrEqual(1);
    }
    expect(allowed).toBeGreaterThan(5);
  }, 180_000);

  test('only a new mention wakes a snoozed item', async () => {
    const { phone, pull } = await pocket();
    pull.comment('other', '@me old');
    await phone.wake();
    phone.heard();
    await phone.tracker.items.snooze(
      [phone.items()[0].key],
      Date.now() + 600 * MINUTE,
    );
    const outage = phone.github.failAlways(502);
    await phone.wake();
    outage.clear();
    pull.label('bug');
    await phone.wake();
    expect([phone.items()[0].section, phone.heard()]).toEqual(['snoozed', []]);
    pull.comment('other', '@me new');
    await phone.wake();
    expect([phone.items()[0].section, phone.heard()]).toEqual([
      'mine',
      ['Fix login'],
    ]);
  });

  test.each(['renovate', 'renovate[bot]'])(
    'comments by %s and ci-helper neither count nor alert',
    async bot => {
      const { phone, pull } = await pocket({
        ignoredAuthors: [bot, 'ci-helper'],
      });
      [
        'renovate[bot]',
        'ci-helper',
        'other',
        'renovate[bot]',
        'ci-helper',
        'renovate[bot]',
      ].forEach(by => pull.comment(by, 'Hello'));
      await phone.wake();
      expect(phone.sounds).toMatchObject([
        { body: expect.stringMatching(/^1 comment from other/) },
      ]);
      expect(phone.iconBadge()).toBe(1);
    },
  );

  test('a token left in the keychain by an earlier install is wiped', async () => {
    const { phone } = await pocket();
    phone.storage.values.clear();
    await phone.start('active').open();
    expect(phone.secrets.values.size).toBe(0);
  });

  test('a server whose token is gone asks for it, alerts once and keeps every choice', async () => {
    const { phone, status } = await pocket();
    await phone.tracker.items.setMuted([phone.items()[0].key], true);
    phone.secrets.values.clear();
    await phone.wake();
    await phone.wake();
    expect(status().lastError.kind).toBe('tokenMissing');
    expect(phone.items()).toMatchObject([{ muted: true }]);
    expect(phone.heard()).toEqual(['Token invalid or expired']);
  });

  test.each([
    ['offline', {}, { type: 'none', isConnected: false }, false],
    ['on mobile data', {}, { type: 'cellular', isConnected: true }, true],
    [
      'on mobile data with Wi-Fi only',
      { backgroundWifiOnly: true },
      { type: 'cellular', isConnected: true },
      false,
    ],
    [
      'on Wi-Fi with Wi-Fi only',
      { backgroundWifiOnly: true },
      { type: 'wifi', isConnected: true },
      true,
    ],
  ])('a run %s', async (_, settings, connection, asks) => {
    const { phone } = await pocket(settings);
    phone.connection = connection;
    await phone.wake();
    expect([phone.github.requests.length > 0, phone.finishes]).toEqual([
      asks,
      1,
    ]);
  });

  test('the system’s schedule follows the settings', async () => {
    const { phone } = await pocket({ syncIntervalMin: 5 });
    expect(phone.schedule).toMatchObject({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
    await phone.tracker.updateSettings({ backgroundSync: false });
    expect(phone.schedule).toBeNull();
    await phone.tracker.updateSettings({
      backgroundSync: true,
      syncIntervalMin: 45,
    });
    expect(phone.schedule.minimumFetchInterval).toBe(45);
  });
});
