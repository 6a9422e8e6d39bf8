import type { ProblemKind } from '../../core/model/problem';
import { t } from '../../i18n';

export const problemText = (kind: ProblemKind) => t(`problems.${kind}`);
