import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { radius, size, space, stylesHook, useTheme } from '../theme';
import { Button } from './Button';
import { acceptTap } from './doubleTap';
import { useClosable } from './openSheets';
import { Text } from './Text';
import { CurrentToast } from './Toast';
import { SheetParent, useSheetTurn } from './useSheetTurn';

export interface SheetProps {
  visible: boolean;
  /** Called for the last button, the scrim, Escape and Android's Back. */
  onClose: () => void;
  title: string;
  message?: string;
  /** The last button; "Cancel" unless given. */
  closeLabel?: string;
  /** Stays in view between the title and the content. */
  header?: ReactNode;
  /** Stays in view above the last button. */
  footer?: ReactNode;
  /** False for content that scrolls itself. */
  scroll?: boolean;
  testID?: string;
  children?: ReactNode;
}

const ENTER_MS = 200;
const EXIT_MS = 140;

export function SheetModal({
  visible,
  onClose,
  title,
  message,
  closeLabel,
  header,
  footer,
  scroll = true,
  testID,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const turn = useSheetTurn(visible);
  useClosable(visible, onClose);
  const clearance = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const content = (
    <>
      {!!message && <Text tone="quiet">{message}</Text>}
      {children}
    </>
  );

  return (
    <Modal
      isVisible={turn.onScreen}
      aria-label={title}
      onModalHide={turn.onHidden}
      onBackButtonPress={onClose}
      // Not a button, so that a keyboard or a screen reader never lands on it.
      customBackdrop={
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => acceptTap(event) && onClose()}
        />
      }
      backdropOpacity={scheme === 'dark' ? 0.65 : 0.45}
      animationIn="fadeInUp"
      animationOut="fadeOutDown"
      animationInTiming={ENTER_MS}
      animationOutTiming={EXIT_MS}
      backdropTransitionInTiming={ENTER_MS}
      backdropTransitionOutTiming={EXIT_MS}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}
    >
      <SheetParent value={turn.asParent}>
        <KeyboardAvoidingView behavior="padding" style={styles.stage}>
          <View style={[styles.stage, styles.inset, clearance]}>
            <View
              style={styles.panel}
              testID={testID}
              onAccessibilityEscape={onClose}
            >
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {header}
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  style={styles.body}
                  contentContainerStyle={styles.content}
                >
                  {content}
                </ScrollView>
              ) : (
                <View style={[styles.body, styles.content]}>{content}</View>
              )}
              {footer}
              <Button
                variant="outlined"
                label={closeLabel ?? t('common.cancel')}
                onPress={onClose}
              />
            </View>
            {turn.inFront && <CurrentToast />}
          </View>
        </KeyboardAvoidingView>
      </SheetParent>
    </Modal>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Reversed, so that the keyboard's focus starts in the sheet and not on the Undo of a toast above it.
  inset: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readable,
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.xs },
}));
