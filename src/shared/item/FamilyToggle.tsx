import type { OptionRow } from '../../core/query';
import { useTranslation } from '../../i18n';
import { IconButton } from '../ui';

interface Props {
  option: OptionRow;
  onPress: () => void;
}

/** Unfolds a family of labels. Any other row has none. */
export function FamilyToggle({ option: { name, unfolded }, onPress }: Props) {
  const { t } = useTranslation();
  return (
    unfolded !== undefined && (
      <IconButton
        icon={unfolded ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
        label={t('filter.family.unfold', { name })}
        aria-expanded={unfolded}
        tone="quiet"
        onPress={onPress}
      />
    )
  );
}
