import { View } from 'react-native';
import { hostOf } from '../../../core/github/hosts';
import { isPaused, serverName, type Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { dateTime, relativeTime, useNow } from '../../../shared/item';
import { radius, space, stylesHook } from '../../../shared/theme';
import { problemText, useSnapshot } from '../../../shared/tracker';
import { Chip, Icon, IconTile, Text, Touchable } from '../../../shared/ui';
import { tokenProblem } from '../tokenProblem';

interface Props {
  server: Server;
  onPress: () => void;
}

const PAUSES = ['pausedUntil', 'restPausedUntil'] as const;

export function ServerCard({ server, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const status = useSnapshot(({ statuses }) => statuses[server.id]);
  const pause = PAUSES.find(field => isPaused(status?.[field], now));
  const error = tokenProblem(server, status) ?? status?.lastError?.kind;
  const host = hostOf(server);
  const count = useSnapshot(
    ({ repositories }) =>
      repositories.filter(repo => repo.serverId === server.id).length,
  );
  const holds = t('repositories.count', { count });

  return (
    <Touchable
      testID={`server:${server.label}`}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile name="dns" tone={server.enabled ? 'accent' : 'quiet'} />
      <View style={styles.words}>
        <Text variant="title">{serverName(server)}</Text>
        <Text variant="meta" tone="quiet">
          {host === server.label ? holds : `${host} · ${holds}`}
        </Text>
        <Text variant="caption" tone="quiet">
          {status?.lastSyncAt
            ? t('servers.status.lastSynced', {
                time: relativeTime(status.lastSyncAt, now),
              })
            : t('servers.status.neverSynced')}
        </Text>
        {pause && (
          <Text variant="meta" tone="warning">
            {t(`servers.status.${pause}`, {
              time: dateTime(status?.[pause] ?? now, now),
            })}
          </Text>
        )}
        {error && (
          <Text variant="meta" tone="danger">
            {problemText(error)}
          </Text>
        )}
        {!server.enabled && <Chip label={t('servers.status.disabled')} />}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
