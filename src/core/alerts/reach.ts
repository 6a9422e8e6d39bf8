import type { EventType } from '../model/event';
import type { Repository } from '../model/repository';
import type { Settings } from '../model/settings';
import { EVENT_SETTINGS } from './events';

/** Whether this type of event alerts in a repository even on an item that does not involve the user. */
export function alertsForAll(
  type: EventType,
  repo: Repository,
  settings: Settings,
  login: string,
) {
  const reach = settings[EVENT_SETTINGS[type]];
  if (reach === 'off' || typeof reach === 'boolean') return false;
  if (repo.alerts) return repo.alerts === 'everything';
  const isOwn =
    repo.origin === 'added' || repo.fullName.startsWith(`${login}/`);
  return reach === 'all' || (type === 'newItem' && isOwn);
}
