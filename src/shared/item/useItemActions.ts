import { useMemo } from 'react';
import type { ItemKey } from '../../core/model/item';
import { t } from '../../i18n';
import { useAttempt, useTracker } from '../tracker';
import { useToast } from '../ui';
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
    };
  }, [tracker, attempt, toast]);
}
