import { StyleSheet, View } from 'react-native';
import { KINDS, type Kind } from '../../../core/model/item';
import { VISIBILITIES, type Visibility } from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Pill, Text } from '../../../shared/ui';

export type Picked = Partial<Record<Kind, Visibility>>;

interface Props {
  value: Picked;
  unavailable?: Visibility;
  onPick: (kind: Kind, visibility: Visibility) => void;
}

export function VisibilityPicker({ value, unavailable, onPick }: Props) {
  const { t } = useTranslation();
  return KINDS.map(kind => (
    <View key={kind} style={styles.kind}>
      <Text variant="meta" aria-hidden>
        {t(`lists.kinds.${kind}`)}
      </Text>
      <View
        role="radiogroup"
        aria-label={t(`lists.kinds.${kind}`)}
        style={styles.choices}
      >
        {VISIBILITIES.map(visibility => (
          <Pill
            key={visibility}
            role="radio"
            label={t(`repositories.visibility.${visibility}`)}
            // Phones do not speak the name of a group.
            accessibilityHint={t(`lists.kinds.${kind}`)}
            selected={value[kind] === visibility}
            disabled={visibility === unavailable}
            onPress={() => onPick(kind, visibility)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  kind: { paddingTop: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  choice: { flexGrow: 1 },
});
