import { expect, keptSecrets, storedText, test } from './support/settings';

const HOST = 'git.acme.test';
const TOKENS = {
  'api.github.com': 'ghp_CanaryForPublic0123456789',
  [HOST]: 'ghp_CanaryForCompany0123456789',
};
const CANARY = /Canary/;
const BAIT = [
  '![pixel](https://tracker.test/a.png)',
  '<img src="https://tracker.test/b.png">',
  '<script src="https://tracker.test/c.js"></script>',
  '[link](https://tracker.test/d)',
].join('\n\n');

test('a whole run contacts only the user’s servers, and a token goes only to its own', async ({
  app,
  page,
  context,
  baseURL,
  github,
  network,
  clock,
  alerts,
  settings,
}) => {
  const sent = [];
  const logged = [];
  context.on('request', request => sent.push(request));
  page.on('pageerror', error => logged.push(error.stack));
  page.on('console', line =>
    logged.push(
      line.text(),
      ...line.args().map(value => value.jsonValue().catch(String)),
    ),
  );
  github.addToken(TOKENS['api.github.com'], {});
  const company = network.addServer(HOST, { token: TOKENS[HOST] });
  const pulls = [github.addRepo('acme/app'), company.addRepo('corp/api')].map(
    repo => repo.openPull({ title: 'Stored title', body: BAIT }),
  );

  await app.connect({ token: TOKENS['api.github.com'] });
  await settings.open('Servers');
  await settings.submitServer({
    label: 'Work',
    host: HOST,
    token: TOKENS[HOST],
  });
  await expect(settings.server('Work')).toContainText('Last synced');
  await settings.close();
  await clock.advance(60_000);
  pulls.forEach(pull => pull.comment('other', `@me ${BAIT}`));
  await app.sync();
  for (const ref of ['acme/app#1', 'corp/api#1']) {
    await app.row(ref).click();
    await expect(page.getByTestId('item-detail')).toContainText('pixel');
    await app.button('Back').click();
  }
  // Errors are where a request, with its headers, tends to be logged or stored.
  const body = JSON.stringify({ errors: [{ message: TOKENS[HOST] }] });
  const quoting = { reply: { status: 200, headers: {}, body } };
  for (const fault of ['offline', 'loginPage', 'cutOff', quoting, 502, 401]) {
    company.failAlways(fault);
    await app.sync();
    company.clearFaults();
  }
  await settings.open('SyncHealth');
  const shown = await page.content();
  await app.open();
  await app.idle();

  const site = new URL(baseURL).host;
  const hosts = sent
    .map(request => new URL(request.url()))
    .filter(({ protocol }) => protocol !== 'data:' && protocol !== 'blob:')
    .map(({ host }) => host);
  expect(new Set(hosts)).toEqual(
    new Set([site, 'api.github.com', 'avatars.githubusercontent.com', HOST]),
  );
  expect(network.blocked).toEqual([]);
  for (const request of sent) {
    const { host, pathname } = new URL(request.url());
    const { authorization, ...headers } = request.headers();
    const toApi = host === 'api.github.com' || pathname.startsWith('/api/');
    expect(authorization).toBe(toApi ? `Bearer ${TOKENS[host]}` : undefined);
    expect(
      JSON.stringify([request.url(), headers, request.postData()]),
    ).not.toMatch(CANARY);
  }

  const stored = await storedText(page);
  expect(stored).toContain('Stored title');
  expect(stored).not.toMatch(CANARY);
  expect(shown).not.toMatch(CANARY);
  expect(
    JSON.stringify([await Promise.all(logged), alerts.posted]),
  ).not.toMatch(CANARY);
  expect(await keptSecrets(page)).toMatch(CANARY);
});
