import { useCallback } from 'react';
import { t } from '../../i18n';
import { openLink } from '../../platform/links';
import { useToast } from '../ui';

export function useOpenOnWeb() {
  const toast = useToast();
  return useCallback(
    async (url: string) => {
      if (!(await openLink(url))) {
        toast({ message: t('item.linkFailed'), tone: 'danger' });
      }
    },
    [toast],
  );
}
