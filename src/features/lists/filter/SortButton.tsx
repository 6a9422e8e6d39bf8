import { useCallback, useState, type ComponentProps } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  GROUPINGS,
  SORT_FIELDS,
  type Layout,
} from '../../../core/model/settings/views';
import { layoutOf, sortedBy, withLayout } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { IconButton, Sheet, Text } from '../../../shared/ui';
import { PillChoice } from './PillChoice';
import type { Controls } from './useListView';
import { useSlices } from './useSlices';
import { sortText } from './wording';

/** The sheet has slid in by then, and no thumb has reached it yet. */
const PREPARE_AFTER_MS = 200;

function Choice<Value>(props: ComponentProps<typeof PillChoice<Value>>) {
  return (
    <View style={styles.choice}>
      <Text variant="meta" aria-hidden>
        {props.label}
      </Text>
      <PillChoice grid {...props} />
    </View>
  );
}

/** Opens the sheet for sort, direction and grouping. The list behind it follows each tap. */
export function SortButton({ controls }: { controls: Controls }) {
  const { t } = useTranslation();
  const { finder, scope, state, update } = controls;
  const [visible, setVisible] = useState(false);
  const layout = layoutOf(state);
  const change = (part: Partial<Layout>) =>
    update(last => withLayout(last, { ...layoutOf(last), ...part }));

  const prepare = useCallback(
    () => finder.prepareSorting(scope, state.query, layout),
    [finder, scope, state.query, layout],
  );
  useSlices(visible ? prepare : null, PREPARE_AFTER_MS);

  return (
    <>
      <IconButton
        icon="swap-vert"
        label={t('filter.sort.title')}
        onPress={() => {
          Keyboard.dismiss();
          setVisible(true);
        }}
      />
      <Sheet
        visible={visible}
        onClose={() => setVisible(false)}
        title={t('filter.sort.title')}
        message={sortText(layout)}
        closeLabel={t('common.done')}
      >
        <Choice
          label={t('filter.sort.by')}
          values={SORT_FIELDS}
          labelOf={field => t(`filter.sort.fields.${field}`)}
          value={layout.field}
          onChange={field =>
            update(last => withLayout(last, sortedBy(layoutOf(last), field)))
          }
        />
        <Choice
          label={t('filter.sort.direction')}
          values={[true, false]}
          labelOf={up =>
            t(up ? 'filter.sort.ascending' : 'filter.sort.descending')
          }
          value={layout.ascending}
          onChange={ascending => change({ ascending })}
        />
        <Choice
          label={t('filter.sort.groupBy')}
          values={GROUPINGS}
          labelOf={grouping => t(`filter.sort.groupings.${grouping}`)}
          value={layout.grouping}
          onChange={grouping => change({ grouping })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ choice: { marginTop: space.xs } });
