import { useTranslation } from '../../i18n';
import { Chip, Icon } from '../ui';
import { markLooks, type Mark } from './marks';

interface Props {
  mark: Mark;
  greyed?: boolean;
  /** Draws the icon alone, and only speaks the words. */
  brief?: boolean;
}

export function MarkChip({ mark, greyed, brief }: Props) {
  const { t } = useTranslation();
  const { icon } = markLooks[mark];
  const tone = greyed ? 'quiet' : markLooks[mark].tone;
  const label = t(`lists.marks.${mark}`);
  return brief ? (
    <Icon name={icon} size={15} tone={tone} label={label} />
  ) : (
    <Chip icon={icon} tone={tone} label={label} />
  );
}
