import type { ItemEvent } from '../model/event';
import {
  ITEM_STATES,
  KINDS,
  type CiSummary,
  type Identity,
  type Label,
  type PullFacts,
  type Row,
} from '../model/item';
import type { Mark, ReadLine } from '../model/mark';
import type { Problem } from '../model/problem';
import { VISIBILITIES, type Repository } from '../model/repository';
import {
  isBoolean,
  isNumber,
  isOneOf,
  isString,
  listOf,
  objectWith,
  optional,
  recordOf,
} from './shapes';

const areNames = optional(listOf(isString));
const isFlag = isOneOf([true, undefined]);
const isTime = optional(isNumber);

export const isProblem = objectWith<Problem>({
  kind: isString,
  since: isNumber,
});

export const isIdentity = objectWith<Identity>({
  id: isString,
  number: Number.isInteger,
  kind: isOneOf(KINDS),
});

export const isLabel = objectWith<Label>({ name: isString, color: isString });

export const areEvents = listOf(
  objectWith<ItemEvent>({
    id: isString,
    type: isString,
    at: isNumber,
    actor: optional(isString),
  }),
);

const isPull = objectWith<PullFacts>({
  head: isString,
  base: isString,
  requested: areNames,
  verdicts: optional(listOf(objectWith({ login: isString }))),
  ci: optional(objectWith<CiSummary>({ commit: isString })),
  closes: areNames,
});

export const isRow = objectWith<Row>({
  title: isString,
  author: isString,
  state: isOneOf(ITEM_STATES),
  createdAt: isNumber,
  updatedAt: isNumber,
  commenters: areNames,
  assignees: areNames,
  labelIds: areNames,
  milestone: optional(isString),
  pull: optional(isPull),
  events: areEvents,
});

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
