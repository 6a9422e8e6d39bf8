import { serverName } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { useSnapshot } from '../../../shared/tracker';
import { SectionCard, SwitchRow } from '../../../shared/ui';
import { useNameList } from '../hooks/useNameList';

export function PrivateServersCard() {
  const { t } = useTranslation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const [concealed, conceal] = useNameList('privateServers');
  return (
    <SectionCard
      icon="visibility-off"
      title={t('alerts.privacy.title')}
      help={t('alerts.privacy.help')}
    >
      {servers.map(server => (
        <SwitchRow
          key={server.id}
          icon="dns"
          label={serverName(server)}
          value={concealed.includes(server.id)}
          onChange={hidden => conceal([server.id], hidden)}
        />
      ))}
    </SectionCard>
  );
}
