import type { EventType } from '../model/event';
import type { Repository } from '../model/repository';
import type { Settings } from '../model/settings';
import { EVENT_SETTINGS } from './events';

/** The choice that lets an event alert: the event's own setting, its repository's, or that for the user's own repositories. */
export type Reach = 'event' | 'repo' | 'ownRepos';

/** What makes this type of event alert in a repository even on an item that does not involve the user, if anything does. */
export function alertsForAll(
  type: EventType,
  repo: Repository,
  settings: Settings,
  login: string,
): Reach | null {
  const key = EVENT_SETTINGS[type];
  const chosen = settings[key];
  if (chosen === 'off' || typeof chosen === 'boolean') return null;
  if (repo.alerts) return repo.alerts === 'everything' ? 'repo' : null;
  if (chosen === 'all') return 'event';
  const isOwn =
    repo.origin === 'added' || repo.fullName.startsWith(`${login}/`);
  return key === 'alertNewItem' && settings.alertOwnRepos && isOwn
    ? 'ownRepos'
    : null;
}
