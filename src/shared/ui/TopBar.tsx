import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { useShortcuts } from '../keys';
import { fonts, size, space, stylesHook } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  /** Text, or an element in its place. */
  subtitle?: ReactNode;
  onBack?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

/** Keeps itself clear of the status bar. */
export function TopBar({ title, subtitle, onBack, left, right }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useShortcuts({ close: onBack });
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  // A spacer on the narrower side centres the title, and gives way to a long one.
  const imbalance = rightWidth - leftWidth;
  return (
    <SafeAreaView edges={['top']} style={styles.ground}>
      <View style={styles.bar}>
        <View
          style={styles.side}
          onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}
        >
          {onBack && (
            <IconButton
              icon="arrow-back-ios-new"
              size={20}
              label={t('common.back')}
              repeatable
              onPress={onBack}
            />
          )}
          {left}
        </View>
        <View style={[styles.spacer, { width: Math.max(imbalance, 0) }]} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="label"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text
              variant="chip"
              tone="quiet"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        <View style={[styles.spacer, { width: Math.max(-imbalance, 0) }]} />
        <View
          style={styles.side}
          onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
        >
          {right}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  ground: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.topBar,
    paddingHorizontal: 2,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: size.touch },
  spacer: { flexShrink: 1000 },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { ...fonts.extraBold, maxWidth: '100%' },
  subtitle: { ...fonts.semiBold, maxWidth: '100%' },
}));
