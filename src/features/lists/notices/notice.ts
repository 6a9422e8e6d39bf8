import { GITHUB_COM } from '../../../core/github/hosts';
import type { ProblemKind } from '../../../core/model/problem';
import type { Server } from '../../../core/model/server';
import type { Snapshot } from '../../../core/model/snapshot';
import { t } from '../../../i18n';
import { relativeTime } from '../../../shared/item';

export type Fix =
  | 'retry'
  /** Also reads what is otherwise read daily: the watch list and the teams. */
  | 'checkAgain'
  | 'token'
  /** The server's web page, where a token is given permissions and single sign-on. */
  | 'tokenSettings'
  | 'server'
  | 'servers'
  | 'repositories';

export interface Notice {
  id: string;
  server?: Server;
  title: string;
  /** Short facts that follow the server's name. */
  facts?: string[];
  help?: string;
  tone: 'danger' | 'warning' | 'accent';
  fixes: Fix[];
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

const FIXES: Partial<Record<ProblemKind, Fix>> = {
  tokenMissing: 'token',
  refused: 'tokenSettings',
  pullsRefused: 'tokenSettings',
  issuesRefused: 'tokenSettings',
  sso: 'tokenSettings',
  moved: 'server',
  notFound: 'server',
  itemTooLarge: 'repositories',
  tooManyItems: 'repositories',
};

export function fixFor(kind: ProblemKind, { apiBase }: Server): Fix {
  const fix = FIXES[kind] ?? 'retry';
  // github.com's address cannot be wrong, so something on the network answered for it.
  return fix === 'server' && apiBase === GITHUB_COM.apiBase ? 'retry' : fix;
}

export const ageText = (since: number, now: number) =>
  t('notices.since', { time: relativeTime(since, now) });
