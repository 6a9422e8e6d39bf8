import {
  SUPPLIED_VIEWS,
  type SavedView,
} from '../../../core/model/settings/views';
import { ALL_VIEW, placeView, putView, removeView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { viewName } from '../../../i18n/viewName';
import { Button, Sheet, useToast } from '../../../shared/ui';
import { useSavedViews } from './useSavedViews';
import { useViewForm } from './useViewForm';
import { ViewAlertsSwitch, ViewField } from './ViewFields';

interface Props {
  view: SavedView;
  visible: boolean;
  onClose: () => void;
}

export function EditViewSheet({ view, ...sheet }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [views, changeViews] = useSavedViews();
  const shownName = viewName(view);
  const form = useViewForm(
    { name: shownName, query: view.query, alerts: view.alerts },
    removeView([...views, ...SUPPLIED_VIEWS], view.id),
  );
  // The way back to the whole list always stays.
  const isAll = view.id === ALL_VIEW.id;

  const save = form.handleSubmit(({ name, ...values }) =>
    changeViews(
      // A supplied name that was left alone goes on following the language.
      latest =>
        putView(latest, {
          ...view,
          ...values,
          name: name === shownName ? view.name : name,
        }),
      sheet.onClose,
    ),
  );

  const remove = () => {
    const position = views.findIndex(({ id }) => id === view.id);
    const undo = () => changeViews(latest => placeView(latest, view, position));
    changeViews(
      latest => removeView(latest, view.id),
      () => {
        sheet.onClose();
        toast({
          message: t('filter.views.deleted', { name: shownName }),
          action: { label: t('common.undo'), onPress: undo },
        });
      },
    );
  };

  return (
    <Sheet
      {...sheet}
      title={t('filter.views.edit')}
      footer={
        <Button
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={() => save()}
        />
      }
    >
      <ViewField form={form} name="name" onSubmit={() => save()} />
      {!isAll && <ViewField form={form} name="query" onSubmit={() => save()} />}
      {!isAll && <ViewAlertsSwitch form={form} />}
      {!isAll && (
        <Button
          variant="bare"
          icon="delete"
          label={t('common.delete')}
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
