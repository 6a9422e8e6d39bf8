import type { Phase } from '../core/model/snapshot';
import { ResetButton } from '../features/settings/components/Reset';
import { useTranslation } from '../i18n';
import { useTracker } from '../shared/tracker';
import { Page, Spinner, StateCard } from '../shared/ui';

/** Stands in for the screens until the stored data can be used. */
export function StartPage({
  phase,
}: {
  phase: Exclude<Phase, 'firstRows' | 'ready'>;
}) {
  const { t } = useTranslation();
  const tracker = useTracker();
  return (
    <Page layout="centred">
      {phase === 'opening' ? (
        <Spinner />
      ) : (
        <StateCard
          kind="error"
          title={t(`shell.${phase}.title`)}
          message={t(`shell.${phase}.message`)}
          action={
            phase === 'unreadable'
              ? { label: t('common.retry'), onPress: () => tracker.open() }
              : undefined
          }
        />
      )}
      {phase !== 'opening' && <ResetButton />}
    </Page>
  );
}
