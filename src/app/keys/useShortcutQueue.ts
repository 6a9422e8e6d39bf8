import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useReducer,
  useRef,
} from 'react';
import { keyboard } from '../../platform/keyboard';
import {
  handlerOf,
  SHORTCUTS,
  type HandlerName,
  type ShortcutName,
} from '../../shared/keys';
import { isSheetOpen } from '../../shared/ui';

const isBlocked = () => keyboard.isTyping() || isSheetOpen();

/**
 * Runs each shortcut once the one before has been saved and drawn, so that quick presses act
 * as slow ones would. The function that it gives says whether the key was used.
 */
export function useShortcutQueue() {
  const queue = useRef<HandlerName[]>([]);
  const [finished, finish] = useReducer((count: number) => count + 1, 0);
  const drawn = useDeferredValue(finished);

  function runFirst() {
    const [name] = queue.current;
    if (!name) return;
    const run = async () => isBlocked() || handlerOf(name)?.();
    void run().finally(finish);
  }

  const runNext = useEffectEvent(() => {
    queue.current.shift();
    runFirst();
  });
  useEffect(() => runNext(), [drawn]);

  return (name: ShortcutName, repeated: boolean) => {
    const { repeats, needsList } = SHORTCUTS[name];
    const idle = queue.current.length === 0;
    if (isBlocked() || (idle && !handlerOf(name))) return false;
    // Repeats that piled up would go on after the key was let go.
    if (repeated && !(repeats && idle)) return true;
    if (needsList && handlerOf('showList')) queue.current.push('showList');
    queue.current.push(name);
    if (idle) runFirst();
    return true;
  };
}
