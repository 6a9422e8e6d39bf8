import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Banner, Text, Touchable } from '../../../shared/ui';
import type { Fix, Notice } from './noticesOf';

interface Props {
  notice: Notice;
  onFix: (fix: Fix) => void;
  onDismiss: () => void;
}

export function NoticeBanner({
  notice: { title, message, tone, fix, dismissible },
  onFix,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const action = fix && {
    label: t(`lists.trouble.fix.${fix}`),
    onPress: () => onFix(fix),
  };
  const banner = { testID: 'notice', title, message, tone };
  if (!dismissible) {
    return <Banner {...banner} action={action} />;
  }
  // Two buttons side by side would squeeze the words, so the action goes below them.
  return (
    <Banner {...banner} onDismiss={onDismiss}>
      {action && (
        <Touchable
          feedback="shrink"
          onPress={action.onPress}
          style={styles.below}
        >
          <Text variant="tab" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  below: { alignSelf: 'flex-start', marginVertical: -10 },
});
