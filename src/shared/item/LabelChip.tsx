import { View } from 'react-native';
import type { Label } from '../../core/model/item';
import { useTranslation } from '../../i18n';
import { radius, stylesHook, useTheme } from '../theme';
import { Chip, Touchable } from '../ui';
import { withEmoji } from '../../core/text';
import { labelPaint } from './labelPaint';
import { useRowSettings, type RowSettings } from './useRowSettings';

export type LabelFilter = (name: string, mode: 'include' | 'exclude') => void;

interface FaceProps {
  label: Label;
  look: RowSettings['labelStyle'];
  greyed?: boolean;
  testID?: string;
}

export function LabelFace({ label, look, greyed, testID }: FaceProps) {
  const theme = useTheme();
  const styles = useStyles();
  const dotted = look === 'dot' && !greyed;
  return (
    <Chip
      testID={testID}
      label={withEmoji(label.name)}
      paint={greyed ? undefined : labelPaint(label.color, look, theme)}
      leading={
        dotted && (
          <View style={[styles.dot, { backgroundColor: `#${label.color}` }]} />
        )
      }
    />
  );
}

interface Props {
  label: Label;
  /** Called with `include` for a tap and `exclude` for a long press. */
  onFilter?: LabelFilter;
}

export function LabelChip({ label, onFilter }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelStyle } = useRowSettings();
  const face = (
    <LabelFace label={label} look={labelStyle} testID={`label:${label.name}`} />
  );
  if (!onFilter) {
    return face;
  }
  const exclude = () => onFilter(label.name, 'exclude');
  return (
    <Touchable
      feedback="shrink"
      accessibilityHint={t('lists.labels.hint')}
      accessibilityActions={[
        { name: 'longpress', label: t('lists.labels.exclude') },
      ]}
      onAccessibilityAction={exclude}
      onPress={() => onFilter(label.name, 'include')}
      onLongPress={exclude}
      style={styles.target}
    >
      {face}
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  target: { flexShrink: 1, maxWidth: '100%' },
  dot: {
    width: 9,
    height: 9,
    borderWidth: 0.5,
    borderColor: colors.quiet,
    borderRadius: radius.pill,
  },
}));
