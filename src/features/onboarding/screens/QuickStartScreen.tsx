import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useImport } from '../../../shared/choices/useImport';
import type { ScreenProps } from '../../../shared/navigation';
import {
  FailureBanner,
  HostFields,
  TokenField,
  TokenLink,
  useServerForm,
} from '../../../shared/serverForm';
import { space } from '../../../shared/theme';
import { useTracker } from '../../../shared/tracker';
import { Button, Card, IconTile, Page, Text } from '../../../shared/ui';
import { Step } from '../components/Step';

/** Shown while there is no server. Saving one replaces it with the lists. */
export function QuickStartScreen({ navigation }: ScreenProps<'QuickStart'>) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const { form, failure, submit } = useServerForm();
  const importing = useImport();
  const connect = submit(input => tracker.servers.add(input));

  return (
    <Page layout="centred" testID="quick-start">
      <Card style={styles.card}>
        <View style={styles.brand}>
          <IconTile name="merge" />
          <Text variant="meta" tone="accent">
            {t('onboarding.title')}
          </Text>
        </View>
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text tone="quiet">{t('onboarding.pitch')}</Text>
      </Card>
      <Card style={[styles.card, styles.steps]}>
        <Step number={1} title={t('onboarding.steps.server')}>
          <HostFields form={form} />
        </Step>
        <Step number={2} title={t('onboarding.steps.create')}>
          <TokenLink form={form} />
        </Step>
        <Step number={3} title={t('onboarding.steps.paste')}>
          <TokenField form={form} onSubmit={connect} />
          <FailureBanner failure={failure} />
          <Button
            label={t('onboarding.connect')}
            busy={form.formState.isSubmitting}
            onPress={connect}
          />
        </Step>
      </Card>
      <Button variant="bare" style={styles.policy} {...importing.control} />
      {importing.prompt}
      <Text variant="caption" tone="quiet" style={styles.note}>
        {t('onboarding.privacy')}
      </Text>
      <Button
        variant="bare"
        label={t('settings.pages.Privacy')}
        style={styles.policy}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  steps: { gap: space.lg },
  note: { textAlign: 'center', paddingHorizontal: space.md },
  policy: { alignSelf: 'center', marginTop: -space.sm },
});
