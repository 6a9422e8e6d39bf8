import { isQuiet, readHistory } from '../../src/core/alerts';
import { leftByRelease1, upgraded } from '../store/format1/upgrade';

test('the history of release 1 is all there, in its order', async () => {
  const { h, recorded } = await upgraded('inUse');
  const key = Object.keys(recorded.storage).find(one =>
    one.endsWith('alert-history'),
  );
  const old = JSON.parse(recorded.storage[key]);
  const under = (entries, wanted) =>
    entries.filter(({ outcome }) => outcome === wanted);
  const now = readHistory(h.tracker.store).map(
    ({ event: { type, actor }, ...entry }) => ({
      ...entry,
      event: type,
      actor,
    }),
  );
  expect(now).toHaveLength(old.length);
  expect(under(old, 'alerted').length).toBeGreaterThan(5);
  expect(under(now, 'alerted')).toMatchObject(
    under(old, 'alerted').map(({ ref, title, event, actor, at }) => ({
      ref,
      title,
      event,
      actor,
      at,
    })),
  );
  expect(h.storage.values.has(key)).toBe(false);
});

test('an expired token that release 1 announced is not announced again', async () => {
  const { h, recorded } = await leftByRelease1('inUse');
  const [server] = JSON.parse(recorded.storage.servers);
  const store = (key, value) =>
    h.storage.values.set(key, JSON.stringify(value));
  store('servers', [{ ...server, tokenRejected: true }]);
  store('alert-postings', { [`token/${server.id}`]: 'shown' });
  await h.tracker.open();
  expect([h.tracker.snapshot().phase, h.heard()]).toEqual(['ready', []]);
});

test('a Sunday that release 1 had as All day keeps Monday morning quiet', async () => {
  const { h } = await leftByRelease1('inUse');
  const quietWeek = [
    { from: 0, to: 0 },
    ...Array(6).fill({ from: 1320, to: 420 }),
  ];
  h.storage.values.set(
    'settings',
    JSON.stringify({ quietHours: true, quietWeek }),
  );
  await h.tracker.open();
  const { settings } = h.tracker.snapshot();
  expect(
    ['10T12:00', '11T03:00', '11T07:00'].map(time =>
      isQuiet(settings, new Date(`2027-01-${time}`).getTime()),
    ),
  ).toEqual([true, true, false]);
});
