import { StyleSheet, View } from 'react-native';
import {
  hasValue,
  type Facet,
  type FacetChoice,
  type OptionRow,
} from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { FamilyToggle } from '../../../shared/item';
import { radius, space } from '../../../shared/theme';
import { SheetOption, Text } from '../../../shared/ui';
import { optionText } from './wording';

interface Props {
  facet: Facet;
  option: OptionRow;
  choice: FacetChoice;
  onPress: () => void;
  onUnfold: () => void;
}

export function FacetRow({ facet, option, choice, onPress, onUnfold }: Props) {
  const { t } = useTranslation();
  const { value, color, members } = option;
  const size = members && t('filter.family.size', { count: members.length });
  return (
    <View style={[styles.row, option.inFamily && styles.member]}>
      <SheetOption
        role="checkbox"
        label={optionText(facet, option)}
        help={
          hasValue(choice.excluded, value) ? t('filter.picker.excluded') : size
        }
        selected={hasValue(choice.values, value)}
        testID={`option:${value}`}
        style={styles.option}
        leading={
          !!color && (
            <View style={[styles.dot, { backgroundColor: `#${color}` }]} />
          )
        }
        trailing={
          <Text variant="meta" tone="quiet">
            {option.count}
          </Text>
        }
        onPress={onPress}
      />
      <FamilyToggle option={option} onPress={onUnfold} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  member: { paddingLeft: space.lg },
  option: { flex: 1 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
});
