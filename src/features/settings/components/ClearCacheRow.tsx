import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { ConfirmPrompt, LinkRow, useToast } from '../../../shared/ui';

export function ClearCacheRow() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const toast = useToast();
  const [asking, setAsking] = useState(false);

  async function clear() {
    setAsking(false);
    await tracker.clearCache();
    toast({ message: t('settings.clearCache.done') });
  }

  return (
    <>
      <LinkRow
        icon="delete"
        cue={null}
        label={t('settings.clearCache.label')}
        onPress={() => setAsking(true)}
      />
      <ConfirmPrompt
        visible={asking}
        title={t('settings.clearCache.title')}
        message={t('settings.clearCache.message')}
        confirmLabel={t('settings.clearCache.label')}
        onClose={() => setAsking(false)}
        onConfirm={() => attempt(clear())}
      />
    </>
  );
}
