/** A history can begin with a past that release 1 lived through, and go on from what that stored. */
import { createHash } from 'node:crypto';
import { MINUTE } from '../../support/harness';
import { ACTIVITY } from './activity';
import { same } from './checks';
import { all } from './maybe';
import { noteFindable } from './reach';
import { aim } from './scene';
import { seeSync } from './sight';

const OPTIONS_OF_RELEASE_1 = {
  syncInvolved: false,
  syncReviews: false,
  replyMarksRead: false,
};

export const fingerprintOf = ({ worlds }) =>
  createHash('sha1')
    .update(
      worlds
        .flatMap(({ nodes }) => [...nodes.values()])
        .map(({ id, author, body, updatedAt }) => [id, author, body, updatedAt])
        .join(),
    )
    .digest('hex');

export async function livePast(scene, { steps }, inApp) {
  for (const step of steps) {
    if (step.name in ACTIVITY)
      ACTIVITY[step.name](scene, aim(scene, step)[1], step.n);
    else await inApp(step);
    scene.h.clock.advance(step.n % 2 ? 1000 : 5 * MINUTE);
  }
}

/** Release 1 had other rules, so its own `lists` after a whole sync are what must carry over. It counted only comments. */
function seeOldSync(model, lists, startedAt) {
  model.github.items.forEach(item => noteFindable(model, item));
  seeSync(model, { whole: lists ? true : undefined, startedAt });
  for (const item of model.github.items.filter(({ repo }) => repo.watched)) {
    const { unread, muted, flagged, until } =
      lists?.[`${model.id}/${item.id}`] ?? {};
    if (lists) Object.assign(model.mark(item), { muted, flagged, until });
    model.copy(item).involved = undefined;
    for (const event of model.events(item)) {
      const isComment = event.type === 'comment';
      if (lists || !isComment) {
        event.unread = isComment ? unread?.includes(event.id) : undefined;
        event.due = all(event.due, !lists && undefined);
      }
    }
  }
}

/** Brings the server, the model and the device to the end of a recorded past. */
export async function upgrade(scene, past, { settings }) {
  const { h, models, device } = scene;
  const chosen = { ...models[0].settings };
  const shown = [...past.shown];
  models.forEach((model, index) => (model.id = past.ids[index]));
  Object.assign(models[0].settings, OPTIONS_OF_RELEASE_1);
  models.forEach(model => (model.teamsOff = new Set(model.everyTeam().teams)));
  await livePast(scene, past, step => {
    if (step.name !== 'sync') return;
    const lists = shown.shift();
    models.forEach(model => seeOldSync(model, lists, h.clock.time));
  });
  same(fingerprintOf(scene), past.fingerprint, 'the server as it was recorded');

  Object.assign(models[0].settings, chosen);
  const wasCleared = past.steps.at(-1).name === 'clearCache';
  for (const model of models) {
    model.teamsOff.clear();
    for (const [item, { lapsed }] of model.copies) {
      if (wasCleared && model.mark(item).flagged)
        model.copy(item).options.syncComments = undefined;
      const moved = model.events(item).find(({ type }) => type === 'moved');
      for (const event of [...lapsed, ...model.events(item)]) {
        const start = `${model.id}/${item.id} ${event.type} ${event.id ?? ''}`;
        event.toldEarlier = past.told.some(one => one.startsWith(start));
        // After Clear cache, nothing shows that a transferred issue had been seen here.
        if (wasCleared && event.at < moved?.at) event.unread ||= undefined;
        if (!event.arrived || event.type === 'comment') continue;
        // Format 1 kept no timeline, and after Clear cache only the times of what it had told.
        event.arrived = undefined;
        event.silent = !wasCleared || undefined;
      }
    }
  }
  h.storage.values = new Map(past.storage);
  h.secrets.values = new Map(past.secrets);
  h.notifier.tray = new Map(past.tray);
  await device.launch();
  await h.tracker.updateSettings(settings);
}
