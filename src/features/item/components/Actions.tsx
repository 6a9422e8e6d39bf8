import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { SnoozeSheet, useItemActions } from '../../../shared/item';
import { space } from '../../../shared/theme';
import { Pill } from '../../../shared/ui';

interface Props {
  item: Item;
  onMarkAllRead: () => void;
}

export function Actions({ item, onMarkAllRead }: Props) {
  const { t } = useTranslation();
  const { setMuted, snooze } = useItemActions();
  const [snoozing, setSnoozing] = useState(false);
  const keys = [item.key];
  const snoozed = item.snoozedUntil !== null;
  return (
    <View style={styles.pills}>
      <Pill
        icon={item.muted ? 'notifications' : 'notifications-off'}
        label={t(item.muted ? 'lists.actions.unmute' : 'lists.actions.mute')}
        selected={item.muted}
        onPress={() => setMuted(keys, !item.muted)}
      />
      <Pill
        icon="snooze"
        label={t('lists.actions.snooze')}
        selected={snoozed}
        onPress={() => setSnoozing(true)}
      />
      <Pill
        icon="done-all"
        label={t('item.markAllRead')}
        onPress={onMarkAllRead}
      />
      <SnoozeSheet
        visible={snoozing}
        items={[item]}
        onClose={() => setSnoozing(false)}
        onSnooze={until => snooze(keys, until)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
