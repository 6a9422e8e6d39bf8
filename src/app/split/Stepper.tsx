import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

/** At this text size or above, the three names no longer fit side by side on a phone. */
const ICONS_ONLY_SCALE = 1.5;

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
  const { fontScale } = useWindowDimensions();
  const label = t(`shell.${name}`);
  const go = () => {
    const key = target();
    if (key) open(key);
  };
  return (
    <Touchable
      aria-label={label}
      disabled={!possible}
      repeatable
      onPress={go}
      style={styles.step}
    >
      <Icon name={icon} tone={tone} />
      {(fontScale < ICONS_ONLY_SCALE || name === 'nextUnread') && (
        <Text variant="tab" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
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
