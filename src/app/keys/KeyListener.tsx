import { useIsFocused } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n';
import { keyboard } from '../../platform/keyboard';
import type { KeyPress } from '../../platform/keyboardTypes';
import {
  SHORTCUT_NAMES,
  SHORTCUTS,
  useShortcuts,
  type ShortcutName,
} from '../../shared/keys';
import { useSetting } from '../../shared/tracker';
import { closeSheets, isSheetOpen, useToastAction } from '../../shared/ui';
import { keyReader } from './keyReader';
import { useShortcutQueue } from './useShortcutQueue';

/** Each key once. Only a shortcut's first has a title, and none of a sequence, which an iPad cannot list. */
const keysOf = (names: ShortcutName[]) =>
  uniqBy(
    names.flatMap(name => {
      const { keys } = SHORTCUTS[name];
      return keys
        .flatMap(sequence => sequence.split(' '))
        .map(key => ({
          key,
          title: key === keys[0] ? t(`keys.names.${name}`) : '',
        }));
    }),
    ({ key }) => key,
  );

/** Passes the hardware keyboard's presses to the components that handle them. */
export function KeyListener() {
  const [enabled] = useSetting('keyboardShortcuts');
  const allKeys = useIsFocused() && enabled;
  const enqueue = useShortcutQueue();
  useShortcuts({ undo: useToastAction() });

  const press = useEffectEvent((name: ShortcutName, repeated: boolean) => {
    if (name !== 'close' || repeated) return enqueue(name, repeated);
    if (isSheetOpen()) {
      if (keyboard.escapeClosesModals) return false;
      closeSheets();
    } else if (keyboard.isTyping()) {
      Keyboard.dismiss();
    } else {
      return enqueue(name, repeated);
    }
    return true;
  });

  useEffect(() => {
    const read = keyReader();
    const onPress = ({ key, repeated }: KeyPress) => {
      const name = key === 'escape' || !keyboard.isTyping() ? read(key) : null;
      return !!name && press(name, repeated);
    };
    return keyboard.listen(
      keysOf(allKeys ? SHORTCUT_NAMES : ['close']),
      onPress,
    );
  }, [allKeys]);

  return null;
}
