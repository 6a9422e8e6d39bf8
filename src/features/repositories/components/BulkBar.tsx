import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../../core/model/item';
import type { Repository } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { Button, ConfirmPrompt, Text } from '../../../shared/ui';
import { VisibilityPicker, type Picked } from './VisibilityPicker';

/** Counts the results and sets them all at once. It waits for Apply, because that overwrites many choices. */
export function BulkBar({ results }: { results: readonly Repository[] }) {
  const { t } = useTranslation();
  const { repos } = useTracker();
  const attempt = useAttempt();
  const [choosing, setChoosing] = useState(false);
  const [picked, setPicked] = useState<Picked>({});
  const count = results.length;

  async function apply() {
    setChoosing(false);
    for (const kind of KINDS) {
      const visibility = picked[kind];
      if (visibility) {
        await repos.setVisibility(results, kind, visibility);
      }
    }
  }

  return (
    <View style={styles.bar}>
      <Text role="status" variant="meta" tone="quiet" style={styles.count}>
        {t('repositories.count', { count })}
      </Text>
      <Button
        variant="bare"
        label={t('repositories.bulk.open')}
        disabled={count === 0}
        onPress={() => {
          setPicked({});
          setChoosing(true);
        }}
      />
      <ConfirmPrompt
        visible={choosing}
        title={t('repositories.bulk.title', { count })}
        message={t('repositories.bulk.message')}
        confirmLabel={t('repositories.bulk.apply')}
        onClose={() => setChoosing(false)}
        onConfirm={() => attempt(apply())}
      >
        <VisibilityPicker
          value={picked}
          onPick={(kind, visibility) =>
            setPicked({ ...picked, [kind]: visibility })
          }
        />
      </ConfirmPrompt>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
});
