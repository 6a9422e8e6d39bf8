import { uniq } from 'es-toolkit/array';
import type { Item } from '../../model/item';

const isTeam = (name: string) => name.includes('/');
const requested = ({ row }: Item) => row.pull?.requested ?? [];
const mentions = ({ row }: Item) =>
  row.events.filter(({ type }) => type === 'mention');
const meIf = ({ server }: Item, holds: unknown) =>
  holds ? [server.login] : [];

export const reviewers = ({ row }: Item) =>
  row.pull?.verdicts?.map(({ login }) => login) ?? [];

export const askedTeams = (item: Item) => requested(item).filter(isTeam);

export const askedDirectly = (item: Item) =>
  requested(item).filter(name => !isTeam(name));

/** Who is in a team is known only for the user. */
export const askedPeople = (item: Item) => [
  ...askedDirectly(item),
  ...meIf(
    item,
    askedTeams(item).some(team => item.server.teams.includes(team)),
  ),
];

/** Only mentions of the user and their teams are stored. */
export const mentionedPeople = (item: Item) =>
  meIf(
    item,
    mentions(item).some(({ team }) => !team),
  );

export const mentionedTeams = (item: Item) =>
  mentions(item).flatMap(({ team }) => team ?? []);

/** As GitHub means it, which leaves out review requests. */
export const involvedPeople = (item: Item) =>
  uniq([
    item.row.author,
    ...(item.row.assignees ?? []),
    ...(item.row.commenters ?? []),
    ...meIf(item, item.row.participated),
    ...mentionedPeople(item),
  ]);
