import { GITHUB_COM } from '../../../src/core/github/hosts';
import { createHarness, DAY, HOUR, MINUTE } from '../../support/harness';
import { ACTIVITY, openItem, pick } from './activity';
import { AlertModel } from './alertModel';
import { checkLists, checkPosts, checkUnread, same } from './checks';
import { CHOICES } from './choices';
import { Device } from './device';
import { Model } from './model';
import { disarm, TROUBLES } from './troubles';

const ACCOUNT = { bases: GITHUB_COM, label: '', enabled: true };
const AGES = [10 * DAY, 2 * DAY, MINUTE, 0];

/** Repositories with some past, and quiet ones that take the server over the 10 that are asked one by one. */
async function setScene({ items, quietRepos }) {
  const h = createHarness();
  const { github } = h;
  const model = new Model(github, () => h.clock.time + h.clock.skew);
  const alerts = new AlertModel(model, h.notifier);
  const scene = { h, model, alerts, device: new Device(h) };
  for (const [place, n] of items) {
    const name = `acme/app${place}`;
    const repo = github.findRepo(name) ?? github.addRepo(name);
    github.ago(pick(AGES, n, 2), () => {
      const item = openItem(repo, n);
      ACTIVITY.comment(scene, item, Math.floor(n / 4));
      if (n % 7 === 0) item.close();
    });
  }
  for (let index = 0; index < quietRepos; index++)
    github.addRepo(`acme/quiet${index}`);
  for (const repo of github.repos)
    ['pr', 'issue'].forEach(kind => model.feed(repo, kind));
  await scene.device.launch();
  await h.tracker.servers.add({ ...ACCOUNT, token: github.token });
  return scene;
}

/** Runs some work of the app's through its trouble, and starts the app again if that killed it. */
async function endure(scene, trouble, work) {
  const struck = trouble && TROUBLES[trouble.name](scene, trouble.n);
  const ending = await scene.device.attempt(work());
  const troubled = Boolean(struck?.());
  disarm(scene);
  if (ending === 'killed' || scene.h.tracker.snapshot().phase !== 'ready')
    await scene.device.launch();
  return { done: ending === 'done', troubled };
}

/** A mention ends a snooze when the app first shows it, unless it came with a first sync. */
async function noteArrivals({ h, model }) {
  for (const item of h.github.items) {
    const awaited = model.awaited(item);
    const listed = awaited.length > 0 && h.item(item);
    if (!listed) continue;
    const { comments } = await h.tracker.items.conversation(listed.key);
    const mark = model.mark(item);
    for (const { id } of awaited) {
      if (!comments.some(comment => comment.id === id)) continue;
      const known = model.comment({ id });
      known.arrived = true;
      if (mark.muted) continue;
      if (!known.inFirstSync || listed.snoozedUntil === null) mark.until = 0;
    }
  }
}

function syncBegins({ h, model, alerts }) {
  alerts.seek(h.github.items);
  model.syncBegins();
  alerts.applyRules();
}

async function choose(scene, { name, target, n, trouble }) {
  const item = pick(scene.h.github.items, target);
  const choice = await CHOICES[name](scene, item, n);
  if (!choice) return;
  const { done, troubled } = await endure(scene, trouble, choice.perform);
  if (!done && !troubled) same('failed', 'done', name);
  if (done || choice.took()) choice.record(done);
}

/** Plays a step between two requests of a sync. */
function interleave(scene, step, nth) {
  const { github } = scene.h;
  let left = nth;
  github.beforeRequest = async () => {
    if (left-- !== 0) return;
    const item = pick(github.items, step.target);
    await noteArrivals(scene);
    if (step.name in ACTIVITY) ACTIVITY[step.name](scene, item, step.n);
    const choice = await CHOICES[step.name]?.(scene, item, step.n);
    await choice?.perform();
    choice?.record(true);
    syncBegins(scene);
  };
  return () => left < 0;
}

/** True if it was clean. */
async function sync(scene, { n = 0, trouble, meanwhile }) {
  const { h, model, alerts } = scene;
  if (n % 4 === 0) await mend(scene);
  syncBegins(scene);
  const toldBefore = alerts.told();
  const disturbed =
    meanwhile && !trouble ? interleave(scene, meanwhile, n % 6) : undefined;
  let run;
  const { troubled } = await endure(scene, trouble, async () => {
    run = await h.tracker.sync({ trigger: 'pull' });
  });
  await noteArrivals(scene);
  if (troubled || disturbed?.() || run.outcome !== 'done') return false;
  model.syncWasClean();
  same(alerts.syncWasClean(toldBefore), [], 'missing alerts');
  await checkUnread(scene);
  return true;
}

/** Does what the app's messages ask: pastes a token, and waits for a rate limit to end. */
async function mend({ h, model }) {
  const [{ id, tokenRejected }] = h.tracker.snapshot().servers;
  if (tokenRejected)
    await h.tracker.servers.update(id, { ...ACCOUNT, token: h.github.token });
  const wait = h.status().pausedUntil - model.now();
  if (wait > 0 && wait <= HOUR) h.clock.advance(wait);
}

/** One clean sync, late enough to reconcile, after which everything must agree. */
async function settle(scene) {
  scene.h.clock.advance(2 * DAY);
  same(await sync(scene, {}), true, 'a clean sync');
  checkLists(scene);
}

export const APP_STEPS = {
  sync,
  settle,
  restart: (scene, { trouble }) =>
    endure(scene, trouble, () => scene.device.launch()),
  async openItem(scene, { target, trouble }) {
    const { h, alerts } = scene;
    const item = pick(h.github.items, target);
    const key = h.item(item)?.key;
    if (!key) return;
    alerts.seek([item]);
    await endure(scene, trouble, () => h.tracker.items.refresh(key));
    await noteArrivals(scene);
  },
  pasteToken(scene, { trouble }) {
    const { tracker, github } = scene.h;
    const [{ id }] = tracker.snapshot().servers;
    return endure(scene, trouble, () =>
      tracker.servers.update(id, { ...ACCOUNT, token: github.token }),
    );
  },
};

export async function play({ steps, firstSync, ...world }) {
  const scene = await setScene(world);
  for (const step of [{ name: 'sync', ...firstSync }, ...steps]) {
    const { name, target, n } = step;
    if (name in ACTIVITY)
      ACTIVITY[name](scene, pick(scene.h.github.items, target), n);
    else await (name in CHOICES ? choose : APP_STEPS[name])(scene, step);
    scene.alerts.applyRules();
  }
  await scene.device.launch();
  await settle(scene);
  checkPosts(scene);
}
