import type { Row } from '../../core/model/item';
import type { Turn } from '../../core/model/turn';
import { useTranslation } from '../../i18n';
import { Chip, Icon } from '../ui';
import { markLooks, stateOf, type Mark } from './marks';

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

export const StateChip = ({ row }: { row: Row }) => (
  <MarkChip mark={stateOf(row)} />
);

export const TurnChip = ({ turn }: { turn: Turn }) => <MarkChip mark={turn} />;
