import { createHarness } from '../../support/harness';
import { memoryNotifier } from '../../support/memoryNotifier';
import { stories } from './stories';

/** A device as release 1 left it at the end of a story, not yet opened, with the server as it then was. */
export async function leftByRelease1(story) {
  const recorded = require(`./${story}.json`);
  const h = createHarness();
  h.silence = repo => h.tracker.repos.setAlerts([repo], 'nothing');
  const w = await stories[story](h);

  h.storage.values = new Map(Object.entries(recorded.storage));
  h.notifier = memoryNotifier();
  recorded.tray.forEach(([id, post]) => h.notifier.tray.set(id, post));
  for (const { tokenRef } of JSON.parse(recorded.storage.servers))
    await h.secrets.set(tokenRef, 'ghp_fake');
  h.github.clearLog();
  h.start();
  return { h, w, recorded };
}

export async function upgraded(story) {
  const device = await leftByRelease1(story);
  await device.h.tracker.open();
  return device;
}
