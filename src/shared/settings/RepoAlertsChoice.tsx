import { StyleSheet, View } from 'react-native';
import type { Repository } from '../../core/model/repository';
import { useTranslation } from '../../i18n';
import { space } from '../theme';
import { useAttempt, useTracker } from '../tracker';
import { Pill, Text } from '../ui';

const CHOICES = [undefined, 'everything', 'nothing'] as const;

export function RepoAlertsChoice({ repo }: { repo: Repository }) {
  const { t } = useTranslation();
  const { repos } = useTracker();
  const attempt = useAttempt();
  const title = t('alerts.repos.alerts');
  return (
    <View style={styles.block}>
      <Text variant="meta" aria-hidden>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {CHOICES.map(choice => (
          <Pill
            key={choice ?? 'default'}
            role="radio"
            label={t(`alerts.repos.choices.${choice ?? 'default'}`)}
            // Phones do not speak the name of a group.
            accessibilityHint={title}
            selected={repo.alerts === choice}
            onPress={() => attempt(repos.setAlerts([repo], choice))}
            style={styles.choice}
          />
        ))}
      </View>
      <Text variant="caption" tone="quiet">
        {t(`alerts.repos.means.${repo.alerts ?? 'default'}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  choice: { flexGrow: 1 },
});
