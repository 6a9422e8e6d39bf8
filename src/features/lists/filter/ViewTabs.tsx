import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { currentView, withView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useRootNavigation } from '../../../shared/navigation';
import { stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { IconButton, Segments } from '../../../shared/ui';
import { SaveViewSheet } from './SaveViewSheet';
import type { Controls } from './useListView';
import { useReading } from './useReading';
import { viewName } from './wording';

/** The saved views, each with its unread comments on this tab. */
export function ViewTabs({ controls }: { controls: Controls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { finder, scope, state, update } = controls;
  const views = useSnapshot(({ settings }) => settings.savedViews);
  const countsAreWhole = useSnapshot(({ phase }) => phase === 'ready');
  // Null until the sheet is first wanted, so that typing does not redraw its form.
  const [saving, setSaving] = useState<boolean | null>(null);
  const current = currentView(views, state);
  const [{ counts }] = useReading(
    useCallback(() => finder.countUnread(scope, views), [finder, scope, views]),
  );

  const open = (id: string) => {
    const view = views.find(saved => saved.id === id);
    if (view) {
      update(last => withView(last, view));
    }
  };

  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <Segments
          label={t('filter.views.title')}
          options={views.map((view, at) => ({
            value: view.id,
            label: viewName(view),
            count: countsAreWhole ? counts[at] : 0,
            testID: `view:${view.id}`,
          }))}
          value={current.view?.id ?? ''}
          onChange={open}
        />
      </View>
      <View style={styles.end}>
        <IconButton
          icon="bookmark-add"
          label={t('filter.views.add')}
          tone={current.edited ? 'accent' : 'quiet'}
          size={20}
          onPress={() => setSaving(true)}
        />
      </View>
      {saving !== null && (
        <SaveViewSheet
          visible={saving}
          onClose={() => setSaving(false)}
          state={state}
          onSaved={view => update(last => withView(last, view))}
          onManage={() => navigation.navigate('SavedViews')}
        />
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
