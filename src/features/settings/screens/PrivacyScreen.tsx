import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Page, SectionCard, Text } from '../../../shared/ui';

const SECTIONS = [
  ['collected', 'shield'],
  ['tokens', 'key'],
  ['stored', 'folder'],
  ['contacted', 'dns'],
  ['outside', 'notifications'],
  ['deleting', 'delete'],
] as const;

/** The privacy policy. It is built in, so reading it contacts nobody. docs/privacy.md must say the same. */
export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.pages.Privacy')} onBack={navigation.goBack}>
      {SECTIONS.map(([name, icon]) => (
        <SectionCard
          key={name}
          padded
          icon={icon}
          title={t(`settings.privacy.${name}.title`)}
        >
          <Text selectable>{t(`settings.privacy.${name}.text`)}</Text>
        </SectionCard>
      ))}
    </Page>
  );
}
