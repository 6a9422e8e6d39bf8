import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { KINDS } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useShortcuts } from '../../../shared/keys';
import { radius, space, stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { CountBadge, Icon, Text, Touchable } from '../../../shared/ui';
import { useCountsReady } from '../hooks/useCountsReady';

const icons = {
  pr: { resting: 'merge', chosen: 'merge-filled' },
  issue: { resting: 'adjust', chosen: 'adjust-filled' },
} as const;

export function KindTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unread, turns } = useSnapshot(({ totals }) => totals);
  const counted = useCountsReady();
  useShortcuts({
    pulls: () => navigation.navigate('pr'),
    issues: () => navigation.navigate('issue'),
    otherTab: () => navigation.navigate(state.index === 0 ? 'issue' : 'pr'),
  });
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {KINDS.map((kind, index) => {
        const chosen = state.index === index;
        const tone = chosen ? 'accent' : 'quiet';
        const count = counted ? unread[kind] : 0;
        const waiting = counted ? turns[kind] : 0;
        const hint = [
          waiting > 0 && t('lists.yourTurn', { count: waiting }),
          count > 0 && t('lists.unread', { count }),
        ]
          .filter(Boolean)
          .join(', ');
        const choose = () => {
          // A press on the chosen tab scrolls its list to the top.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          navigation.navigate(kind);
        };
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={chosen}
            accessibilityHint={hint}
            onPress={choose}
            style={styles.tab}
          >
            <Icon
              name={icons[kind][chosen ? 'chosen' : 'resting']}
              size={23}
              tone={tone}
            />
            <View style={styles.name}>
              {waiting > 0 && (
                <View testID={`tab-turn:${kind}`} style={styles.turn} />
              )}
              <Text variant="chip" tone={tone} numberOfLines={1}>
                {t(`lists.kinds.${kind}`)}
              </Text>
            </View>
            <View style={[styles.pill, chosen && styles.chosen]} />
            <CountBadge
              aria-hidden
              count={count}
              testID={`tab-badge:${kind}`}
              style={styles.badge}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: 3,
  },
  name: { flexDirection: 'row', alignItems: 'center' },
  turn: {
    position: 'absolute',
    left: -11,
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  pill: { width: 16, height: 3, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 11 },
}));
