import { useMemo } from 'react';
import { webUrlOf, type Item } from '../../core/model/item';
import { t } from '../../i18n';
import { copyText } from '../../platform/clipboard';
import { shareLink } from '../../platform/share';
import { useOpenOnWeb } from '../navigation';
import { useToast } from '../ui';

/** What the user can do with an item's web address. */
export function useItemLinks() {
  const toast = useToast();
  const openOnWeb = useOpenOnWeb();

  return useMemo(() => {
    async function copyLink(item: Item) {
      toast(
        (await copyText(webUrlOf(item)))
          ? { message: t('lists.results.copied') }
          : { message: t('lists.results.notCopied'), tone: 'danger' },
      );
    }
    return {
      openOnWeb: (item: Item) => openOnWeb(webUrlOf(item)),
      copyLink,
      async share(item: Item) {
        if (!(await shareLink(webUrlOf(item), item.row.title)))
          await copyLink(item);
      },
    };
  }, [toast, openOnWeb]);
}
