import { View } from 'react-native';
import type { SavedView } from '../../../core/model/settings/views';
import { placeView, putView, viewsToRestore } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { viewName } from '../../../i18n/viewName';
import type { ScreenProps } from '../../../shared/navigation';
import { space, stylesHook } from '../../../shared/theme';
import {
  Button,
  IconButton,
  MoveButtons,
  Page,
  SectionCard,
  Text,
  useToast,
} from '../../../shared/ui';
import { EditViewSheet } from './EditViewSheet';
import { useSavedViews } from './useSavedViews';
import { useSubjectSheet } from './useSubjectSheet';
import { viewSummary } from './wording';

export function SavedViewsScreen({ navigation }: ScreenProps<'SavedViews'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const [views, changeViews] = useSavedViews();
  const [editing, edit] = useSubjectSheet<SavedView>();

  const restore = () =>
    changeViews(
      latest => viewsToRestore(latest).reduce(putView, latest),
      () =>
        toast({
          message: t('filter.views.restored'),
          action: {
            label: t('common.undo'),
            onPress: () => changeViews(() => views),
          },
        }),
    );

  const renderView = (view: SavedView, position: number) => {
    const name = viewName(view);
    const move = (step: number) =>
      changeViews(latest => placeView(latest, view, position + step));
    return (
      <View key={view.id} style={styles.row} testID="saved-view">
        <View style={styles.words}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="quiet" numberOfLines={3}>
            {viewSummary(view)}
          </Text>
        </View>
        <MoveButtons
          name={name}
          position={position}
          count={views.length}
          onMove={move}
        />
        <IconButton
          icon="edit"
          label={t('filter.views.editNamed', { name })}
          tone="accent"
          onPress={() => edit(view)}
        />
      </View>
    );
  };

  return (
    <Page title={t('filter.views.title')} onBack={navigation.goBack}>
      <Text variant="caption" tone="quiet">
        {t('filter.views.help')}
      </Text>
      <SectionCard>{views.map(renderView)}</SectionCard>
      {viewsToRestore(views).length > 0 && (
        <Button
          variant="bare"
          label={t('filter.views.restore')}
          onPress={restore}
        />
      )}
      {editing && (
        <EditViewSheet
          key={editing.key}
          view={editing.subject}
          {...editing.sheet}
        />
      )}
    </Page>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
