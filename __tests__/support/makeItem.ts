import { GITHUB_COM } from '../../src/core/github/hosts';
import { meOn } from '../../src/core/model/me';
import { isActive } from '../../src/core/model/rules';
import { withDefaults } from '../../src/core/model/settings';
import { deriveItem } from '../../src/core/model/derive';

const settings = withDefaults({});

let count = 0;

/** An item without a sync. `server`, `repo` and `row` are merged into plain ones. */
export function makeItem({
  server: serverPatch,
  repo: repoPatch,
  row: rowPatch,
  ...rest
} = {}) {
  count += 1;
  const server = {
    id: 's1',
    label: 'github.com',
    ...GITHUB_COM,
    tokenRef: 's1.token',
    login: 'me',
    userId: 'U_me',
    teams: [],
    teamsOff: [],
    enabled: true,
    tokenRejected: false,
    ...serverPatch,
  };
  const fullName = repoPatch?.fullName ?? 'acme/app';
  const repo = {
    serverId: server.id,
    id: `R_${fullName.replace('/', '_')}`,
    fullName,
    isFork: false,
    isArchived: false,
    visibility: { pr: 'all', issue: 'all' },
    origin: 'watched',
    addedAt: 0,
    missing: null,
    unconfirmed: false,
    ...repoPatch,
  };
  const row = {
    id: `N_${count}`,
    kind: 'pr',
    number: count,
    title: `Item ${count}`,
    state: 'open',
    author: 'other',
    createdAt: Date.UTC(2027, 0, 1),
    updatedAt: Date.UTC(2027, 0, 2),
    commentCount: 0,
    events: [],
    scope: 31,
    ...rowPatch,
  };
  const { muted, starred, done, snoozedUntil } = rest;
  const derived = deriveItem(
    row,
    { muted, starred, done, snoozedUntil },
    { after: 0 },
    {
      server,
      me: meOn(server, settings),
      repo: {
        ...repo,
        origin: 'watched',
        visibility: { pr: 'all', issue: 'all' },
      },
      labels: {},
      settings,
      now: 0,
    },
  );
  const item = { ...derived, repo, ...rest };
  return { ...item, badgeCount: isActive(item) ? item.unreadCount : 0 };
}
