import { View } from 'react-native';
import type { CiState } from '../../core/model/item';
import { useTranslation } from '../../i18n';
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
export function CiDot({ state, testID = 'status-dot' }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`lists.ci.${state}`)}
      testID={testID}
    >
      <Icon size={17} {...looks[state]} />
    </View>
  );
}
