import { StyleSheet, View } from 'react-native';
import { serverName, type Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { SheetOption } from '../../../shared/ui';

interface Props {
  servers: readonly Server[];
  value: string | undefined;
  onChange: (serverId: string) => void;
}

export function ServerPicker({ servers, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('repositories.add.server')}
      style={styles.choices}
    >
      {servers.map(server => (
        <SheetOption
          key={server.id}
          icon="dns"
          label={serverName(server)}
          selected={server.id === value}
          onPress={() => onChange(server.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs, paddingBottom: space.xs },
});
