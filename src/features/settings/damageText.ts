import type { Damage } from '../../core/model/damage';
import { repoKey, type Repository } from '../../core/model/repository';
import { alertSettings } from '../../core/model/settings/alerts';
import { displaySettings } from '../../core/model/settings/display';
import { viewSettings } from '../../core/model/settings/views';
import { t } from '../../i18n';

function pageOf(setting: string) {
  if (setting in alertSettings) return t('settings.pages.Notifications');
  if (setting in displaySettings || setting in viewSettings)
    return t('settings.lists.title');
  return t(`settings.${setting === 'language' ? 'app' : 'sources'}.title`);
}

/** Says what was lost. */
export function damageText(
  { choice, subject: name = '' }: Damage,
  repositories: readonly Repository[],
) {
  if (choice === 'savedView')
    return name
      ? t('data.damage.savedView', { name })
      : t('data.damage.unnamedView');
  if (choice === 'setting')
    return name === 'privateServers'
      ? t('data.damage.privateServers')
      : t('data.damage.setting', { name, page: pageOf(name) });
  const repo = repositories.find(one => repoKey(one) === name);
  // Until a sync has read a lost name again, the id stands in for it.
  const isNamed = repo && repo.fullName !== repo.id;
  return t(`data.damage.${choice}`, {
    name: isNamed ? repo.fullName : t('data.damage.unnamedRepository'),
  });
}
