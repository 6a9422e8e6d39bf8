import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FakeGitHub } from '../../tools/fake-github';
import { listenWithOwnCertificate } from '../../tools/fake-github/http/secureServer';
import { relay } from '../../tools/fake-github/http/server';

let github, server, folder, issue;
beforeEach(async () => {
  github = new FakeGitHub({ login: 'secret-login', token: 'ghp_secret' });
  const repo = github.addRepo('secret-org/secret-app');
  issue = repo.openIssue({ title: 'secret title' });
  issue.comment('secret-person', 'secret words');
  repo.openPull({ by: 'secret-login' }).check('secret check', 'FAILURE');
  github.addRepo('secret-fence/app').openIssue();
  github.ipAllowLists = ['secret-fence'];
  server = await listenWithOwnCertificate((request, response) =>
    relay(github, server.url + request.url, request, response),
  );
  folder = mkdtempSync(join(tmpdir(), 'pr-tracker-live-'));
  writeFileSync(join(folder, 'ca.pem'), server.certificate);
});

afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const run = (token = github.token) =>
  new Promise(resolve => {
    const env = {
      ...process.env,
      GITHUB_TOKEN: token,
      GITHUB_HOST: server.url,
      NODE_EXTRA_CA_CERTS: join(folder, 'ca.pem'),
      NO_PROXY: '*',
      no_proxy: '*',
    };
    execFile('npm', ['run', '-s', 'check:live'], { env }, (error, out, err) =>
      resolve({ code: error?.code ?? 0, output: out + err }),
    );
  });

test('reports requests, errors and counts, with nothing private, and only reads', async () => {
  const { code, output } = await run();

  expect(output).toMatch(
    /First sync: done[^]*\| Search \| 1 \| 1 \|[^]*Second sync: done/,
  );
  expect(output).toMatch(/\| List \|.* 2 FORBIDDEN \|/);
  expect(output).toContain('| repository: ipAllowList | 1 |');
  expect(output).toContain('| 1 | 2 / 2 | 1 / 1 | agree |');
  expect(output).not.toMatch(/secret|127\.0/);
  expect(JSON.stringify(github.requests)).not.toContain('mutation');
  expect(code).toBe(0);
});

test('fails when a count differs from REST’s', async () => {
  github.beforeRequest = ({ url }) => {
    if (url.includes('/issues?')) issue.comments[0].delete();
  };

  expect(await run()).toEqual({
    code: 1,
    output: expect.stringContaining('| 1 / 0 | differ |'),
  });
});

test.each([
  ['', 'Set GITHUB_TOKEN'],
  ['ghp_wrong', 'Token invalid or expired'],
])('with the token %j it says: %s', async (token, message) => {
  expect(await run(token)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});
