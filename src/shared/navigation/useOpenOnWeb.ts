import { t } from '../../i18n';
import { openLink } from '../../platform/links';
import { useToast } from '../ui';

export function useOpenOnWeb() {
  const toast = useToast();
  return async (url: string) => {
    if (!(await openLink(url))) {
      toast({ message: t('item.linkFailed'), tone: 'danger' });
    }
  };
}
