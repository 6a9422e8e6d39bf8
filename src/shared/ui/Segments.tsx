import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { size, space, stylesHook } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count?: number;
  testID?: string;
}

interface Props<Value extends string> {
  /** Spoken name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const spring = { duration: 220, dampingRatio: 0.85 };

/** Underlined tabs. A few share the width; many scroll. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  // A browser reports a tab's new size but not its new place, so places are summed from widths.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const chosen = options.findIndex(option => option.value === value);
  const width = chosen < 0 ? undefined : widths[value];
  const x = options
    .slice(0, Math.max(chosen, 0))
    .reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);
  const noteWidth = (tab: Value, measured: number) =>
    setWidths(known => ({ ...known, [tab]: measured }));

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, x - size.touch) });
  }, [x, width]);

  return (
    <View style={styles.rule}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.tabs, styles.grow]}
        >
          {options.map(option => (
            <Tab
              key={option.value}
              {...option}
              chosen={option.value === value}
              onChoose={onChange}
              onWidth={noteWidth}
            />
          ))}
        </View>
        {!!width && <Underline x={x} width={width} />}
      </ScrollView>
    </View>
  );
}

interface TabProps<Value extends string> extends Segment<Value> {
  chosen: boolean;
  onChoose: (value: Value) => void;
  onWidth: (value: Value, width: number) => void;
}

function Tab<Value extends string>({
  value,
  label,
  count,
  testID,
  chosen,
  onChoose,
  onWidth,
}: TabProps<Value>) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      testID={testID}
      style={styles.tab}
      onPress={() => onChoose(value)}
      onLayout={({ nativeEvent }) => onWidth(value, nativeEvent.layout.width)}
    >
      <Text
        variant="tab"
        tone={chosen ? 'text' : 'quiet'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {!!count && (
        <Text variant="caption" tone="quiet">
          {count}
        </Text>
      )}
    </Touchable>
  );
}

function Underline({ x, width }: { x: number; width: number }) {
  const styles = useStyles();
  const place = useAnimatedStyle(
    () => ({
      width: withSpring(width, spring),
      transform: [{ translateX: withSpring(x, spring) }],
    }),
    [x, width],
  );
  return <Animated.View style={[styles.underline, place]} />;
}

const useStyles = stylesHook(({ colors }) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.line },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
  },
  // Leaves the count in view after a long name.
  label: { maxWidth: 180 },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
