import { View } from 'react-native';
import type { Section } from '../../../core/model/item';
import { orderedSections } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { stylesHook } from '../../../shared/theme';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { MoveButtons, SectionCard, SwitchRow } from '../../../shared/ui';
import { toggled } from '../toggled';

function moved(stored: readonly Section[], section: Section, step: number) {
  const order = orderedSections(stored);
  const others = order.filter(other => other !== section);
  others.splice(Math.max(order.indexOf(section) + step, 0), 0, section);
  return others;
}

export function SectionsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [hidden] = useSetting('hiddenSections');
  const order = orderedSections(useSetting('sectionOrder')[0]);

  const renderSection = (section: Section, position: number) => {
    const name = t(`filter.sections.${section}`);
    const move = (step: number) =>
      attempt(
        tracker.updateSettings(now => ({
          sectionOrder: moved(now.sectionOrder, section, step),
        })),
      );
    const show = (shown: boolean) =>
      attempt(
        tracker.updateSettings(now => ({
          hiddenSections: toggled(now.hiddenSections, section, !shown),
        })),
      );
    return (
      <View key={section} style={styles.row}>
        <View style={styles.toggle}>
          <SwitchRow
            label={name}
            value={!hidden.includes(section)}
            onChange={show}
          />
        </View>
        <View style={styles.arrows}>
          <MoveButtons
            name={name}
            position={position}
            count={order.length}
            onMove={move}
          />
        </View>
      </View>
    );
  };

  return (
    <SectionCard
      icon="view-list"
      title={t('display.sections.title')}
      help={t('display.sections.help')}
    >
      {order.map(renderSection)}
    </SectionCard>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  toggle: { flex: 1 },
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
