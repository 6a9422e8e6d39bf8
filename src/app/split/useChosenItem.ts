import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ItemKey } from '../../core/model/item';
import type { OnSetAside } from '../../shared/item';
import { useShortcuts } from '../../shared/keys';
import { visitTo, type Visit } from '../../shared/navigation';
import { useTracker } from '../../shared/tracker';
import { ListCursor } from './ListCursor';

/**
 * The item that is open or, while none is, the row that the keys have highlighted,
 * and the ways from it to another.
 */
export function useChosenItem(
  trail: Visit[],
  setTrail: (trail: Visit[]) => void,
  twoPanes: boolean,
) {
  const tracker = useTracker();
  const [cursor] = useState(() => new ListCursor());
  const [highlighted, highlight] = useState<ItemKey | null>(null);
  const [opened] = trail;
  if (opened && highlighted && highlighted !== opened.key) highlight(null);

  // Every row holds `open` and `goOn`, which therefore must not change with the item.
  const latest = useRef({ trail, highlighted, twoPanes });
  useLayoutEffect(() => {
    latest.current = { trail, highlighted, twoPanes };
  });
  useLayoutEffect(
    () => cursor.moveTo(opened?.key ?? highlighted),
    [cursor, opened, highlighted],
  );

  const open = useCallback(
    (key: ItemKey | null) => {
      Keyboard.dismiss();
      setTrail(key ? [visitTo(key)] : []);
      highlight(null);
    },
    [setTrail],
  );

  const goOn = useCallback(
    (keys: readonly ItemKey[], byKey = false): ReturnType<OnSetAside> => {
      const now = latest.current;
      const [visit, linked] = now.trail;
      const from = visit?.key ?? now.highlighted;
      if (!from || linked || !keys.includes(from)) return undefined;
      const wanted = {
        always: true,
        never: false,
        auto: now.twoPanes || byKey,
      };
      if (visit && !wanted[tracker.snapshot().settings.goToNext])
        return undefined;
      const choose = visit ? open : highlight;
      choose(cursor.neighbours().nextToTriage(keys) ?? null);
      return () => choose(from);
    },
    [cursor, open, tracker],
  );

  const step = (name: 'previous' | 'next' | 'nextUnread') => () => {
    const key = cursor.neighbours()[name];
    if (key) (opened || twoPanes ? open : highlight)(key);
  };
  /** A row that is no longer listed is out of sight, so no key acts on it. */
  const listedRow = () => (cursor.neighbours().listed ? highlighted : null);
  const close = () => {
    setTrail(trail.slice(0, -1));
    if (trail.length <= 1) highlight(opened?.key ?? null);
  };

  useShortcuts({
    previous: step('previous'),
    next: step('next'),
    nextUnread: step('nextUnread'),
    open: opened
      ? undefined
      : () => open(listedRow() ?? cursor.neighbours().next ?? null),
    close,
  });

  return {
    cursor,
    key: trail.at(-1)?.key ?? highlighted,
    item: () => tracker.item(trail.at(-1)?.key ?? listedRow() ?? ''),
    open,
    goOn,
  };
}
