import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { serverName, type Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import {
  FailureBanner,
  HostFields,
  ServerTextField,
  TokenField,
  TokenLink,
} from '../../../shared/serverForm';
import { space } from '../../../shared/theme';
import { problemText, useSnapshot } from '../../../shared/tracker';
import {
  Banner,
  Button,
  Card,
  LinkRow,
  Page,
  SectionCard,
  SwitchRow,
} from '../../../shared/ui';
import { useServerEditor } from '../hooks/useServerEditor';
import { tokenProblem } from '../tokenProblem';
import { TeamsCard } from './TeamsCard';

export function ServerEditor({ server }: { server: Server | undefined }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const lost = useSnapshot(({ statuses }) =>
    server ? tokenProblem(server, statuses[server.id]) : null,
  );
  const { form, failure, busy, prompt, test, save, remove } = useServerEditor(
    server,
    lost !== null,
  );

  return (
    <Page
      title={t(server ? 'servers.edit' : 'servers.add')}
      subtitle={server && serverName(server)}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureBanner failure={failure} />
          <View style={styles.buttons}>
            <Button
              variant="outlined"
              label={t('servers.test')}
              busy={busy === 'test'}
              onPress={test}
              style={styles.button}
            />
            <Button
              label={t('common.save')}
              busy={busy === 'save'}
              onPress={save}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      {lost && (
        <Banner
          tone="warning"
          icon="key"
          title={problemText(lost)}
          message={t('servers.status.needsToken')}
        />
      )}
      <Card style={styles.fields}>
        <ServerTextField
          form={form}
          name="label"
          label={t('servers.form.label')}
          help={t('servers.form.labelHelp')}
          autoCapitalize="sentences"
          maxLength={60}
        />
        <HostFields form={form} />
        <TokenField
          form={form}
          help={server && !lost ? t('servers.form.keepToken') : undefined}
          onSubmit={save}
        />
        <TokenLink form={form} />
      </Card>
      <SectionCard>
        <Controller
          control={form.control}
          name="enabled"
          render={({ field }) => (
            <SwitchRow
              label={t('servers.form.enabled')}
              help={t('servers.form.enabledHelp')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </SectionCard>
      {server && <TeamsCard server={server} />}
      {server && (
        <SectionCard>
          <LinkRow
            danger
            icon="delete"
            cue={null}
            label={t('common.delete')}
            onPress={() => remove(server)}
          />
        </SectionCard>
      )}
      {prompt}
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.gutter },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
