/** Runs the bundles that `npm run check:bundles` built. */
import assert from 'node:assert/strict';
import { pressButton, tapNotification } from '../../tools/rig/systemEvents';
import '../text/firstUse';
import { HOUR_MS, onEachPlatform, ROW } from './scene';

async function receiveAlert(scene) {
  await scene.restoreConnected();
  scene.comment('Ship it');
  await scene.runInBackground();
  assert.equal(scene.alerts.length, 1);
  return scene.alerts[0];
}

async function pressOnAlert(scene, button: string) {
  const alert = await receiveAlert(scene);
  await scene.start(pressButton(scene.phone, alert, button));
  assert.deepEqual(scene.alerts, []);
}

onEachPlatform('a cold start shows Lists with no server', async scene => {
  await scene.restoreConnected();
  scene.phone.server = undefined;
  const { screen } = await scene.start();
  assert.match(screen.text(screen.get(ROW)), /Fix login/);
});

onEachPlatform('a background run posts an alert and finishes', async scene => {
  const { title, body } = await receiveAlert(scene);
  assert.match(title, /Fix login/);
  assert.match(body, /ana.*Ship it/s);
  assert.equal(await scene.unreadCount(), 1);
});

onEachPlatform('a digest falls due with the app closed', async scene => {
  await scene.restoreConnected();
  const app = await scene.start();
  await app.press('Settings');
  await app.press(/^Notifications/);
  await app.press(/^Use quiet hours/);
  // From noon to the middle of the night, and then to noon again.
  scene.phone.wait(12 * HOUR_MS);
  scene.comment('Ship it');
  await scene.runInBackground();
  assert.deepEqual(scene.alerts, []);
  scene.phone.wait(12 * HOUR_MS);
  await scene.runInBackground();
  assert.equal(scene.alerts.length, 1);
  assert.match(scene.alerts[0].title, /quiet hours/);
});

onEachPlatform('Mark read works with the app closed', async scene => {
  await pressOnAlert(scene, 'markRead');
  assert.equal(await scene.unreadCount(), 0);
});

for (const [button, page] of [
  ['mute', /^Muted/],
  ['snooze', /^Snoozed/],
] as const) {
  onEachPlatform(`${button} works with the app closed`, async scene => {
    await pressOnAlert(scene, button);
    const app = await scene.start();
    await app.press('Settings');
    await app.press(page);
    assert.match(app.screen.text(), /Fix login/);
  });
}

onEachPlatform('a tap from a cold start opens the item once', async scene => {
  const alert = await receiveAlert(scene);
  const app = await scene.start(tapNotification(scene.phone, alert));
  assert.match(app.screen.text(app.screen.get('item-detail')), /Ship it/);
  await app.press('Back');
  assert(app.screen.has(ROW) && !app.screen.has('item-detail'));
});

onEachPlatform('a locked keychain only puts the alert off', async scene => {
  await scene.restoreConnected();
  scene.comment('Ship it');
  const { phone } = scene;
  const sent = phone.requestsSent;
  phone.keychainLocked = true;
  await scene.runInBackground();
  assert.equal(phone.requestsSent, sent);
  assert.deepEqual(scene.alerts, []);
  phone.keychainLocked = false;
  phone.wait(HOUR_MS);
  await scene.runInBackground();
  assert.match(scene.alerts[0].body, /Ship it/);
});

onEachPlatform('with permission refused, counts still update', async scene => {
  const { phone } = scene;
  phone.permission = 'undetermined';
  phone.permissionAnswer = 'denied';
  await scene.connect();
  assert.equal(phone.permission, 'denied');
  scene.comment('Ship it');
  await scene.runInBackground();
  phone.server = undefined;
  assert.equal(await scene.unreadCount(), 1);
  const app = await scene.start();
  await app.press('Settings');
  await app.press(/^Notifications/);
  assert.match(app.screen.text(), /Notifications off/);
});

onEachPlatform(
  "a row's age follows the clock and the language",
  async scene => {
    await scene.restoreConnected();
    const app = await scene.start();
    const rowText = () => app.screen.text(app.screen.get(ROW));
    assert.match(rowText(), /\b1 ?h\b/);
    scene.phone.wait(HOUR_MS);
    await app.settle();
    assert.match(rowText(), /\b2 ?h\b/);
    await app.press('Settings');
    await app.press(/^Language/);
    await app.press('简体中文');
    await app.press('返回');
    assert.match(rowText(), /2 ?小时/);
  },
);

onEachPlatform('a search of stored comments finds its match', async scene => {
  await receiveAlert(scene);
  const app = await scene.start();
  await app.fill('Filter', 'sink in:comments');
  assert(!app.screen.has(ROW));
  await app.fill('Filter', 'ship in:comments');
  assert(app.screen.has(ROW));
});
