import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Coverable } from '../../platform/coverable';
import { stylesHook } from '../../shared/theme';
import { useAttempt, useSnapshot, useTracker } from '../../shared/tracker';
import { Divider } from './Divider';
import { fitsTwoPanes, usableRatio } from './paneWidths';

interface Props {
  width: number;
  list: ReactNode;
  detail: ReactNode;
  /** The list is folded away, or in one pane covered by an item. */
  listHidden: boolean;
}

/**
 * Side by side in a wide window, and the detail over the list in a narrow one.
 * Both are one tree with other styles, so a resize or a fold unmounts nothing.
 */
export function SplitView({ width, list, detail, listHidden }: Props) {
  const styles = useStyles();
  const tracker = useTracker();
  const attempt = useAttempt();
  const twoPanes = fitsTwoPanes(width);
  const sideBySide = twoPanes && !listHidden;
  const saved = useSnapshot(({ settings }) => settings.splitRatio);
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const ratio = usableRatio(unsaved ?? saved, width);
  const listWidth = twoPanes ? Math.round(ratio * width) : width;

  const save = async (wanted: number) => {
    const splitRatio = usableRatio(wanted, width);
    setUnsaved(splitRatio);
    await attempt(tracker.updateSettings({ splitRatio }));
    setUnsaved(latest => (latest === splitRatio ? null : latest));
  };

  // A provider in each pane gives it only the insets that it touches.
  return (
    <View style={styles.window}>
      <Coverable covered={listHidden} style={{ width: listWidth }}>
        <SafeAreaProvider>{list}</SafeAreaProvider>
      </Coverable>
      <View
        style={
          sideBySide
            ? styles.beside
            : [StyleSheet.absoluteFill, !listHidden && styles.absent]
        }
      >
        <SafeAreaProvider>{detail}</SafeAreaProvider>
      </View>
      {sideBySide && (
        <Divider
          ratio={ratio}
          windowWidth={width}
          onMove={setUnsaved}
          onSettle={save}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  beside: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  absent: { pointerEvents: 'none' },
}));
