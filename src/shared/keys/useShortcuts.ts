import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffectEvent, useLayoutEffect } from 'react';
import type { ShortcutName } from './shortcuts';

/** `showList` has no key: it runs before each shortcut that needs the list. */
export type HandlerName = ShortcutName | 'showList';
/** If it returns a promise, the next key waits for that. */
type Handler = () => unknown;

const finders: ((name: HandlerName) => Handler | undefined)[] = [];

/** Of two components that handle one shortcut, the one that mounted later wins. */
export const handlerOf = (name: HandlerName) =>
  finders.findLast(find => find(name))?.(name);

/** Handles these keyboard shortcuts while the component's screen or tab is in front. */
export function useShortcuts(handlers: { [Name in HandlerName]?: Handler }) {
  const navigation = useContext(NavigationContext);
  const findLatest = useEffectEvent((name: HandlerName) =>
    navigation?.isFocused() ? handlers[name] : undefined,
  );
  useLayoutEffect(() => {
    const find = (name: HandlerName) => findLatest(name);
    finders.push(find);
    return () => {
      finders.splice(finders.indexOf(find), 1);
    };
  }, []);
}
