import { useTranslation } from '../../i18n';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  position: number;
  count: number;
  onMove: (step: number) => void;
}

/** The arrows that move one of `count` rows up or down. */
export function MoveButtons({ name, position, count, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-upward"
        repeatable
        label={t('common.moveUp', { name })}
        tone="quiet"
        disabled={position === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        repeatable
        label={t('common.moveDown', { name })}
        tone="quiet"
        disabled={position === count - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
