import { union } from 'es-toolkit/array';
import { useMemo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../../../core/model/item';
import {
  GROUPINGS,
  SORT_FIELDS,
  type Layout,
  type SavedView,
} from '../../../core/model/settings/views';
import {
  labelOptions,
  layoutOf,
  sortedBy,
  withLayout,
} from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useUpdateList } from '../../../shared/listState';
import { space } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { Sheet, Text } from '../../../shared/ui';
import { PillChoice } from './PillChoice';
import { sortText } from './wording';

function Titled<Value>(props: ComponentProps<typeof PillChoice<Value>>) {
  return (
    <View style={styles.choice}>
      <Text variant="meta" aria-hidden>
        {props.label}
      </Text>
      <PillChoice grid {...props} />
    </View>
  );
}

interface FamilyProps {
  kind: Kind;
  family?: string;
  onChange: (family?: string) => void;
}

function FamilyChoice({ kind, family, onChange }: FamilyProps) {
  const { t } = useTranslation();
  const items = useSnapshot(snapshot => snapshot.items[kind]);
  const found = useMemo(
    () => labelOptions(items).flatMap(each => (each.members ? each.name : [])),
    [items],
  );
  const families = union([undefined, ...found], [family]);
  return (
    families.length > 1 && (
      <Titled
        label={t('filter.family.title')}
        values={families}
        labelOf={name => name ?? t('filter.family.all')}
        value={family}
        onChange={onChange}
      />
    )
  );
}

export interface SortTarget {
  kind: Kind;
  view: SavedView;
  layout: Layout;
}

interface Props extends SortTarget {
  visible: boolean;
  onClose: () => void;
}

/** Sort, direction and grouping. The list behind it follows each tap. */
export function SortSheet({ kind, view, layout, ...sheet }: Props) {
  const { t } = useTranslation();
  const update = useUpdateList();
  const change = (edit: (last: Layout) => Layout) =>
    update(kind, last => withLayout(last, view, edit(layoutOf(last, view))));

  return (
    <Sheet
      {...sheet}
      title={t('filter.sort.title')}
      message={sortText(layout)}
      closeLabel={t('common.done')}
    >
      <Titled
        label={t('filter.sort.by')}
        values={SORT_FIELDS}
        labelOf={field => t(`filter.sort.fields.${field}`)}
        value={layout.field}
        onChange={field => change(last => sortedBy(last, field))}
      />
      <Titled
        label={t('filter.sort.direction')}
        values={[true, false]}
        labelOf={up =>
          t(up ? 'filter.sort.ascending' : 'filter.sort.descending')
        }
        value={layout.ascending}
        onChange={ascending => change(last => ({ ...last, ascending }))}
      />
      <Titled
        label={t('filter.sort.groupBy')}
        values={GROUPINGS}
        labelOf={grouping => t(`filter.sort.groupings.${grouping}`)}
        value={layout.grouping}
        onChange={grouping =>
          change(last => ({ ...last, grouping, family: undefined }))
        }
      />
      {layout.grouping === 'label' && (
        <FamilyChoice
          kind={kind}
          family={layout.family}
          onChange={family => change(last => ({ ...last, family }))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { marginTop: space.xs } });
