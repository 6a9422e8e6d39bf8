import { useEffect, useState } from 'react';

/** A closed sheet has slid away by then. */
const GONE_AFTER_MS = 600;

/** A sheet about one thing, which is mounted only while it can be seen. `key` starts it afresh on each opening. */
export function useSubjectSheet<Subject = void>() {
  const [opened, setOpened] = useState<{ subject: Subject; key: number }>();
  const [visible, setVisible] = useState(false);

  useEffect(() => {
    if (visible || !opened) return;
    const timer = setTimeout(() => setOpened(undefined), GONE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [visible, opened]);

  const open = (subject: Subject) => {
    setOpened(last => ({ subject, key: (last?.key ?? 0) + 1 }));
    setVisible(true);
  };
  const sheet = { visible, onClose: () => setVisible(false) };
  return [opened && { ...opened, sheet }, open] as const;
}
