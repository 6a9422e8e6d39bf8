import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { radius, size, space, stylesHook } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { screenTurns, useIsTaken } from './sheetTurns';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  message: string;
  tone?: 'danger';
  action?: Action;
}

const GLANCE_MS = 4000;
/** For a toast that must be read or answered. */
const LINGER_MS = 8000;
const TAB_BAR_CLEARANCE = 72;

const ToastContext = createContext<Toast | undefined>(undefined);
const SetToastContext = createContext<
  ((toast: Toast | undefined) => void) | undefined
>(undefined);

const SetLiftContext = createContext<(height: number) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const [lift, setLift] = useState(0);
  // An open sheet covers the screen, so it shows the toast itself.
  const covered = useIsTaken(screenTurns);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(undefined),
        toast.action || toast.tone ? LINGER_MS : GLANCE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>
        <SetLiftContext value={setLift}>{children}</SetLiftContext>
        <View
          style={[
            styles.dock,
            { bottom: insets.bottom + TAB_BAR_CLEARANCE + lift },
          ]}
        >
          {!covered && <CurrentToast />}
        </View>
      </ToastContext>
    </SetToastContext>
  );
}

/** Holds what stands on top of the tab bar. Toasts rise above it, so that both can be reached. */
export function ToastClearance(props: ViewProps) {
  const setLift = useContext(SetLiftContext);
  useEffect(() => () => setLift(0), [setLift]);
  return (
    <View
      {...props}
      onLayout={event => setLift(event.nativeEvent.layout.height)}
    />
  );
}

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const setToast = useContext(SetToastContext);
  if (!setToast) {
    throw new Error('useToast needs a ToastProvider above it');
  }
  return setToast;
}

/** Returns a function that presses the toast's action, such as Undo, if one is showing. */
export function useToastAction() {
  const action = useContext(ToastContext)?.action;
  const setToast = useContext(SetToastContext);
  return () => {
    if (action) setToast?.(undefined);
    return action?.onPress();
  };
}

export function CurrentToast() {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const setToast = useContext(SetToastContext);
  const pressAction = useToastAction();
  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;
  return (
    <View
      role="alert"
      testID="toast"
      style={[styles.toast, tone && styles[tone]]}
    >
      <Text variant="tab" tone="onStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable feedback="shrink" onPress={pressAction}>
          <Text variant="label" tone="onStrong" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <Touchable
        feedback="shrink"
        aria-label={t('common.closeMessage')}
        onPress={() => setToast?.(undefined)}
        style={styles.close}
      >
        <Icon name="close" size={18} tone="onStrong" />
      </Touchable>
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 480,
    minHeight: size.touch,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  close: { alignItems: 'center' },
  danger: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: space.sm },
  action: { textAlign: 'center', textDecorationLine: 'underline' },
}));
