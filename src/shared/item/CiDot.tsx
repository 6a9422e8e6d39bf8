import type { CiState } from '../../core/model/item';
import { t } from '../../i18n';
import { Icon } from '../ui';

const looks = {
  success: { name: 'check-circle-filled', tone: 'success' },
  pending: { name: 'schedule', tone: 'warning' },
  failure: { name: 'cancel-filled', tone: 'danger' },
} as const;

interface Props {
  state: CiState;
  testID?: string;
}

/** Each state has a shape of its own, as well as a colour. */
export const CiDot = ({ state, testID = 'status-dot' }: Props) => (
  <Icon
    size={16}
    {...looks[state]}
    label={t(`lists.ci.${state}`)}
    testID={testID}
  />
);
