import type { ProblemKind } from '../../core/model/problem';
import { t } from '../../i18n';
import { problemText } from '../tracker';
import { Banner } from '../ui';

/** A token that was just typed is "rejected"; only one that used to work is "invalid or expired". */
function wording(kind: ProblemKind) {
  switch (kind) {
    case 'tokenRejected':
      return {
        title: t('servers.failure.rejected'),
        message: t('servers.failure.rejectedHelp'),
      };
    case 'unreachable':
    case 'timeout':
      return {
        title: t('servers.failure.unreachable'),
        message: t('servers.failure.unreachableHelp'),
      };
    case 'notGitHub':
    case 'notFound':
    case 'moved':
      return {
        title: t('servers.failure.unreachable'),
        message: t('servers.failure.notGitHubHelp'),
      };
    default:
      return { title: problemText(kind) };
  }
}

export function FailureBanner({ failure }: { failure: ProblemKind | null }) {
  return failure && <Banner tone="danger" icon="error" {...wording(failure)} />;
}
