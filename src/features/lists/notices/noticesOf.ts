import type { Problem, ProblemKind } from '../../../core/model/problem';
import {
  isPaused,
  type Server,
  type WatchListGap,
} from '../../../core/model/server';
import type { Snapshot } from '../../../core/model/snapshot';
import { t } from '../../../i18n';
import { dateTime, relativeTime } from '../../../shared/item';
import { problemText } from '../../../shared/tracker';

export type Fix =
  'retry' | 'token' | 'server' | 'servers' | 'repositories' | 'watchList';

export interface Notice {
  id: string;
  title: string;
  message: string;
  tone: 'danger' | 'warning' | 'accent';
  fix?: Fix;
  serverId?: string;
  /** It may last for good, so the user can put it away. */
  dismissible?: true;
}

export type Sources = Pick<
  Snapshot,
  'servers' | 'statuses' | 'repositories' | 'repoProblems'
> & {
  now: number;
  online: boolean;
};

const NAMED_REPOSITORIES = 3;

const serverFixes: Partial<Record<ProblemKind, Fix>> = {
  tokenMissing: 'token',
  notGitHub: 'server',
  moved: 'server',
  notFound: 'server',
  refused: 'server',
};

const gapFixes: Record<WatchListGap, Fix> = {
  empty: 'repositories',
  refused: 'repositories',
  missingScope: 'token',
  sso: 'watchList',
};

const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const ageOf = ({ since }: Problem, now: number) =>
  t('lists.trouble.since', { time: relativeTime(since, now) });

/** What stops a server from syncing, if anything. Offline, the banner above the list says all there is to say. */
function stoppage(
  server: Server,
  { statuses, now, online }: Sources,
): Notice | undefined {
  const status = statuses[server.id];
  const error = status?.lastError;
  const lastSync =
    online && status?.lastSyncAt
      ? t('lists.sync.last', { time: relativeTime(status.lastSyncAt, now) })
      : null;
  const about = { id: server.id, serverId: server.id };
  if (server.tokenRejected) {
    const message = joined(server.label, lastSync);
    return {
      ...about,
      title: problemText('tokenRejected'),
      message,
      tone: 'danger',
      fix: 'token',
    };
  }
  if (status?.pausedUntil && isPaused(status.pausedUntil, now)) {
    const title = t('lists.trouble.paused', {
      time: dateTime(status.pausedUntil, now),
    });
    return {
      ...about,
      title,
      message: joined(server.label, t('lists.trouble.pausedHelp')),
      tone: 'accent',
    };
  }
  if (
    error &&
    error.kind !== 'rateLimited' &&
    (online || error.kind === 'tokenMissing')
  ) {
    const message = joined(server.label, lastSync ?? ageOf(error, now));
    return {
      ...about,
      title: problemText(error.kind),
      message,
      tone: 'warning',
      fix: serverFixes[error.kind] ?? 'retry',
    };
  }
}

function watchListGap(
  server: Server,
  { servers, statuses, repositories }: Sources,
): Notice | undefined {
  const gap = statuses[server.id]?.watchListGap;
  // Someone who adds repositories by name needs no watch list.
  if (
    !gap ||
    (gap === 'empty' && repositories.some(repo => repo.serverId === server.id))
  ) {
    return undefined;
  }
  return {
    id: `${server.id}/${gap}`,
    serverId: server.id,
    title: t(`lists.gaps.${gap}.title`),
    message: joined(
      servers.length > 1 && server.label,
      t(`lists.gaps.${gap}.help`),
    ),
    tone: 'accent',
    fix: gapFixes[gap],
    dismissible: true,
  };
}

/** One notice for each reason, however many repositories share it. */
function repositoryNotices({ repoProblems, now }: Sources): Notice[] {
  const reported = repoProblems.filter(({ repo }) => repo.missing !== 'ask');
  return [...new Set(reported.map(({ problem }) => problem.kind))].map(kind => {
    const alike = reported.filter(({ problem }) => problem.kind === kind);
    const times = alike.map(({ problem }) => problem.since);
    const names = alike
      .slice(0, NAMED_REPOSITORIES)
      .map(({ repo }) => repo.fullName);
    const more = alike.length - names.length;
    return {
      // Another failing repository brings a dismissed notice back.
      id: `${kind}/${Math.max(...times)}`,
      title: problemText(kind),
      message: joined(
        names.join(', ') + (more > 0 ? ` +${more}` : ''),
        ageOf({ kind, since: Math.min(...times) }, now),
      ),
      tone: 'warning',
      fix: 'repositories',
      dismissible: true,
    };
  });
}

/** All that keeps the lists from being whole and fresh, the gravest first. */
export function noticesOf(sources: Sources): Notice[] {
  const enabled = sources.servers.filter(server => server.enabled);
  if (enabled.length === 0) {
    return [
      {
        id: 'off',
        title: t('lists.trouble.disabled'),
        message: '',
        tone: 'accent',
        fix: 'servers',
      },
    ];
  }
  const notices = [
    ...enabled.flatMap(server => stoppage(server, sources) ?? []),
    ...repositoryNotices(sources),
    ...enabled.flatMap(server => watchListGap(server, sources) ?? []),
  ];
  return (['danger', 'warning', 'accent'] as const).flatMap(tone =>
    notices.filter(notice => notice.tone === tone),
  );
}
