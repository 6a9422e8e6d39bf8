import { isWritten, type ItemEvent } from '../model/event';
import type { Authored, Item } from '../model/item';
import { actorOf, isByMe, type Me } from '../model/me';
import type { Settings } from '../model/settings';
import { EVENT_SETTINGS, isCiPassed } from './events';
import { alertsForAll } from './reach';
import { isAboutMe } from './relevance';

/** Why an event does not alert. */
export type Rule =
  | 'muted'
  | 'snoozed'
  | 'repoSilenced'
  | 'ignoredAuthor'
  | 'teamOff'
  | 'eventOff'
  | 'notInvolved'
  | 'notAboutMe'
  | 'bot'
  | 'read'
  | 'onScreen'
  | 'noPermission'
  | 'blockedBySystem';

/** The rule that silences all of an item's events, if one does. */
export function itemRule({ muted, snoozedUntil, repo }: Item): Rule | null {
  if (muted) return 'muted';
  if (snoozedUntil !== null) return 'snoozed';
  return repo.alerts === 'nothing' ? 'repoSilenced' : null;
}

/**
 * The author whom an event is as loud as. Bots assign, ask and merge for people, so what is not
 * written follows the item's author, until the user joins in.
 */
function authorOf(event: ItemEvent, { row }: Item, me: Me): Authored | null {
  if (isWritten(event)) return actorOf(event);
  const asks = event.type === 'reviewRequest' || event.type === 'assignment';
  return !isByMe(row, me) && (asks || !row.participated) ? row : null;
}

function isSwitchedOff(event: ItemEvent, settings: Settings) {
  const chosen = settings[EVENT_SETTINGS[event.type]];
  return (
    chosen === false ||
    chosen === 'off' ||
    (isCiPassed(event) && !settings.alertCiPassed)
  );
}

function reachRule(event: ItemEvent, item: Item, me: Me, settings: Settings) {
  const reach = alertsForAll(event.type, item.repo, settings, me.login);
  // A draft that asks for the user's review is announced once, when it is ready.
  const isEarly = reach === 'ownRepos' && item.asked && item.row.pull?.draft;
  if (reach && !isEarly) return null;
  if (!item.involved) return 'notInvolved';
  return isAboutMe(event, item, me) ? null : 'notAboutMe';
}

/** The first of the user's settings that silences an event, if one does. */
export function eventRule(
  event: ItemEvent,
  item: Item,
  me: Me,
  settings: Settings,
): Rule | null {
  const author = authorOf(event, item, me);
  if (author && me.ignores(author)) return 'ignoredAuthor';
  if (event.team && !me.teams.includes(event.team)) return 'teamOff';
  if (isSwitchedOff(event, settings)) return 'eventOff';
  const namesMe = event.type === 'mention' && !event.team;
  const isSilentBot = author?.bot && !settings.alertBots && !namesMe;
  return reachRule(event, item, me, settings) ?? (isSilentBot ? 'bot' : null);
}
