import { useState } from 'react';

/** A sheet about one thing. It keeps its subject while it slides away, and `key` starts it afresh on each opening. */
export function useSubjectSheet<Subject>() {
  const [opened, setOpened] = useState<{ subject: Subject; key: number }>();
  const [visible, setVisible] = useState(false);
  const open = (subject: Subject) => {
    setOpened({ subject, key: (opened?.key ?? 0) + 1 });
    setVisible(true);
  };
  const sheet = { visible, onClose: () => setVisible(false) };
  return [opened && { ...opened, sheet }, open] as const;
}
