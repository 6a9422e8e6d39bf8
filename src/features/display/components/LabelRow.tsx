import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { LabelChip } from '../../../shared/item';
import { space, stylesHook } from '../../../shared/theme';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { IconButton, Text } from '../../../shared/ui';
import type { LabelUse } from '../labelUses';
import { toggled } from '../toggled';

export function LabelRow({ use: { key, label, count } }: { use: LabelUse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracker = useTracker();
  const attempt = useAttempt();
  const pinned = useSetting('pinnedLabels')[0].includes(key);
  const hidden = useSetting('hiddenLabels')[0].includes(key);
  const choose = (choice: 'pinned' | 'hidden' | 'neither') =>
    attempt(
      tracker.updateSettings(({ pinnedLabels, hiddenLabels }) => ({
        pinnedLabels: toggled(pinnedLabels, key, choice === 'pinned'),
        hiddenLabels: toggled(hiddenLabels, key, choice === 'hidden'),
      })),
    );
  const { name } = label;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <LabelChip label={label} />
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {[t('display.labels.items', { count }), label.description]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <IconButton
        role="checkbox"
        aria-checked={pinned}
        icon={pinned ? 'keep-filled' : 'keep'}
        tone={pinned ? 'accent' : 'quiet'}
        label={t('display.labels.pin', { name })}
        onPress={() => choose(pinned ? 'neither' : 'pinned')}
      />
      <IconButton
        role="checkbox"
        aria-checked={hidden}
        icon={hidden ? 'visibility-off' : 'visibility'}
        tone={hidden ? 'accent' : 'quiet'}
        label={t('display.labels.hide', { name })}
        onPress={() => choose(hidden ? 'neither' : 'hidden')}
      />
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 3,
    paddingVertical: space.sm,
  },
}));
