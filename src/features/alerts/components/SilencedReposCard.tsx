import { useState } from 'react';
import { repoKey, type Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { useSnapshot } from '../../../shared/tracker';
import {
  IconButton,
  LinkRow,
  SearchField,
  SectionCard,
  Sheet,
  SheetOption,
  Text,
} from '../../../shared/ui';
import { useNameList } from '../hooks/useNameList';

const MOST_OFFERED = 40;

export function SilencedReposCard() {
  const { t } = useTranslation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const repositories = useSnapshot(snapshot => snapshot.repositories);
  const [silenced, silence] = useNameList('silencedRepos');
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');

  const isSilenced = (repo: Repository) => silenced.includes(repoKey(repo));
  const serverOf = ({ serverId }: Repository) =>
    servers.length > 1
      ? servers.find(({ id }) => id === serverId)?.label
      : undefined;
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
    <SectionCard
      icon="notifications-off"
      title={t('alerts.repos.title')}
      help={t('alerts.repos.help')}
    >
      {repositories.filter(isSilenced).map(repo => (
        <LinkRow
          key={repoKey(repo)}
          icon="folder"
          label={repo.fullName}
          help={serverOf(repo)}
          trailing={
            <IconButton
              icon="close"
              size={18}
              label={t('alerts.repos.restore', { name: repo.fullName })}
              onPress={() => silence([repoKey(repo)], false)}
            />
          }
        />
      ))}
      <LinkRow
        icon="add"
        label={t('alerts.repos.choose')}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('alerts.repos.title')}
        closeLabel={t('common.done')}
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
            role="checkbox"
            label={repo.fullName}
            help={serverOf(repo)}
            selected={isSilenced(repo)}
            onPress={() => silence([repoKey(repo)], !isSilenced(repo))}
          />
        ))}
        {unlisted > 0 && (
          <Text variant="caption" tone="quiet">
            {t('alerts.repos.more', { count: unlisted })}
          </Text>
        )}
      </Sheet>
    </SectionCard>
  );
}
