import type { ItemEvent } from './event';
import type { Authored } from './item';
import type { Server } from './server';
import type { Settings } from './settings';

/** The user on one server. */
export interface Me {
  login: string;
  /** As `org/team`, parents included. */
  teams: readonly string[];
  /** True for an author whose writing neither counts nor alerts. */
  ignores(who: Authored): boolean;
}

export const normalLogin = (text: string) =>
  text
    .trim()
    .toLowerCase()
    .replace(/^@|\[bot\]$/g, '');

export function meOn(
  { login, teams, teamsOff }: Server,
  settings: Pick<Settings, 'ignoredAuthors' | 'ignoreBots'>,
): Me {
  const ignored = new Set(settings.ignoredAuthors.map(normalLogin));
  return {
    login,
    teams: teams.filter(team => !teamsOff.includes(team)),
    ignores: ({ author, bot }) =>
      (settings.ignoreBots && bot === true) ||
      ignored.has(author.toLowerCase()),
  };
}

/** With every team and no one ignored. Rows are stored this way, so that a change of mind needs no sync. */
export const unfilteredMe = ({ login, teams }: Server): Me => ({
  login,
  teams,
  ignores: () => false,
});

export const namesOf = ({ login, teams }: Me) => [login, ...teams];

/** An app can have the same name as a person. */
export const isByMe = ({ author, bot }: Authored, { login }: Me) =>
  author === login && !bot;

export const actorOf = ({ actor = '', bot }: ItemEvent): Authored => ({
  author: actor,
  bot,
});
