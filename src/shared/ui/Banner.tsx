import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { radius, space, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props extends ViewProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon,
  action,
  onDismiss,
  style,
  children,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? title : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
      {...rest}
    >
      <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="tab">{title}</Text>
        {!!message && <Text variant="caption">{message}</Text>}
        {children}
      </View>
      {action && (
        <Touchable
          feedback="shrink"
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="tab" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
  edge: { width: 6, alignSelf: 'stretch' },
  words: { flex: 1, gap: 2, paddingVertical: space.sm },
  action: { maxWidth: '35%', paddingHorizontal: space.xs },
});
