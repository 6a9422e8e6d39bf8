import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import type { Ask } from './useQuestion';

/**
 * Asks before any way of leaving loses what was typed. Returns the way to leave once it is saved.
 * The question says that nothing has been saved, so a save that is under way is cancelled first.
 */
export function useDiscardGuard(
  dirty: boolean,
  ask: Ask,
  cancelSave: () => void,
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    cancelSave();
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
    // A tapped notification can cover the screen during a slow save.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
