// Records what release 1.0.1's own core stores in each story. Run it only when a story, or the fake's ids, change:
// npx tsx __tests__/store/format1/record.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { baseline } from '../../../bench/releases';
import { axiosAdapter, routeHosts } from '../../../tools/fake-github';
import { createHarness } from '../../support/harness';
import { overview, stories } from './stories';

const checkout = baseline.folder;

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
  baseline.build('web');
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
