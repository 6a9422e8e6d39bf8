import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, stylesHook } from '../theme';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends Partial<TopBarProps> {
  children: ReactNode;
  /**
   * - `scroll`: a padded, scrolling column of readable width.
   * - `centred`: the same, in the middle of the screen.
   * - `column`: readable width only, for a child that scrolls itself.
   * - `full`: edge to edge; the child minds the bottom inset.
   */
  layout?: 'scroll' | 'centred' | 'column' | 'full';
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

/** A screen: safe areas, keyboard, and a top bar if it has a title. */
export function Page({
  children,
  layout = 'scroll',
  footer,
  testID,
  title,
  ...bar
}: Props) {
  const styles = useStyles();
  const scrolls = layout === 'scroll' || layout === 'centred';
  const edges = {
    top: title === undefined ? 'additive' : 'off',
    bottom: layout === 'full' ? 'off' : 'additive',
    left: 'additive',
    right: 'additive',
  } as const;
  return (
    <SafeAreaView edges={edges} style={styles.page} testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.full}>
        {title !== undefined && <TopBar title={title} {...bar} />}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.readable,
              styles.padded,
              layout === 'centred' && styles.centred,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.full, layout === 'column' && styles.readable]}>
            {children}
          </View>
        )}
        {!!footer && (
          <View style={[styles.readable, styles.padded]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  full: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  padded: { padding: space.gutter, gap: space.gutter },
  centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 460 },
}));
