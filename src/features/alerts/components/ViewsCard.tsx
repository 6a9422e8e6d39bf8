import { useTranslation } from '../../../i18n';
import { viewName } from '../../../i18n/viewName';
import { useRootNavigation } from '../../../shared/navigation';
import { useSetting } from '../../../shared/tracker';
import { LinkRow, SectionCard } from '../../../shared/ui';

export function ViewsCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [views] = useSetting('savedViews');
  const names = views.filter(({ alerts }) => alerts).map(viewName);
  return (
    <SectionCard
      icon="bookmark"
      title={t('alerts.views.title')}
      help={t('alerts.views.help')}
    >
      <LinkRow
        label={t('alerts.views.choose')}
        help={names.join(t('alerts.list.comma')) || t('alerts.views.none')}
        onPress={() => navigation.navigate('SavedViews')}
      />
    </SectionCard>
  );
}
