import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTranslation } from '../src/i18n';
import { Themed } from '../src/shared/theme';
import { Page, StateCard } from '../src/shared/ui';

/** What a second tab shows. It reads no stored data, so it takes the system's theme and language. */
export function OpenElsewhere() {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <Themed mode="system" accent="blue">
        <Page layout="centred">
          <StateCard
            icon="open-in-new"
            title={t('shell.openElsewhere.title')}
            message={t('shell.openElsewhere.message')}
            action={{
              label: t('common.retry'),
              onPress: () => location.reload(),
            }}
          />
        </Page>
      </Themed>
    </SafeAreaProvider>
  );
}
