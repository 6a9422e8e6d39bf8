import { workloadL } from '../../tools/fake-github';
import { createPhone } from './phone';

test('an idle run on workload L makes at most 8 requests and reads no text', async () => {
  const phone = createPhone('android');
  workloadL(phone.github, 1);
  await phone.connect();
  await phone.wake();
  await phone.wake();
  phone.github.clearLog();
  phone.storage.clearLog();
  await phone.wake();

  expect(phone.items()).toHaveLength(20_000);
  expect((await phone.tracker.recentRuns())[0].outcome).toBe('done');
  expect(phone.github.requests.length).toBeLessThanOrEqual(8);
  const { body } = phone.github.repos[0]
    .item(1)
    .replies.find(reply => reply.body);
  const holdsText = text => text?.includes(JSON.stringify(body).slice(1, 40));
  expect([...phone.storage.values.values()].some(holdsText)).toBe(true);
  expect(
    phone.storage.reads.filter(key => holdsText(phone.storage.values.get(key))),
  ).toEqual([]);
  expect(JSON.stringify(phone.github.requests)).not.toMatch(
    /\\?"body\\?":\\?"[^{]/,
  );
}, 300_000);
