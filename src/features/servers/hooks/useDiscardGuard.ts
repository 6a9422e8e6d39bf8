import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import type { Ask } from './useQuestion';

/** Asks before any way of leaving loses what was typed. Returns the way to leave once it is saved. */
export function useDiscardGuard(dirty: boolean, ask: Ask) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await ask({
        title: t('servers.discard.title'),
        message: t('servers.discard.message'),
        confirmLabel: t('servers.discard.confirm'),
        closeLabel: t('servers.discard.cancel'),
        danger: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    saved.current = true;
    // A slow save can end after the user has gone elsewhere.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
