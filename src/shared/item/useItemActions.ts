import { useMemo } from 'react';
import type { ItemKey, Kind } from '../../core/model/item';
import { labelFilterPatch, listKey } from '../../core/query';
import { t } from '../../i18n';
import { useAttempt, useTracker } from '../tracker';
import { useToast } from '../ui';
import { withEmoji } from '../../core/text';
import type { LabelFilter } from './LabelChip';
import { dateTime } from './time';

type Undo = () => Promise<unknown>;

/** What the user can do to items. Each action saves, then offers Undo. */
export function useItemActions() {
  const tracker = useTracker();
  const attempt = useAttempt();
  const toast = useToast();

  return useMemo(() => {
    const { items } = tracker;
    const offerUndo = (saving: Promise<Undo>, message: string) =>
      attempt(
        saving.then(undo =>
          toast({
            message,
            action: { label: t('common.undo'), onPress: () => attempt(undo()) },
          }),
        ),
      );
    return {
      markRead: (keys: ItemKey[]) =>
        offerUndo(
          items.markRead(keys),
          t('lists.done.read', { count: keys.length }),
        ),
      markUnread: (keys: ItemKey[]) =>
        offerUndo(items.markUnread(keys), t('lists.done.unread')),
      setMuted: (keys: ItemKey[], muted: boolean) =>
        offerUndo(
          items.setMuted(keys, muted),
          t(muted ? 'lists.done.muted' : 'lists.done.unmuted'),
        ),
      snooze: (keys: ItemKey[], until: number | null) =>
        offerUndo(
          items.snooze(keys, until),
          until === null
            ? t('lists.done.woken')
            : t('lists.snooze.until', { time: dateTime(until, tracker.now()) }),
        ),
      filterByLabel(kind: Kind, ...[name, mode]: Parameters<LabelFilter>) {
        const list = listKey(kind);
        const { query } = tracker.snapshot().settings[list];
        const undo = () =>
          tracker.updateSettings(now => ({ [list]: { ...now[list], query } }));
        return offerUndo(
          tracker
            .updateSettings(now => labelFilterPatch(now, kind, name, mode))
            .then(() => undo),
          t(`lists.done.${mode}`, { name: withEmoji(name) }),
        );
      },
    };
  }, [tracker, attempt, toast]);
}
