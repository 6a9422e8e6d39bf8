import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../../src/core/model/limits';
import { overSockets } from './sockets';

let network, h, host, pull;
beforeEach(async () => {
  network = overSockets();
  h = network.h;
  host = await network.listen('git.acme.test');
  pull = h.github.addRepo('corp/api').openPull({ by: 'me', title: '修复 🎉' });
});
afterEach(() => network.close());

const connect = () => h.connect({ host: host.url });
const server = () => h.tracker.snapshot().servers[0];

/** With a new comment waiting, a sync meets the fault and keeps all it has. The next one alerts. */
async function expectOneFailedSync(outcome, intercept) {
  await connect();
  pull.comment('other', 'Hello');
  host.intercept = intercept;
  expect(await h.sync()).toMatchObject({ outcome });
  expect(h.item(pull).unreadCount).toBe(0);
  expect(server().tokenRejected).toBe(false);

  host.intercept = undefined;
  network.timeout = undefined;
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment other']);
}

describe('a host’s own certificate', () => {
  test('that the device trusts lets it sync', async () => {
    await connect();
    expect(h.item(pull).row.title).toBe('修复 🎉');
  });

  test.each([
    ['that the device does not trust', () => (host.trusted = false)],
    [
      'for another name',
      async () => (host = await network.listen('git.acme.test', 'other.test')),
    ],
  ])('%s gets no token, and nothing is saved', async (_, arrange) => {
    await arrange();
    await expect(connect()).rejects.toMatchObject({ kind: 'unreachable' });
    expect([host.requests.length, server()]).toEqual([0, undefined]);
  });

  test('that is no longer trusted leaves the cache and the token', async () => {
    await connect();
    host.trusted = false;
    expect(await h.sync()).toMatchObject({ outcome: 'unreachable' });
    expect([h.items().length, server().tokenRejected]).toEqual([1, false]);
  });
});

describe('a redirect', () => {
  const redirect = (status, origin) => (request, response) =>
    response.writeHead(status, { Location: origin + request.url }).end();
  const tokensAt = ({ requests }) =>
    requests.map(({ headers }) => headers.authorization);

  test.each([
    ['another host', 'other.test', 301],
    ['another port', 'git.acme.test', 307],
    ['a subdomain', 'pages.git.acme.test', 308],
  ])(
    'to %s carries no token, and its 401 is not the token’s fault',
    async (_, name, status) => {
      const other = await network.listen(name);
      await expectOneFailedSync('moved', redirect(status, other.url));
      expect(tokensAt(other)).toEqual([undefined]);
    },
  );

  test('to another origin gives no answer that is believed', async () => {
    const other = await network.listen('other.test');
    other.intercept = (_, response) => response.end('[]');
    await connect();
    host.intercept = (request, response) =>
      request.method === 'GET' && redirect(302, other.url)(request, response);

    expect(await h.sync({ watchList: true })).toMatchObject({
      outcome: 'moved',
    });
    expect(h.repo('corp/api').origin).toBe('watched');
  });

  test.each([200, 511])(
    'to a login page that answers %i is told from the server',
    async status => {
      const portal = await network.listen('wifi.test');
      portal.intercept = (_, response) =>
        response.writeHead(status).end('<html>Sign in</html>');
      await expectOneFailedSync('notGitHub', redirect(302, portal.url));
      expect(tokensAt(portal)).toEqual([undefined]);
    },
  );

  test('within the origin is followed', async () => {
    host.intercept = ({ url }, response) =>
      url.endsWith('/user') &&
      response.writeHead(307, { Location: `${url}?again` }).end();
    expect(await connect()).toMatchObject({ login: 'me' });
  });
});

describe('a reply', () => {
  test.each([
    ['before its headers', () => {}],
    ['in its body', response => response.write('{"data":')],
  ])('that stalls %s times out, and its socket is closed', async (_, begin) => {
    await connect();
    let closed;
    network.timeout = 500;
    host.intercept = (_request, response) => {
      begin(response);
      return (closed = once(response, 'close'));
    };
    expect(await h.sync()).toMatchObject({ outcome: 'timeout' });
    await closed;
    expect(h.items()).toHaveLength(1);
  });

  test('that trickles for ever times out', () =>
    expectOneFailedSync('timeout', (_, response) => {
      const trickle = setInterval(() => {
        h.clock.advance(5000);
        response.write(' ');
      }, 10);
      return response.on('close', () => clearInterval(trickle));
    }));

  test('that breaks off is not read', () =>
    expectOneFailedSync('unreachable', (_, response) => {
      response.write('{"data":{}}', () => response.destroy());
      return true;
    }));
});

describe('gzip', () => {
  const zipped = { 'content-encoding': 'gzip' };

  test('is asked for and read, also with a 304', async () => {
    host.handler = {
      async handle(request) {
        const { status, headers, body } = await h.github.handle(request);
        return {
          status,
          headers: { ...headers, ...zipped },
          body: gzipSync(body),
        };
      },
    };
    await connect();
    h.github.clearLog();

    expect(await h.sync({ watchList: true })).toMatchObject({
      outcome: 'done',
    });
    expect(h.github.requests.map(({ status }) => status)).toContain(304);
    expect(host.requests[0].headers['accept-encoding']).toContain('gzip');
    expect(h.item(pull).row.title).toBe('修复 🎉');
  });

  test('counts against the limit by its unzipped size', () =>
    expectOneFailedSync('tooLarge', (_, response) =>
      response
        .writeHead(200, zipped)
        .end(gzipSync(' '.repeat(LIMITS.replyBytes + 1), { level: 1 })),
    ));
});

describe('a single sign-on header', () => {
  test('on a shortened watch list is reported, and removes nothing', async () => {
    await connect();
    pull.repo.ssoHidden = true;
    await h.sync({ watchList: true });

    expect(h.status()).toMatchObject({ watchListGap: 'sso', lastError: null });
    expect(h.item(pull).repo).toMatchObject({
      origin: 'watched',
      missing: null,
    });
  });

  test('on a 403 names the cause', async () => {
    host.intercept = ({ url }, response) =>
      url.includes('/user/teams') &&
      response
        .writeHead(403, { 'X-GitHub-SSO': `required; url=${host.url}/sso` })
        .end('{"message":"Forbidden"}');
    await connect();

    expect(h.status().teamsProblem).toMatchObject({ kind: 'sso' });
    expect(h.items()).toHaveLength(1);
  });
});

test('a token that expires in mid-sync alerts once, and a new one brings what was missed', async () => {
  await connect();
  pull.comment('other', 'Hello');
  h.github.clearLog();
  h.github.beforeRequest = ({ index }) => {
    if (index === 2) h.github.revokeToken('ghp_fake');
  };
  expect(await h.sync()).toMatchObject({ outcome: 'tokenRejected' });
  await h.sync();
  expect(h.github.requests.map(({ status }) => status)).toEqual([
    200, 401, 401,
  ]);
  expect(h.heard()).toEqual(['token']);

  h.github.addToken('ghp_new', { login: 'me' });
  const renewed = { ...server(), bases: server(), token: 'ghp_new' };
  await h.tracker.servers.update(server().id, renewed);
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment other']);
});
