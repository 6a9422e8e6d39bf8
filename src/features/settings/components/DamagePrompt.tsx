import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';
import { Banner, Sheet } from '../../../shared/ui';
import { damageText } from '../damageText';

/** Tells the user, once, which of their choices could not be read. */
export function DamagePrompt() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const damage = useSnapshot(snapshot => snapshot.damage);
  const repositories = useSnapshot(snapshot => snapshot.repositories);
  // It closes even if storage fails.
  const [visible, setVisible] = useState(true);
  const lines = uniq(damage.map(one => damageText(one, repositories)));

  return (
    <Sheet
      visible={visible}
      title={t('data.damage.title')}
      message={t('data.damage.message')}
      closeLabel={t('data.close')}
      onClose={() => {
        setVisible(false);
        void attempt(tracker.dismissDamage());
      }}
    >
      {lines.map(line => (
        <Banner key={line} tone="warning" title={line} />
      ))}
    </Sheet>
  );
}
