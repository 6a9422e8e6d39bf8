import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useOpenItem } from '../../shared/navigation';
import { radius, space } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';
import type { ListCursor } from './ListCursor';

const STEPS = [
  { name: 'previous', icon: 'keyboard-arrow-up' },
  { name: 'next', icon: 'keyboard-arrow-down' },
  { name: 'nextUnread', icon: 'keyboard-double-arrow-down' },
] as const;

interface Props {
  cursor: ListCursor;
}

/** Walks through the list without going back to it. */
export function Stepper({ cursor }: Props) {
  return STEPS.map(step => <Step key={step.name} {...step} cursor={cursor} />);
}

function Step({ name, icon, cursor }: Props & (typeof STEPS)[number]) {
  const open = useOpenItem();
  const target = () => cursor.neighbours()[name];
  const possible = useSyncExternalStore(cursor.subscribe, () => !!target());
  const tone = name === 'nextUnread' && possible ? 'accent' : 'text';
  const go = () => {
    const key = target();
    if (key) open(key);
  };
  return (
    <Touchable disabled={!possible} repeatable onPress={go} style={styles.step}>
      <Icon name={icon} tone={tone} />
      <Text variant="tab" tone={tone} numberOfLines={1} style={styles.label}>
        {t(`shell.${name}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    maxWidth: 210,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
