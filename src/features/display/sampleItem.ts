import type { Item } from '../../core/model/item';
import type { Server } from '../../core/model/server';
import { HOUR_MS } from '../../core/model/time';
import { t } from '../../i18n';

/** A pull request with something for every display option to show. */
export function sampleItem(server: Server, now: number): Item {
  return {
    key: 'sample',
    server,
    repo: {
      serverId: server.id,
      id: 'sample',
      fullName: 'acme/app',
      isFork: false,
      isArchived: false,
      visibility: { pr: 'all', issue: 'all' },
      origin: 'watched',
      addedAt: now,
      missing: null,
      unconfirmed: false,
    },
    row: {
      id: 'sample',
      kind: 'pr',
      number: 128,
      title: t('display.sample.title'),
      author: 'octocat',
      state: 'open',
      createdAt: now - 72 * HOUR_MS,
      updatedAt: now - 2 * HOUR_MS,
      commentCount: 7,
      assignees: [server.login],
      milestone: 'v2.0',
      pull: {
        head: 'keep-draft',
        base: 'main',
        additions: 42,
        deletions: 9,
        draft: true,
        conflict: true,
        requested: [server.login],
      },
      events: [],
      scope: 0,
    },
    labels: [
      { name: 'bug', color: 'd73a4a', description: '' },
      { name: 'design', color: '7057ff', description: '' },
    ],
    ci: 'success',
    section: 'mentioned',
    involved: true,
    turn: 'mention',
    mentioned: true,
    asked: server.login,
    waiting: null,
    waitingSince: null,
    lastEvent: {
      id: 'sample',
      type: 'mention',
      actor: 'octocat',
      at: now - 2 * HOUR_MS,
    },
    unread: [],
    unreadCount: 2,
    badgeCount: 2,
    unseen: true,
    done: false,
    starred: false,
    muted: false,
    snoozedUntil: null,
  };
}
