import { visibilityOf, type Repository } from '../../core/model/repository';
import { useSnapshot } from '../../shared/tracker';

/** What is listed of a repository. For one that is not watched, that can be less than what is stored. */
export function useVisibility(repo: Repository) {
  const syncInvolved = useSnapshot(({ settings }) => settings.syncInvolved);
  return {
    pr: visibilityOf({ repo, kind: 'pr' }, { syncInvolved }),
    issue: visibilityOf({ repo, kind: 'issue' }, { syncInvolved }),
  };
}
