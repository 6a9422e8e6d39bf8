import { STAGES } from '../model/alertState';
import type { Mark, ReadLine } from '../model/mark';
import type { Problem } from '../model/problem';
import { VISIBILITIES, type Repository } from '../model/repository';
import type { Server, ServerStatus } from '../model/server';
import { isAllowed, settingsTable, type SettingKey } from '../model/settings';
import {
  isBoolean,
  isNumber,
  isObject,
  isOneOf,
  isString,
  listOf,
  nullable,
  objectWith,
  optional,
  recordOf,
  type Shape,
} from './shapes';

const isFlag = isOneOf([true, undefined]);
const isTime = optional(isNumber);

export const isProblem = objectWith<Problem>({
  kind: isString,
  since: isNumber,
});

// The tests of a row are written out, because `objectWith` takes several times as long over 20,000 of them.

export const isIdentity: Shape = value =>
  isObject(value) &&
  typeof value.id === 'string' &&
  typeof value.number === 'number' &&
  (value.kind === 'pr' || value.kind === 'issue');

export const isLabel: Shape = value =>
  isObject(value) &&
  typeof value.name === 'string' &&
  typeof value.color === 'string';

const areEvents = listOf(
  event =>
    isObject(event) &&
    typeof event.id === 'string' &&
    typeof event.type === 'string' &&
    typeof event.at === 'number',
);

const areVerdicts = listOf(
  one => isObject(one) && typeof one.login === 'string',
);

const isPull: Shape = pull =>
  isObject(pull) &&
  typeof pull.head === 'string' &&
  typeof pull.base === 'string' &&
  (pull.requested === undefined || Array.isArray(pull.requested)) &&
  (pull.closes === undefined || Array.isArray(pull.closes)) &&
  (pull.verdicts === undefined || areVerdicts(pull.verdicts)) &&
  (pull.ci === undefined ||
    (isObject(pull.ci) && typeof pull.ci.commit === 'string'));

export const isRow: Shape = row =>
  isObject(row) &&
  typeof row.title === 'string' &&
  typeof row.author === 'string' &&
  typeof row.createdAt === 'number' &&
  typeof row.updatedAt === 'number' &&
  (row.state === 'open' || row.state === 'closed' || row.state === 'merged') &&
  (row.commenters === undefined || Array.isArray(row.commenters)) &&
  (row.assignees === undefined || Array.isArray(row.assignees)) &&
  (row.labelIds === undefined || Array.isArray(row.labelIds)) &&
  (row.pull === undefined || isPull(row.pull)) &&
  areEvents(row.events);

export const isAlertState = objectWith(
  Object.fromEntries(
    ['pending', ...STAGES].map(stage => [stage, optional(areEvents)]),
  ),
);

export const isMark = objectWith<Mark>({
  read: optional(
    objectWith<ReadLine>({
      after: isNumber,
      seen: optional(recordOf(isNumber)),
      polled: isTime,
    }),
  ),
  flagged: isFlag,
  muted: isFlag,
  starred: isFlag,
  done: isFlag,
  snoozedUntil: end => isTime(end) || end === 'reply' || end === 'ci',
  orphanedAt: isTime,
});

const isVisibility = isOneOf(VISIBILITIES);

export const REPOSITORY_FIELDS = {
  serverId: isString,
  id: isString,
  fullName: isString,
  isFork: isBoolean,
  isArchived: isBoolean,
  visibility: objectWith({ pr: isVisibility, issue: isVisibility }),
  origin: isOneOf(['watched', 'added', 'found', 'unwatched']),
  alerts: isOneOf(['everything', 'nothing', undefined]),
  addedAt: isNumber,
  missing: isOneOf(['ask', 'keep', null]),
  unconfirmed: isBoolean,
};

export const isRepository = objectWith<Repository>(REPOSITORY_FIELDS);

export const isServer = objectWith<Server>({
  id: isString,
  label: isString,
  apiBase: isString,
  graphBase: isString,
  webBase: isString,
  tokenRef: isString,
  login: isString,
  userId: isString,
  teams: listOf(isString),
  teamsOff: listOf(isString),
  enabled: isBoolean,
  tokenRejected: isBoolean,
});

export const isStatus = objectWith<ServerStatus>({
  lastSyncAt: nullable(isNumber),
  lastError: nullable(isProblem),
  quota: recordOf(objectWith({ remaining: isNumber, resetAt: isNumber })),
  searchProblem: optional(isProblem),
  teamsProblem: optional(isProblem),
});

/** The stored pages of a REST list. */
export const pagesOf = (entry: Shape) =>
  listOf(objectWith({ url: isString, entries: listOf(entry) }));

export const damagedSettings = (stored: Record<string, unknown>) =>
  (Object.keys(settingsTable) as SettingKey[]).filter(
    key => stored[key] !== undefined && !isAllowed(key, stored[key]),
  );

export const areSettings: Shape = value =>
  isObject(value) && damagedSettings(value).length === 0;
