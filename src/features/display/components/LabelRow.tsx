import { View } from 'react-native';
import type { OptionRow } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { FamilyToggle, LabelChip } from '../../../shared/item';
import { space, stylesHook } from '../../../shared/theme';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { IconButton, Text } from '../../../shared/ui';
import { choiceKey } from '../labelChoices';
import { toggled } from '../toggled';

const PLAIN_GREY = 'ededed';

interface Props {
  option: OptionRow;
  onUnfold: () => void;
}

/** A label, or a family of them. */
export function LabelRow({ option, onUnfold }: Props) {
  const { name, members, color = PLAIN_GREY, description = '' } = option;
  const key = choiceKey(option);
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
  return (
    <View style={[styles.row, option.inFamily && styles.member]}>
      <View style={styles.words}>
        {members ? (
          <Text variant="label">{name}</Text>
        ) : (
          <LabelChip label={{ name, color, description }} />
        )}
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {[
            t('lists.items', { count: option.count ?? 0 }),
            members && t('filter.family.size', { count: members.length }),
            description,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <FamilyToggle option={option} onPress={onUnfold} />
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
    minHeight: 64,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  member: { paddingLeft: space.xl },
  words: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 3,
    paddingVertical: space.sm,
  },
}));
