import type { ProblemKind } from '../../core/model/problem';
import { t } from '../../i18n';
import { problemText } from '../tracker';
import { Banner } from '../ui';

interface Props {
  failure: { kind: ProblemKind; retry: () => void } | null;
}

/** These would fail again with the same input. */
const NEEDS_OTHER_INPUT: ProblemKind[] = ['tokenRejected', 'duplicateAccount'];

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
    case 'serverError':
      return {
        title: problemText(kind),
        message: t('servers.failure.serverErrorHelp'),
      };
    default:
      return { title: problemText(kind) };
  }
}

export function FailureBanner({ failure }: Props) {
  if (!failure) {
    return null;
  }
  const { kind, retry } = failure;
  const action = NEEDS_OTHER_INPUT.includes(kind)
    ? undefined
    : { label: t('common.retry'), onPress: retry };
  return <Banner tone="danger" action={action} {...wording(kind)} />;
}
