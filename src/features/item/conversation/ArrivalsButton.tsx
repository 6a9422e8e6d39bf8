import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Button } from '../../../shared/ui';

interface Props {
  count: number;
  onPress: () => void;
}

/** Offers the comments that came while the item was open. */
export function ArrivalsButton({ count, onPress }: Props) {
  const { t } = useTranslation();
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <View aria-live="polite" style={[styles.dock, { marginBottom }]}>
      <Button
        icon="arrow-downward"
        label={t('item.arrivals', { count })}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', bottom: space.sm, left: space.gutter },
});
