import { GITHUB_COM } from '../../src/core/github/hosts';
import { itemKey } from '../../src/core/model/item';
import { involvesMe, sectionOf } from '../../src/core/model/rules';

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
    scope: 15,
    ...rowPatch,
  };
  return {
    key: itemKey(server.id, row.id),
    server,
    repo,
    row,
    labels: [],
    ci: null,
    ciChanged: false,
    section: sectionOf(row, Boolean(rest.snoozedUntil)),
    involved: involvesMe(row),
    turn: null,
    unreadCount: 0,
    muted: false,
    snoozedUntil: null,
    ...rest,
  };
}
