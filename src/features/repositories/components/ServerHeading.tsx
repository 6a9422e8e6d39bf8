import { View } from 'react-native';
import { serverName, type Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Banner, Chip, Text } from '../../../shared/ui';

interface Props {
  server: Server;
  count: number;
}

/** Heads a server's repositories, and says why some may be missing. */
export function ServerHeading({ server, count }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = useSnapshot(({ statuses }) => statuses[server.id]?.watchListGap);
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Text role="heading" aria-level={2} variant="tab" style={styles.name}>
          {serverName(server)}
        </Text>
        {!server.enabled && <Chip label={t('servers.status.disabled')} />}
        <Text variant="meta" tone="quiet">
          {count}
        </Text>
      </View>
      {gap && (
        <Banner
          tone="warning"
          title={t(`notices.gaps.${gap}.title`)}
          message={t(`notices.gaps.${gap}.help`)}
        />
      )}
      {!gap && count === 0 && (
        <Text variant="caption" tone="quiet">
          {t('repositories.none')}
        </Text>
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  heading: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
}));
