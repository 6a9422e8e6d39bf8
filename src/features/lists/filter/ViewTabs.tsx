import { View } from 'react-native';
import type { Kind } from '../../../core/model/item';
import { withView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { viewName } from '../../../i18n/viewName';
import { useUpdateList } from '../../../shared/listState';
import { stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { IconButton, Segments } from '../../../shared/ui';
import { SaveViewSheet } from './SaveViewSheet';
import { useSubjectSheet } from './useSubjectSheet';
import { useViewCounts } from './useViewCounts';

interface Props {
  kind: Kind;
  viewId: string;
  /** Whether the list shows something that the view does not. */
  edited: boolean;
}

export function ViewTabs({ kind, viewId, edited }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const update = useUpdateList();
  const views = useSnapshot(({ settings }) => settings.savedViews);
  const counts = useViewCounts(kind, views);
  const [saving, save] = useSubjectSheet();
  const open = (id: string) => update(kind, last => withView(last, id));

  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <Segments
          label={t('filter.views.title')}
          options={views.map((view, at) => ({
            value: view.id,
            label: viewName(view),
            count: counts[at],
            testID: `view:${view.id}`,
          }))}
          value={viewId}
          onChange={open}
        />
      </View>
      <View style={styles.end}>
        <IconButton
          icon="bookmark-add"
          label={t('filter.views.add')}
          tone={edited ? 'accent' : 'quiet'}
          size={20}
          onPress={() => save()}
        />
      </View>
      {saving && (
        <SaveViewSheet key={saving.key} kind={kind} {...saving.sheet} />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  tabs: { flex: 1 },
  end: {
    justifyContent: 'center',
    paddingRight: 2,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
