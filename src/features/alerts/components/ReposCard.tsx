import { useState } from 'react';
import { repoKey, type Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { RepoAlertsChoice, SettingSwitch } from '../../../shared/settings';
import { useSnapshot } from '../../../shared/tracker';
import { LinkRow, SectionCard, Sheet } from '../../../shared/ui';
import { RepoPickerSheet } from './RepoPickerSheet';

export function ReposCard() {
  const { t } = useTranslation();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const repositories = useSnapshot(snapshot => snapshot.repositories);
  const [sheet, setSheet] = useState<'picker' | 'choice'>();
  const [editedKey, setEditedKey] = useState<string>();
  const edited = repositories.find(repo => repoKey(repo) === editedKey);

  const serverOf = ({ serverId }: Repository) =>
    servers.length > 1
      ? servers.find(({ id }) => id === serverId)?.label
      : undefined;
  function edit(repo: Repository) {
    setEditedKey(repoKey(repo));
    setSheet('choice');
  }

  return (
    <SectionCard
      icon="folder"
      title={t('alerts.repos.title')}
      help={t('alerts.repos.help')}
    >
      <SettingSwitch
        setting="alertOwnRepos"
        label={t('alerts.repos.own')}
        help={t('alerts.repos.ownHelp')}
      />
      {repositories.map(
        repo =>
          repo.alerts && (
            <LinkRow
              key={repoKey(repo)}
              label={repo.fullName}
              help={serverOf(repo)}
              value={t(`alerts.repos.choices.${repo.alerts}`)}
              cue="unfold-more"
              onPress={() => edit(repo)}
            />
          ),
      )}
      <LinkRow
        icon="add"
        label={t('alerts.repos.choose')}
        onPress={() => setSheet('picker')}
      />
      <RepoPickerSheet
        visible={sheet === 'picker'}
        repositories={repositories}
        helpFor={serverOf}
        onPick={edit}
        onClose={() => setSheet(undefined)}
      />
      {edited && (
        <Sheet
          visible={sheet === 'choice'}
          title={edited.fullName}
          closeLabel={t('common.done')}
          onClose={() => setSheet(undefined)}
        >
          <RepoAlertsChoice repo={edited} />
        </Sheet>
      )}
    </SectionCard>
  );
}
