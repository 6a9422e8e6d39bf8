import { HOUR } from '../support/harness';
import { quietForAnHour, scene } from './scene';

/** Each leaves the world ready for one sync, and gives the number of items and tokens to be told of. */
const situations = {
  async 'a few changes'({ mine, theirs, repo }) {
    mine.comment('ana', 'Hello @me');
    mine.check('build', 'FAILURE');
    theirs.requestReview('me', 'other');
    repo.openIssue({});
    return 3;
  },
  async 'a burst'({ many }) {
    many.forEach(issue => issue.comment('other', 'Hello'));
    return many.length;
  },
  async 'a digest'({ h, mine, theirs }) {
    await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
    [mine, theirs].forEach(pull => pull.comment('other', 'Hello'));
    await h.sync();
    h.clock.advance(HOUR);
    return 2;
  },
  async 'an expired token'({ h }) {
    h.github.revokeToken('ghp_fake');
    return 1;
  },
};

/** Lets `allowed` steps pass; after that nothing is written or posted. */
function killAfter(h, allowed) {
  let steps = 0;
  const step = () => {
    if (++steps > allowed) throw new Error('killed');
  };
  h.storage.beforeWrite = h.notifier.beforePost = h.notifier.afterPost = step;
  return function revive() {
    h.storage.beforeWrite =
      h.notifier.beforePost =
      h.notifier.afterPost =
        () => {};
    return steps > allowed;
  };
}

const subjectsOf = post =>
  (post.news ?? [post]).map(({ item }) => item?.key ?? post.id);

test.each(Object.keys(situations))(
  'a kill at any write or post during %s loses no alert and sounds none twice',
  async name => {
    let kills = 0;
    for (let killed = true; killed; kills++) {
      const s = await scene({ issues: 12 });
      const { h } = s;
      const expected = await situations[name](s);
      const revive = killAfter(h, kills);
      await h.sync();
      killed = revive();
      await h.restart();
      await h.sync();
      await h.sync();

      const told = [...h.notifier.tray.values()].flatMap(subjectsOf);
      const sounds = h.notifier.audible();
      expect({ kills, told: told.length, apart: new Set(told).size }).toEqual({
        kills,
        told: expected,
        apart: expected,
      });
      // A later sound for the same item must bring an event of its own.
      expect(
        new Set(sounds.map(({ id, events: own }) => `${id} ${own?.length}`))
          .size,
      ).toBe(sounds.length);
      // Only the post that the kill fell on may come without its sound.
      expect(sounds.length).toBeGreaterThanOrEqual(
        h.notifier.tray.size - (killed ? 1 : 0),
      );
      expect(sounds.length).toBeLessThanOrEqual(9);
    }
    expect(kills).toBeGreaterThan(5);
  },
);
