import { StyleSheet, Text } from 'react-native';
import type { Label } from '../../core/model/item';
import { useTranslation } from '../../i18n';
import { fonts, radius, typeScale, useTheme } from '../theme';
import { Touchable } from '../ui';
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

/** One native view, since a list draws many. */
export function LabelFace({ label, look, greyed, testID }: FaceProps) {
  const theme = useTheme();
  const { quiet, quietTint } = theme.colors;
  const { ground, ink, border } = greyed
    ? { ground: quietTint, ink: quiet, border: quietTint }
    : labelPaint(label.color, look, theme);
  return (
    <Text
      testID={testID}
      numberOfLines={1}
      style={[
        styles.face,
        { backgroundColor: ground, borderColor: border, color: ink },
      ]}
    >
      {look === 'dot' && !greyed && (
        <Text aria-hidden style={{ color: `#${label.color}` }}>
          {'● '}
        </Text>
      )}
      {withEmoji(label.name)}
    </Text>
  );
}

interface Props {
  label: Label;
  /** Called with `include` for a tap and `exclude` for a long press. */
  onFilter?: LabelFilter;
}

export function LabelChip({ label, onFilter }: Props) {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: '100%' },
  face: {
    ...typeScale.chip,
    ...fonts.semiBold,
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 6,
    lineHeight: 16,
    textAlign: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
