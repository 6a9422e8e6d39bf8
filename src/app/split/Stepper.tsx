import { useMemo, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Item } from '../../core/model/item';
import { useTranslation } from '../../i18n';
import { useOpenItem, type Visit } from '../../shared/navigation';
import { radius, space, stylesHook } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';
import { neighbours } from './neighbours';

const STEPS = [
  { name: 'previous', icon: 'keyboard-arrow-up' },
  { name: 'next', icon: 'keyboard-arrow-down' },
  { name: 'nextUnread', icon: 'keyboard-double-arrow-down' },
] as const;

interface Props {
  visit: Visit;
  order: readonly Item[];
}

/** Walks through the list without going back to it. */
export function Stepper({ visit, order }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpenItem();
  const [opening, setOpening] = useState({ visit, order });
  if (opening.visit.id !== visit.id) {
    setOpening({ visit, order });
  }
  const targets = useMemo(
    () => neighbours(visit.key, opening.order, order),
    [visit.key, opening.order, order],
  );

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      {STEPS.map(({ name, icon }) => {
        const target = targets[name];
        const tone = name === 'nextUnread' && target ? 'accent' : 'text';
        return (
          <Touchable
            key={name}
            disabled={!target}
            repeatable
            onPress={() => target && open(target)}
            style={styles.step}
          >
            <Icon name={icon} tone={tone} />
            <Text
              variant="tab"
              tone={tone}
              numberOfLines={1}
              style={styles.label}
            >
              {t(`shell.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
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
}));
