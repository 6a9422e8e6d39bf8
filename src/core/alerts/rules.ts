import { isWritten, type ItemEvent } from '../model/event';
import type { Item } from '../model/item';
import { actorOf, meOn } from '../model/me';
import { repoKey } from '../model/repository';
import type { Settings } from '../model/settings';
import { EVENT_SETTINGS } from './events';
import { alertsForAll } from './reach';

/** Why a change does not alert. */
export type Rule =
  | 'muted'
  | 'snoozed'
  | 'repoSilenced'
  | 'ignoredAuthor'
  | 'eventOff'
  | 'notInvolved'
  | 'read'
  | 'noPermission'
  | 'blockedBySystem';

/** Gives the first of the user's own rules that holds an event back, if any does. */
export function userRules(settings: Settings) {
  const silenced = new Set(settings.silencedRepos);

  return (item: Item) => {
    const { repo, server } = item;
    const me = meOn(server, settings);
    const unread = new Set(item.unread.map(({ id, at }) => `${id} ${at}`));

    return (event: ItemEvent): Rule | null => {
      const reach = settings[EVENT_SETTINGS[event.type]];
      if (item.muted) return 'muted';
      if (item.snoozedUntil !== null) return 'snoozed';
      if (silenced.has(repoKey(repo))) return 'repoSilenced';
      // Ignoring an author hides what they write. A bot that merges or assigns still alerts.
      if (isWritten(event) && me.ignores(actorOf(event)))
        return 'ignoredAuthor';
      if (reach === false || reach === 'off') return 'eventOff';
      if (!item.involved && !alertsForAll(event.type, repo, settings, me.login))
        return 'notInvolved';
      return unread.has(`${event.id} ${event.at}`) ? null : 'read';
    };
  };
}
