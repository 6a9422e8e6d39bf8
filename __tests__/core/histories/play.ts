import { DAY, HOUR } from '../../support/harness';
import { ACTIVITY } from './activity';
import {
  applyRules,
  checkNoneMissing,
  checkPosts,
  holdBack,
} from './alertModel';
import { checkLists, checkTotals, learnMarks, same } from './checks';
import { CHOICES } from './choices';
import { noteFindable } from './reach';
import { aim, connect, formOf, setScene } from './scene';
import { seeItem, seeSync } from './sight';
import { disarm, TROUBLES } from './troubles';
import { upgrade } from './upgrade';

const RUN_LIMIT = 25_000;
const MOST_RUNS = 30;

/** Runs some work of the app's through its trouble, and starts the app again if that killed it. */
async function endure(scene, step, work) {
  const { trouble } = step;
  const [{ github }] = aim(scene, step);
  const struck =
    trouble && TROUBLES[trouble.name]({ ...scene, github }, trouble.n);
  const ending = await scene.device.attempt(work());
  const troubled = Boolean(struck?.());
  disarm(scene);
  if (ending === 'killed' || scene.h.tracker.snapshot().phase !== 'ready')
    await scene.device.launch();
  return { done: ending === 'done', troubled };
}

function happen(scene, step) {
  ACTIVITY[step.name](scene, aim(scene, step)[1], step.n);
}

async function choose(scene, step) {
  const choice = CHOICES[step.name](scene, ...aim(scene, step), step.n);
  if (!choice) return;
  const { done, troubled } = await endure(scene, step, choice.perform);
  if (!done && !troubled) same('failed', 'done', step.name);
  const saved = done || choice.took();
  if (saved !== false) choice.record(saved);
}

function afterStep(scene) {
  checkPosts(scene);
  for (const model of scene.models) {
    model.github.items.forEach(item => noteFindable(model, item));
    learnMarks(scene.h, model);
    applyRules(model);
  }
}

/** Plays a step between two requests of a sync. */
function interleave(scene, step, nth, kind) {
  let left = nth;
  scene.h.github.beforeRequest = async () => {
    if (left-- !== 0) return;
    scene.models.forEach(model => seeSync(model, kind));
    scene.models.forEach(applyRules);
    if (step.name in ACTIVITY) happen(scene, step);
    const choice = CHOICES[step.name]?.(scene, ...aim(scene, step), step.n);
    await choice?.perform();
    choice?.record(true);
    for (const model of scene.models)
      model.github.items.forEach(item => noteFindable(model, item));
  };
  return () => left < 0;
}

/** The app reads the teams daily, and neither them nor the watch list while REST calls are paused. */
const lacksRest = ({ h, models }) =>
  models.some((model, index) => {
    const { teams } = h.tracker.snapshot().servers[index];
    const { restPausedUntil, teamsAt } = h.status(model);
    const isBehind =
      (teamsAt || teams.length > 0) &&
      teams.join() !== model.github.teamsOf(model.login).sort().join();
    return restPausedUntil > model.now() || isBehind;
  });

/** Gives 'whole' if it ran to its end and nothing disturbed it, or else its outcome. */
async function sync(scene, step) {
  const { h, models, worlds } = scene;
  const { n = 0, trouble, meanwhile, cut, daily, background } = step;
  if (n % 4 === 0) await mend(scene);
  const kind = { cut, daily, background, startedAt: h.clock.time };
  const earlier = new Set(
    models
      .flatMap(model => model.github.items.flatMap(model.events))
      .filter(({ arrived }) => arrived !== false),
  );
  if (cut) worlds.forEach(github => (github.maxTimelines = 0));
  const disturbed =
    meanwhile && !trouble
      ? interleave(scene, meanwhile, n % 6, kind)
      : undefined;
  kind.lacksRest = lacksRest(scene);
  h.tracker
    .snapshot()
    .servers.forEach(
      ({ teams }, index) => (models[index].teamsLastRead = teams),
    );
  let run;
  const { troubled } = await endure(scene, step, async () => {
    run = await h.tracker.sync(
      background
        ? { trigger: 'background', deadline: models[0].now() + RUN_LIMIT }
        : { trigger: 'pull' },
    );
  });
  kind.lacksRest ||=
    lacksRest(scene) || models.some(one => !h.status(one).teamsAt);
  const whole =
    !troubled && !disturbed?.() && !kind.lacksRest && run.outcome === 'done';
  models.forEach(model =>
    seeSync(model, { ...kind, whole: whole || undefined }),
  );
  if (!whole) return run?.outcome;
  for (const model of models) {
    learnMarks(h, model);
    checkLists(h, model, kind);
    holdBack(model, earlier);
  }
  checkPosts(scene);
  models.forEach(checkNoneMissing);
  checkTotals(scene);
  return 'whole';
}

const pasteToken = ({ h }, model) =>
  h.tracker.servers.update(model.id, formOf(model));

/** Does what the app's messages ask: pastes a token, and waits for a rate limit to end. */
async function mend(scene) {
  const { h, models } = scene;
  for (const [index, model] of models.entries()) {
    if (h.tracker.snapshot().servers[index].tokenRejected)
      await pasteToken(scene, model);
    const { pausedUntil, restPausedUntil = 0 } = h.status(model);
    const wait = Math.max(pausedUntil, restPausedUntil) - model.now();
    if (wait > 0 && wait <= HOUR) h.clock.advance(wait);
  }
}

/** One whole sync, late enough for the daily work, after which everything must agree. */
async function settle(scene) {
  scene.h.clock.advance(2 * DAY);
  if (lacksRest(scene)) await sync(scene, {});
  same(await sync(scene, { daily: true }), 'whole', 'the daily sync');
}

export const APP_STEPS = {
  sync,
  settle,
  /** Each run is too short for the slow server, but must get further than the last. */
  async backgroundRuns(scene) {
    for (
      let runs = 1;
      (await sync(scene, { background: true })) === 'stopped';
      runs++
    )
      same(runs < MOST_RUNS, true, 'background runs come to an end');
  },
  restart: (scene, step) => endure(scene, step, () => scene.device.launch()),
  async openItem(scene, step) {
    const [model, item] = aim(scene, step);
    const key = scene.h.item(item, model)?.key;
    if (!key) return;
    await endure(scene, step, () => scene.h.tracker.items.refresh(key));
    seeItem(model, item, {});
  },
  pasteToken: (scene, step) =>
    endure(scene, step, () => pasteToken(scene, aim(scene, step)[0])),
};

export async function play({ steps, firstSync, pace, past, ...plan }) {
  const scene = setScene({ ...plan, ...past });
  await (past ? upgrade(scene, past, plan) : connect(scene, plan));
  afterStep(scene);
  for (const step of [{ name: 'sync', ...firstSync }, ...steps]) {
    const { name } = step;
    if (name in ACTIVITY) happen(scene, step);
    else await (name in CHOICES ? choose : APP_STEPS[name])(scene, step);
    afterStep(scene);
    scene.h.clock.advance(pace);
  }
  await scene.device.launch();
  await settle(scene);
}
