import type { Damage } from '../../core/model/damage';
import { repoKey, type Repository } from '../../core/model/repository';
import { t } from '../../i18n';
import { settingName } from './settingName';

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
      : t('data.damage.setting', { name: settingName(name) });
  const repo = repositories.find(one => repoKey(one) === name);
  // Until a sync has read a lost name again, the id stands in for it.
  const isNamed = repo && repo.fullName !== repo.id;
  return t(`data.damage.${choice}`, {
    name: isNamed ? repo.fullName : t('data.damage.unnamedRepository'),
  });
}
