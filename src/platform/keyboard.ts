import { Platform, TextInput } from 'react-native';
import type { HardwareKeyboard } from './keyboardTypes';
import { NativeKeys } from './specs/NativeKeys';

export const keyboard: HardwareKeyboard = {
  listen(keys, onPress) {
    const presses = NativeKeys.onKey(press => {
      onPress(press);
    });
    NativeKeys.setKeys(keys);
    return () => {
      NativeKeys.setKeys([]);
      presses.remove();
    };
  },
  isTyping: () => !!TextInput.State.currentlyFocusedInput(),
  escapeClosesModals: Platform.OS === 'android',
};
