import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from '../../i18n';
import { Page } from './Page';
import { StateCard } from './StateCard';

interface Props {
  /** Offers a way out of a screen that keeps failing. */
  onBack?: () => void;
  /** Draws what is left to try where there is no way back. */
  lastResort?: () => ReactNode;
}

/** Turns a crash while rendering into a page with "Try again". */
export function CrashBoundary({
  resetKey,
  children,
  ...page
}: Props & {
  /** When it changes, the children are tried again. */
  resetKey?: unknown;
  children: ReactNode;
}) {
  return (
    <ErrorBoundary resetKeys={[resetKey]} fallback={<CrashPage {...page} />}>
      {children}
    </ErrorBoundary>
  );
}

function CrashPage({ onBack, lastResort }: Props) {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  return (
    <Page title={t('common.appName')} onBack={onBack} layout="centred">
      <StateCard
        kind="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetBoundary }}
      />
      {!onBack && lastResort?.()}
    </Page>
  );
}
