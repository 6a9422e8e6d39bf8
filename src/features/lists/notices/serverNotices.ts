import { present } from '../../../core/model/collections';
import {
  isPaused,
  type Server,
  type WatchListGap,
} from '../../../core/model/server';
import { t } from '../../../i18n';
import { dateTime, relativeTime } from '../../../shared/item';
import { problemText } from '../../../shared/tracker';
import { ageText, fixFor, type Fix, type Notice, type Sources } from './notice';

type NoticeRule = (server: Server, sources: Sources) => Notice | undefined;

const GAP_FIXES: Record<WatchListGap, Fix[]> = {
  empty: ['repositories'],
  refused: ['tokenSettings', 'repositories'],
  missingScope: ['token'],
  sso: ['tokenSettings', 'checkAgain'],
};

/** Offline, the banner above the list says all that a connection would mend. */
const syncStopped: NoticeRule = (server, { statuses, now, online }) => {
  const { id } = server;
  const { lastError: error, lastSyncAt, pausedUntil } = statuses[id] ?? {};
  const lastSync =
    online && lastSyncAt
      ? t('lists.sync.last', { time: relativeTime(lastSyncAt, now) })
      : undefined;
  if (server.tokenRejected) {
    return {
      id,
      title: problemText('tokenRejected'),
      facts: present([lastSync]),
      tone: 'danger',
      fixes: ['token'],
    };
  }
  if (pausedUntil && isPaused(pausedUntil, now)) {
    return {
      id,
      title: t('notices.paused', { time: dateTime(pausedUntil, now) }),
      help: t('notices.pausedHelp'),
      tone: 'accent',
      fixes: [],
    };
  }
  if (error && (online || error.kind === 'tokenMissing')) {
    return {
      id,
      title: problemText(error.kind),
      facts: [lastSync ?? ageText(error.since, now)],
      help: error.kind === 'notGitHub' ? t('notices.loginPage') : undefined,
      tone: 'warning',
      fixes: [fixFor(error.kind, server)],
    };
  }
};

const searchFailing: NoticeRule = (server, { statuses, now, online }) => {
  const problem = statuses[server.id]?.searchProblem;
  if (!problem || !online) return undefined;
  return {
    id: `${server.id}/search/${problem.since}`,
    title: t('notices.search.title'),
    facts: [problemText(problem.kind), ageText(problem.since, now)],
    help: t('notices.search.help'),
    tone: 'warning',
    fixes: [fixFor(problem.kind, server)],
    dismissible: true,
  };
};

const watchListShort: NoticeRule = ({ id }, { statuses, repositories }) => {
  const gap = statuses[id]?.watchListGap;
  // Someone who adds repositories by name needs no watch list.
  const hasSome = repositories.some(repo => repo.serverId === id);
  if (!gap || (gap === 'empty' && hasSome)) return undefined;
  return {
    id: `${id}/${gap}`,
    title: t(`notices.gaps.${gap}.title`),
    help: t(`notices.gaps.${gap}.help`),
    tone: 'accent',
    fixes: GAP_FIXES[gap],
    dismissible: true,
  };
};

const teamsUnreadable: NoticeRule = ({ id }, { statuses }) => {
  const problem = statuses[id]?.teamsProblem;
  return (
    problem && {
      id: `${id}/teams`,
      title: t('notices.teams.title'),
      facts: [problemText(problem.kind)],
      help: t('notices.teams.help'),
      tone: 'accent',
      fixes:
        problem.kind === 'ipAllowList'
          ? ['checkAgain']
          : ['tokenSettings', 'checkAgain'],
      dismissible: true,
    }
  );
};

export const serverNotices = (server: Server, sources: Sources) =>
  present([
    syncStopped(server, sources) ?? searchFailing(server, sources),
    watchListShort(server, sources),
    teamsUnreadable(server, sources),
  ]);
