import { StyleSheet, View } from 'react-native';
import { PRESET_NAMES, presetOf, PRESETS } from '../../../core/alerts';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';
import { SectionCard, SheetOption } from '../../../shared/ui';

export function PresetsCard() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const current = useSnapshot(({ settings }) => presetOf(settings));
  const title = t('alerts.presets.title');
  return (
    <SectionCard
      padded
      icon="notifications"
      title={title}
      help={t(current ? 'alerts.presets.help' : 'alerts.presets.custom')}
    >
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {PRESET_NAMES.map(name => (
          <SheetOption
            key={name}
            label={t(`alerts.presets.${name}.label`)}
            help={t(`alerts.presets.${name}.help`)}
            selected={name === current}
            onPress={() => attempt(tracker.updateSettings(PRESETS[name]))}
          />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.xs } });
