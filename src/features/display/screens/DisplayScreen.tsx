import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { SettingChoice, SettingSwitch } from '../../../shared/settings';
import { space } from '../../../shared/theme';
import { useSetting } from '../../../shared/tracker';
import { ChoiceRow, Page, SectionCard } from '../../../shared/ui';
import { SampleRow } from '../components/SampleRow';
import { SectionsCard } from '../components/SectionsCard';
import { SwipesCard } from '../components/SwipesCard';
import { ThemeCard } from '../components/ThemeCard';
import { TriageCard } from '../components/TriageCard';

const switchCards = [
  {
    name: 'basics',
    icon: 'visibility',
    settings: [
      'showLabels',
      'showStatus',
      'showAvatars',
      'showRepository',
      'showOwner',
      'showNumber',
      'showLastEvent',
      'showAuthor',
      'showTime',
    ],
  },
  {
    name: 'facts',
    icon: 'bolt',
    settings: [
      'showTurn',
      'showWaiting',
      'showUnseen',
      'showReviews',
      'showReviewRequest',
      'showConflict',
      'showDraft',
      'showMergeQueue',
      'showCloseReason',
    ],
  },
  {
    name: 'details',
    icon: 'info',
    settings: [
      'showCommentCount',
      'showBranches',
      'showLinesChanged',
      'showMilestone',
      'showAssignees',
      'showServer',
    ],
  },
] as const;

export function DisplayScreen({ navigation }: ScreenProps<'Display'>) {
  const { t } = useTranslation();
  const [titleLines, setTitleLines] = useSetting('titleLines');
  const [compact] = useSetting('compactRows');
  return (
    <Page title={t('display.title')} onBack={navigation.goBack} layout="column">
      <SampleRow />
      <ScrollView contentContainerStyle={styles.cards}>
        <ThemeCard />
        <SectionCard
          icon="density-small"
          title={t('display.layout.title')}
          help={t('display.layout.help')}
        >
          <SettingSwitch
            setting="compactRows"
            label={t('display.compactRows')}
          />
          <ChoiceRow
            label={t('display.titleLines')}
            options={[1, 2, 3].map(count => ({
              value: count,
              label: t('display.lines', { count }),
            }))}
            value={compact ? 1 : titleLines}
            disabled={compact}
            onChange={setTitleLines}
          />
          <SettingChoice
            setting="timeFormat"
            label={t('display.timeFormat.title')}
            labels={{
              relative: t('display.timeFormat.relative'),
              absolute: t('display.timeFormat.absolute'),
            }}
          />
          <SettingChoice
            setting="timeField"
            label={t('display.timeField.title')}
            labels={{
              updated: t('display.timeField.updated'),
              created: t('display.timeField.created'),
            }}
          />
        </SectionCard>
        {switchCards.map(({ name, icon, settings }) => (
          <SectionCard
            key={name}
            icon={icon}
            title={t(`display.${name}.title`)}
            help={t(`display.${name}.help`)}
          >
            {settings.map(setting => (
              <SettingSwitch
                key={setting}
                setting={setting}
                label={t(`display.switches.${setting}`)}
              />
            ))}
          </SectionCard>
        ))}
        <SwipesCard />
        <TriageCard />
        <SectionsCard />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.gutter, gap: space.gutter },
});
