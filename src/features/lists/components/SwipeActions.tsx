import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import type { RowAction } from './RowMenus';

interface Props {
  /** None until the row moves. The tray keeps its width, which a swipe measures as it starts. */
  actions: readonly RowAction[];
  onChosen: () => void;
}

export function SwipeActions({ actions, onChosen }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.tray}>
      {actions.map(({ name, label, icon, tone, onPress }) => (
        <Touchable
          key={name}
          feedback="shrink"
          style={[styles.action, { backgroundColor: colors[tone] }]}
          onPress={() => {
            onChosen();
            onPress();
          }}
        >
          <Icon name={icon} tone="onStrong" />
          <Text
            variant="chip"
            tone="onStrong"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', width: 228 },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  label: { textAlign: 'center' },
});
