import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDemo } from '../../tools/preview/demo';
import { loadFiles } from '../../tools/preview/files';
import { startPreview } from '../../tools/preview/server';
import { clientFor, START } from './client';

describe('the demo world', () => {
  it('has items in every state, and CI in every state', () => {
    const { repos, items } = createDemo(() => START);
    const open = repos
      .flatMap(repo => repo.pulls)
      .filter(pull => pull.state === 'OPEN');
    expect(new Set(items.map(item => `${item.type} ${item.state}`)).size).toBe(
      5,
    );
    expect(new Set(open.map(pull => pull.head.rollup))).toEqual(
      new Set(['SUCCESS', 'PENDING', 'FAILURE', null]),
    );
    expect(items.filter(item => item.updatedAt > START)).toEqual([]);
  });

  it('moves the waiting items on in its first two minutes', async () => {
    let time = START;
    const github = createDemo(() => time);
    const pull = (start: string) =>
      github.repos
        .flatMap(repo => repo.pulls)
        .find(({ title }) => title.startsWith(start))!;
    const states = () => ({
      draft: pull('Show the next departure').draft,
      commits: pull('Remember recent searches').commits.length,
      reviewers: pull('Share one session refresh').reviewRequests,
      mergeable: pull('Cache map tiles').mergeable,
      queued: pull('Log which supplier').enqueuedAt !== null,
      autoMerged: pull('Show platform numbers').state,
    });
    expect(states()).toEqual({
      draft: true,
      commits: 1,
      reviewers: ['omar-h'],
      mergeable: 'MERGEABLE',
      queued: true,
      autoMerged: 'OPEN',
    });
    time += 120_000;
    await clientFor(github).http.get('/user');
    expect(states()).toEqual({
      draft: false,
      commits: 2,
      reviewers: [],
      mergeable: 'CONFLICTING',
      queued: false,
      autoMerged: 'MERGED',
    });
  });

  it('keeps producing comments, merges and CI results', async () => {
    let time = START;
    const github = createDemo(() => time);
    const counts = () => {
      const pulls = github.repos.flatMap(repo => repo.pulls);
      const runs = pulls.flatMap(pull => pull.commits).flatMap(c => c.runs);
      return [
        github.items.flatMap(item => item.comments).length,
        pulls.filter(pull => pull.state === 'MERGED').length,
        runs.filter(run => run.completedAt !== null).length,
      ];
    };
    for (let quarter = 0; quarter < 4; quarter++) {
      const before = counts();
      for (let minute = 0; minute < 30; minute++) {
        time += 60_000;
        await clientFor(github).http.get('/user');
      }
      expect(counts().map((count, index) => count > before[index])).toEqual([
        true,
        true,
        true,
      ]);
    }
  });
});

describe('the preview server', () => {
  let folder: string;
  let server: Awaited<ReturnType<typeof startPreview>>;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'preview-'));
    mkdirSync(join(folder, 'web/assets'), { recursive: true });
    writeFileSync(join(folder, 'web/index.html'), '<head></head>');
    writeFileSync(join(folder, 'web/assets/app.js'), 'app');
    writeFileSync(join(folder, 'page.js'), 'page');
    const files = loadFiles(join(folder, 'web'), join(folder, 'page.js'));
    server = await startPreview(files, 0);
  });

  afterAll(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  const read = async (path: string) => (await fetch(server.url + path)).text();

  it('serves the site with its own script added, and nothing beside it', async () => {
    expect(await read('/?x')).toContain('<script src="/preview/page.js">');
    expect(await read('/preview/page.js')).toBe('page');
    expect(await read('/assets/app.js')).toBe('app');
    expect(await read('/..%2fpage.js')).toBe('Not found');
  });

  /** `fetch` would not send a Host of our choosing. PORT stands for the server's port. */
  async function statusOf(method, address, headers) {
    const { port } = new URL(address);
    const sent = request(address, { method, agent: false });
    for (const [name, value] of Object.entries(headers)) {
      sent.setHeader(name, value.replace('PORT', port));
    }
    const [reply] = await once(sent.end(), 'response');
    return reply.resume().statusCode;
  }

  it.each([
    [200, {}],
    [200, { origin: 'http://127.0.0.1:PORT' }],
    [200, { host: 'LocalHost:PORT', origin: 'http://localhost:PORT' }],
    [403, { host: 'other.test:PORT' }],
    [403, { host: 'other.test:PORT', origin: 'http://other.test:PORT' }],
    [403, { host: '127.0.0.1.other.test:PORT' }],
    [403, { host: '127.0.0.1:1' }],
    [403, { origin: 'https://other.test' }],
    [403, { origin: 'http://127.0.0.1:1' }],
    [403, { origin: 'null' }],
  ])('answers %i to %j on every route', async (status, headers) => {
    const token = { ...headers, authorization: 'Bearer demo' };
    const newDemo = `${server.url}/preview/new-demo`;
    const demo = await (await fetch(newDemo, { method: 'POST' })).text();
    expect([
      await statusOf('GET', `${server.url}/`, headers),
      await statusOf('POST', newDemo, headers),
      await statusOf('GET', `${server.url}/preview/github/api/v3/user`, token),
      await statusOf('GET', demo, headers),
    ]).toEqual([status, status, status, status]);
  });

  it('starts each demo at an address of its own', async () => {
    const reply = await fetch(`${server.url}/preview/new-demo`, {
      method: 'POST',
    });
    const { origin } = new URL(await reply.text());
    expect(origin).not.toBe(server.url);
    const user = await fetch(`${origin}/preview/github/api/v3/user`, {
      headers: { Authorization: 'Bearer demo' },
    });
    expect(await user.json()).toMatchObject({
      html_url: 'https://demo.pr-tracker.test/sam-rivers',
    });
  });
});
