import { useMemo } from 'react';
import type { ItemKey, Kind } from '../../core/model/item';
import type { SnoozeEnd } from '../../core/model/mark';
import { withLabel } from '../../core/query';
import { withEmoji } from '../../core/text';
import { t } from '../../i18n';
import { useUpdateList } from '../listState';
import { useAttempt, useTracker } from '../tracker';
import { useToast } from '../ui';
import { withoutOwner } from './facts';
import type { LabelFilter } from './LabelChip';
import { useOnSetAside } from './setAside';
import { snoozeText } from './snoozeText';

type Undo = () => Promise<unknown>;
type Keys = readonly ItemKey[];

/** What the user can do to items. Each action saves, then offers Undo. */
export function useItemActions() {
  const tracker = useTracker();
  const attempt = useAttempt();
  const toast = useToast();
  const updateList = useUpdateList();
  const onSetAside = useOnSetAside();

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

    /** Lets the screen go on to the next item, and come back on Undo. */
    function setAside(keys: Keys, on: boolean, saving: Promise<Undo>) {
      const comeBack = on ? onSetAside(keys) : undefined;
      return saving.then(undo => () => undo().then(comeBack));
    }

    /** "Muted: app #12", or "Muted: 3 items". */
    function naming(keys: Keys, result: string) {
      const only = keys.length === 1 && tracker.item(keys[0] ?? '');
      const subject = only
        ? `${withoutOwner(only.repo.fullName)} #${only.row.number}`
        : t('lists.items', { count: keys.length });
      return t('lists.results.named', { result, subject });
    }

    return {
      markRead: (keys: Keys) =>
        offerUndo(items.markRead(keys), naming(keys, t('lists.results.read'))),
      markUnread: (keys: Keys) =>
        offerUndo(
          items.markUnread(keys),
          naming(keys, t('lists.results.unread')),
        ),
      setDone: (keys: Keys, done: boolean) =>
        offerUndo(
          setAside(keys, done, items.setDone(keys, done)),
          naming(keys, t(`lists.results.${done ? 'done' : 'notDone'}`)),
        ),
      setStarred: (keys: Keys, starred: boolean) =>
        offerUndo(
          items.setStarred(keys, starred),
          naming(keys, t(`lists.results.${starred ? 'starred' : 'unstarred'}`)),
        ),
      setMuted: (keys: Keys, muted: boolean) =>
        offerUndo(
          setAside(keys, muted, items.setMuted(keys, muted)),
          naming(keys, t(`lists.results.${muted ? 'muted' : 'unmuted'}`)),
        ),
      snooze: (keys: Keys, until: SnoozeEnd | null) =>
        offerUndo(
          setAside(keys, until !== null, items.snooze(keys, until)),
          naming(
            keys,
            until === null
              ? t('lists.results.woken')
              : snoozeText(until, tracker.now()),
          ),
        ),
      async filterByLabel(
        kind: Kind,
        ...[name, mode]: Parameters<LabelFilter>
      ) {
        const before = updateList(kind, state => ({
          ...state,
          query: withLabel(state.query, name, mode === 'exclude'),
        }));
        if (!before) return;
        const undo = async () =>
          updateList(kind, state => ({ ...state, query: before.query }));
        await offerUndo(
          Promise.resolve(undo),
          t(`lists.results.${mode}`, { name: withEmoji(name) }),
        );
      },
    };
  }, [tracker, attempt, toast, updateList, onSetAside]);
}
