import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { ItemKey } from '../../../core/model/item';

/** Null unless rows are being selected. */
type SelectedKeys = ReadonlySet<ItemKey> | null;

const KeysContext = createContext<SelectedKeys>(null);
const SetKeysContext = createContext<Dispatch<SetStateAction<SelectedKeys>>>(
  () => {},
);

export function Selection({ children }: { children: ReactNode }) {
  const [keys, setKeys] = useState<SelectedKeys>(null);
  return (
    <SetKeysContext value={setKeys}>
      <KeysContext value={keys}>{children}</KeysContext>
    </SetKeysContext>
  );
}

export const useSelection = () => useContext(KeysContext);
export const useSetSelection = () => useContext(SetKeysContext);

export function withToggled(keys: SelectedKeys, key: ItemKey) {
  const next = new Set(keys);
  if (!next.delete(key)) next.add(key);
  return next;
}
