// Records what release 1.0.1's own core stores in each story. Run it only when a story, or the fake's ids, change:
// npx tsx __tests__/store/format1/record.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { axiosAdapter, routeHosts } from '../../../tools/fake-github';
import { createHarness } from '../../support/harness';
import { overview, stories } from './stories';

const RELEASE = 'b697d9f';
const checkout = resolve('dist', RELEASE);

function harnessOfRelease1() {
  const { createTracker } = require(join(checkout, 'src/core/tracker'));
  const { followAlerts } = require(join(checkout, 'src/core/alerts'));
  const h = createHarness();
  const worlds = { 'api.github.com': h.github };
  const { addWorld } = h;
  h.addWorld = (host, options) => (worlds[host] = addWorld(host, options));
  h.tracker = createTracker({
    storage: h.storage,
    secrets: h.secrets,
    now: h.clock.now,
    adapter: config => axiosAdapter(routeHosts(worlds))(config),
  });
  followAlerts(h.tracker, h.notifier);
  h.silence = ({ serverId, id }) =>
    h.tracker.updateSettings({ silencedRepos: [`${serverId}/${id}`] });
  return h;
}

async function record() {
  mkdirSync(checkout, { recursive: true });
  const input = execFileSync('git', ['archive', RELEASE, 'src/core']);
  execFileSync('tar', ['-x', '-C', checkout], { input });
  for (const [name, play] of Object.entries(stories)) {
    const h = harnessOfRelease1();
    await play(h);
    const recording = {
      shown: overview(h),
      badge: h.badge(),
      tray: [...h.notifier.tray].map(([id, { version }]) => [id, { version }]),
      storage: Object.fromEntries(h.storage.values),
    };
    const text = JSON.stringify(recording, null, 2);
    writeFileSync(join(__dirname, `${name}.json`), `${text}\n`);
  }
}

void record();
