import { useCallback } from 'react';
import type { Item } from '../../../core/model/item';
import { t } from '../../../i18n';
import { hasUnread, useItemActions } from '../../../shared/item';
import { useToast } from '../../../shared/ui';

export function useMarkAllRead() {
  const { markRead } = useItemActions();
  const toast = useToast();
  return useCallback(
    (items: readonly Item[]) => {
      const keys = items.filter(hasUnread).map(item => item.key);
      if (keys.length > 0) {
        markRead(keys);
      } else {
        toast({ message: t('lists.results.nothingUnread') });
      }
    },
    [markRead, toast],
  );
}
