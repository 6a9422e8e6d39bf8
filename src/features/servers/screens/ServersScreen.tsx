import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useSnapshot } from '../../../shared/tracker';
import { Button, Page } from '../../../shared/ui';
import { ServerCard } from '../components/ServerCard';

export function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const { t } = useTranslation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  return (
    <Page title={t('servers.title')} onBack={navigation.goBack}>
      {servers.map(server => (
        <ServerCard
          key={server.id}
          server={server}
          onPress={() =>
            navigation.navigate('ServerEdit', { serverId: server.id })
          }
        />
      ))}
      <Button
        variant="outlined"
        icon="add"
        label={t('servers.add')}
        onPress={() => navigation.navigate('ServerEdit', {})}
      />
    </Page>
  );
}
