import { useState } from 'react';
import type { Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { RepoAlertsChoice } from '../../../shared/settings';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { ConfirmPrompt, Sheet, SheetOption } from '../../../shared/ui';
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
  // A watched one would only come back; it is hidden instead.
  const removable = repo.origin === 'added' || repo.missing !== null;

  return (
    <>
      <Sheet
        visible={visible}
        title={repo.fullName}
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
          value={repo.visibility}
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
