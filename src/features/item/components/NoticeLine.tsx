import { StyleSheet } from 'react-native';
import { fonts, space, useTheme, type Tone } from '../../../shared/theme';
import { Icon, Text, Touchable, type IconName } from '../../../shared/ui';

interface Props {
  tone: Tone;
  lead: string;
  text: string;
  /** What a tap does, as an icon and its spoken name. */
  icon: IconName;
  action: string;
  onPress: () => void;
}

/** One line that stays in view under the strip. */
export function NoticeLine({ tone, lead, text, icon, action, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.line, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant="caption" numberOfLines={3} style={styles.words}>
        <Text variant="caption" style={fonts.bold}>
          {lead}
        </Text>
        {text}
      </Text>
      <Icon name={icon} tone={tone} size={18} label={action} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 4,
  },
  words: { flex: 1 },
});
