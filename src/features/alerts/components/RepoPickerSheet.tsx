import { useState } from 'react';
import { repoKey, type Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { SearchField, Sheet, SheetOption, Text } from '../../../shared/ui';

const MOST_OFFERED = 40;

interface Props {
  visible: boolean;
  repositories: readonly Repository[];
  helpFor: (repo: Repository) => string | undefined;
  onPick: (repo: Repository) => void;
  onClose: () => void;
}

export function RepoPickerSheet({
  repositories,
  helpFor,
  onPick,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const sought = search.trim().toLowerCase();
  const matches = repositories
    .map(repo => ({ repo, name: repo.fullName.toLowerCase() }))
    // A pasted address holds the name.
    .filter(
      ({ name }) => name.includes(sought) || `${sought}/`.includes(`/${name}/`),
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  const unlisted = matches.length - MOST_OFFERED;

  return (
    <Sheet
      {...sheet}
      title={t('alerts.repos.choose')}
      message={matches.length === 0 ? t('alerts.repos.noMatch') : undefined}
      header={
        <SearchField
          label={t('alerts.repos.search')}
          placeholder={t('alerts.repos.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      {matches.slice(0, MOST_OFFERED).map(({ repo }) => (
        <SheetOption
          key={repoKey(repo)}
          label={repo.fullName}
          help={helpFor(repo)}
          onPress={() => onPick(repo)}
        />
      ))}
      {unlisted > 0 && (
        <Text variant="caption" tone="quiet">
          {t('alerts.repos.more', { count: unlisted })}
        </Text>
      )}
    </Sheet>
  );
}
