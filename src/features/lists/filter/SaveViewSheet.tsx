import { partition } from 'es-toolkit/array';
import { useWatch } from 'react-hook-form';
import type { Kind } from '../../../core/model/item';
import { SUPPLIED_VIEWS } from '../../../core/model/settings/views';
import {
  chosenView,
  layoutOf,
  newViewId,
  putView,
  wholeQuery,
  withView,
} from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { useListState, useUpdateList } from '../../../shared/listState';
import { useRootNavigation } from '../../../shared/navigation';
import { Button, Sheet } from '../../../shared/ui';
import { useSavedViews } from './useSavedViews';
import { useViewForm, viewNamed } from './useViewForm';
import { ViewAlertsSwitch, ViewField } from './ViewFields';
import { layoutText } from './wording';

interface Props {
  kind: Kind;
  visible: boolean;
  onClose: () => void;
}

/** Names what the list shows. The name of one of the user's own views replaces that view. */
export function SaveViewSheet({ kind, ...sheet }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const state = useListState(kind);
  const update = useUpdateList();
  const [views, changeViews] = useSavedViews();
  const open = chosenView(views, state.viewId);
  const layout = layoutOf(state, open);
  const [supplied, own] = partition(views, view =>
    SUPPLIED_VIEWS.some(({ id }) => id === view.id),
  );
  const form = useViewForm({ name: '', query: wholeQuery(state, open) }, [
    ...supplied,
    ...SUPPLIED_VIEWS,
  ]);
  const name = useWatch({ control: form.control, name: 'name' });
  const namesake = viewNamed(own, name);

  const save = form.handleSubmit(values => {
    const id = namesake?.id ?? newViewId(views);
    const alerts = values.alerts ?? namesake?.alerts;
    return changeViews(
      latest => putView(latest, { ...values, alerts, id, layout }),
      () => {
        sheet.onClose();
        update(kind, last => ({ ...withView(last, id), query: '' }));
      },
    );
  });

  return (
    <Sheet
      {...sheet}
      title={t('filter.views.add')}
      message={layoutText(layout)}
      footer={
        <Button
          label={t(namesake ? 'filter.views.replace' : 'common.save')}
          busy={form.formState.isSubmitting}
          onPress={() => save()}
        />
      }
    >
      <ViewField
        form={form}
        name="name"
        help={namesake && t('filter.views.replaces')}
        onSubmit={() => save()}
      />
      <ViewField form={form} name="query" onSubmit={() => save()} />
      <ViewAlertsSwitch form={form} untouched={namesake?.alerts} />
      <Button
        variant="bare"
        label={t('filter.views.manage')}
        onPress={() => {
          sheet.onClose();
          navigation.navigate('SavedViews');
        }}
      />
    </Sheet>
  );
}
