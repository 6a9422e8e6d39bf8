import { useEffect } from 'react';

const closers = new Set<() => void>();

/** Closes every open sheet and prompt, as Cancel would. */
export const closeSheets = () => closers.forEach(close => close());

export const isSheetOpen = () => closers.size > 0;

export function useClosable(visible: boolean, onClose: () => void) {
  useEffect(() => {
    if (!visible) return undefined;
    closers.add(onClose);
    return () => {
      closers.delete(onClose);
    };
  }, [visible, onClose]);
}
