import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Banner, Text, Touchable } from '../../../shared/ui';
import type { Fix, Notice } from './notice';
import { messageOf } from './noticesOf';

interface Props {
  notice: Notice;
  onFix: (fix: Fix) => void;
  onDismiss: () => void;
}

export function NoticeBanner({ notice, onFix, onDismiss }: Props) {
  const { t } = useTranslation();
  const { title, tone, fixes, dismissible } = notice;
  const actions = fixes.map(fix => ({
    label: t(`notices.fix.${fix}`),
    onPress: () => onFix(fix),
  }));
  const banner = { testID: 'notice', title, message: messageOf(notice), tone };
  if (!dismissible) {
    return <Banner {...banner} action={actions[0]} />;
  }
  // Several buttons at the side would squeeze the words, so the actions go below them.
  return (
    <Banner {...banner} onDismiss={onDismiss}>
      <View style={styles.below}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} feedback="shrink" onPress={onPress}>
            <Text variant="tab" tone={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginVertical: -10,
  },
});
