import { useState } from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

export type { SheetProps };

/** A screen holds many sheets, so each costs nothing until it is first opened. */
export function Sheet(props: SheetProps) {
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened && <SheetModal {...props} />;
}
