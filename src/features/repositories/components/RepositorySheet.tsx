import { useState } from 'react';
import {
  isWatchedOrAdded,
  type Repository,
} from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { RepoAlertsChoice } from '../../../shared/settings';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';
import { ConfirmPrompt, Sheet, SheetOption } from '../../../shared/ui';
import { useVisibility } from '../useVisibility';
import { VisibilityPicker } from './VisibilityPicker';

interface Props {
  repo: Repository;
  visible: boolean;
  onClose: () => void;
}

export function RepositorySheet({ repo, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { repos } = useTracker();
  const attempt = useAttempt();
  const [removing, setRemoving] = useState(false);
  const shown = useVisibility(repo);
  const searchOn = useSnapshot(({ settings }) => settings.syncInvolved);
  const note = isWatchedOrAdded(repo)
    ? undefined
    : searchOn
      ? 'found'
      : 'searchOff';
  // A watched one would only come back; it is hidden instead.
  const removable = repo.origin === 'added' || repo.missing !== null;

  return (
    <>
      <Sheet
        visible={visible}
        title={repo.fullName}
        message={note && t(`repositories.notWatched.${note}`)}
        closeLabel={t('common.done')}
        onClose={onClose}
        footer={
          removable && (
            <SheetOption
              danger
              icon="delete"
              label={t('repositories.remove.open')}
              onPress={() => {
                onClose();
                setRemoving(true);
              }}
            />
          )
        }
      >
        <VisibilityPicker
          value={shown}
          unavailable={note === 'searchOff' ? 'mine' : undefined}
          onPick={(kind, visibility) =>
            attempt(repos.setVisibility([repo], kind, visibility))
          }
        />
        <RepoAlertsChoice repo={repo} />
      </Sheet>
      <ConfirmPrompt
        danger
        visible={removing}
        title={t('repositories.remove.title', { name: repo.fullName })}
        message={t('repositories.remove.message')}
        confirmLabel={t('common.remove')}
        onClose={() => setRemoving(false)}
        onConfirm={() => {
          setRemoving(false);
          attempt(repos.remove([repo]));
        }}
      />
    </>
  );
}
