import type { HardwareKeyboard } from './keyboardTypes';

/** Keys that the focused control may have its own use for. */
const CONTROL_KEYS = [' ', 'Enter', 'Home', 'End'];

function nameOf({ key, code, shiftKey }: KeyboardEvent) {
  const isOtherAlphabet = /^\p{L}$/u.test(key) && !/[a-z]/i.test(key);
  const name = key === ' ' || isOtherAlphabet ? code.replace('Key', '') : key;
  const prefix = shiftKey && /^[a-z]/i.test(name) ? 'shift+' : '';
  return prefix + name.toLowerCase();
}

export const keyboard: HardwareKeyboard = {
  listen(keys, onPress) {
    // A click leaves the focus on a row. Space should then scroll the item, not press that row again.
    let idleFocus: Element | null = null;
    const noteIdleFocus = () => {
      idleFocus = document.activeElement;
    };

    function onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Tab') idleFocus = null;
      // Autofill sends events that name no key.
      if (!event.key || event.isComposing) return;
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const { activeElement, body } = document;
      const onControl = activeElement !== body && activeElement !== idleFocus;
      if (onControl && CONTROL_KEYS.includes(event.key)) return;
      const key = nameOf(event);
      if (
        keys.some(wanted => wanted.key === key) &&
        onPress({ key, repeated: event.repeat })
      ) {
        event.preventDefault();
        event.stopPropagation();
        noteIdleFocus();
      }
    }

    const listening = new AbortController();
    // React Native for Web stops a key at the field or the button that it reaches.
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('pointerup', noteIdleFocus, options);
    return () => listening.abort();
  },
  isTyping: () =>
    !!document.activeElement?.matches('input:not([type=checkbox]), textarea'),
  escapeClosesModals: true,
};
