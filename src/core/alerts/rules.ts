import type { AlertEvent } from '../model/change';
import type { Item } from '../model/item';
import { repoKey } from '../model/repository';
import { authorFilter, unreadOf } from '../model/rules';
import type { Settings } from '../model/settings';
import type { Reader } from '../store/slot';
import { readFloor } from '../store/slots';
import { marks } from '../store/tables';
import { EVENT_SETTINGS } from './events';
import type { TrackedChange } from './notices';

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

/** Ignoring an author hides what they write. A bot that merges or assigns still alerts. */
const WRITTEN: readonly AlertEvent[] = [
  'comment',
  'mention',
  'newItem',
  'approval',
  'changesRequested',
];

/** Gives the first of the user's own rules that holds a change back, if any does. */
export function userRules(reader: Reader, settings: Settings) {
  const isIgnored = authorFilter(settings);
  const silenced = new Set(settings.silencedRepos);

  return (item: Item) => {
    const { repo, row } = item;
    const floor = readFloor(reader, repo, row.kind);
    const unread = new Set(
      unreadOf(row, marks.get(reader, repo, row), floor).map(({ id }) => id),
    );

    return (change: TrackedChange): Rule | null => {
      const { event, actor, bot } = change;
      const reach = settings[EVENT_SETTINGS[event]];
      if (item.muted) return 'muted';
      if (item.snoozedUntil !== null) return 'snoozed';
      if (silenced.has(repoKey(repo))) return 'repoSilenced';
      if (
        WRITTEN.includes(event) &&
        actor &&
        isIgnored({ author: actor, bot })
      ) {
        return 'ignoredAuthor';
      }
      if (reach === false || reach === 'off') return 'eventOff';
      if (reach === 'involved' && !item.involved) return 'notInvolved';
      const read = change.inComment ? !unread.has(change.id) : change.read;
      return read ? 'read' : null;
    };
  };
}
