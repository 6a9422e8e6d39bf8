import { useTranslation } from '../../../i18n';
import { useAttempt } from '../../../shared/tracker';
import { ActionSheet, useToast } from '../../../shared/ui';
import type { Remedy } from '../remedies';

interface Props {
  remedies: Remedy[];
  visible: boolean;
  onClose: () => void;
}

export function FewerSheet({ remedies, ...sheet }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();

  async function choose({ apply }: Remedy) {
    const undo = await apply();
    toast({
      message: t('alerts.fewer.saved'),
      action: { label: t('common.undo'), onPress: () => attempt(undo()) },
    });
  }

  return (
    <ActionSheet
      {...sheet}
      title={t('alerts.fewer.title')}
      message={remedies.length === 0 ? t('alerts.fewer.already') : undefined}
      actions={remedies.map(remedy => ({
        label: remedy.label,
        onPress: () => attempt(choose(remedy)),
      }))}
    />
  );
}
