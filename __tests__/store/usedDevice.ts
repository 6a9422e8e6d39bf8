import { createHarness, HOUR } from '../support/harness';

export const view = name => ({
  id: name,
  name,
  query: 'label:bug',
  layout: null,
});

/** A synced device with a choice of every kind. */
export async function usedDevice() {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  h.github.addRepo('acme/noisy').openIssue();
  const mine = repo
    .openPull({ by: 'me' })
    .label('bug')
    .check('build', 'FAILURE');
  const [muted, read] = [repo.openIssue(), repo.openIssue()];
  const starred = repo.openIssue({ number: 50 });
  read.comment('other', 'Old');
  h.clock.advance(HOUR);
  const server = await h.connect();
  [mine, muted, read].forEach(item => item.comment('other', 'Hi'));
  await h.sync();

  const { items, repos, updateSettings } = h.tracker;
  await items.refresh(h.item(mine).key);
  await items.setMuted([h.item(muted).key], true);
  await items.markRead([h.item(read).key]);
  await items.setStarred([h.item(starred).key], true);
  await repos.setVisibility([h.repo('acme/noisy')], 'issue', 'hidden');
  await updateSettings({
    theme: 'dark',
    savedViews: ['Bugs', 'More'].map(view),
  });
  await h.sync();
  h.heard();

  const keyOf = pattern =>
    [...h.storage.values.keys()].find(key => pattern.test(key));
  /** Replaces the value under the first key that matches, and restarts. */
  function spoil(pattern, change) {
    const key = keyOf(pattern);
    const text =
      typeof change === 'string'
        ? change
        : JSON.stringify(change(JSON.parse(h.storage.values.get(key))));
    h.storage.values.set(key, text);
    return h.restart();
  }
  return { h, server, repo, mine, muted, read, starred, spoil };
}
