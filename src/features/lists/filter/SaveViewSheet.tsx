import type { ListState, SavedView } from '../../../core/model/settings/views';
import { ALL_VIEW, layoutOf, newViewId, putView } from '../../../core/query';
import { useTranslation } from '../../../i18n';
import { Button, Sheet } from '../../../shared/ui';
import { useSavedViews } from './useSavedViews';
import { useViewForm, viewNamed } from './useViewForm';
import { ViewField } from './ViewField';
import { viewSummary } from './wording';

interface Props {
  visible: boolean;
  onClose: () => void;
  state: ListState;
  onSaved: (view: SavedView) => void;
  onManage: () => void;
}

const BLANK = { name: '', query: '' };

/** Names the current query and layout. The name of an existing view replaces that view. */
export function SaveViewSheet({ state, onSaved, onManage, ...sheet }: Props) {
  const { t } = useTranslation();
  const [views, changeViews] = useSavedViews();
  const form = useViewForm(
    BLANK,
    views.filter(({ id }) => id === ALL_VIEW.id),
  );
  const namesake = viewNamed(
    views.filter(({ id }) => id !== ALL_VIEW.id),
    form.watch('name'),
  );
  const shown = { query: state.query.trim(), layout: layoutOf(state) };

  const save = form.handleSubmit(({ name }) => {
    const view = { ...shown, name, id: namesake?.id ?? newViewId(views) };
    return changeViews(
      latest => putView(latest, view),
      () => {
        sheet.onClose();
        form.reset();
        onSaved(view);
      },
    );
  });

  return (
    <Sheet
      {...sheet}
      title={t('filter.views.add')}
      message={viewSummary(shown)}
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
      <Button
        variant="bare"
        label={t('filter.views.manage')}
        onPress={() => {
          sheet.onClose();
          onManage();
        }}
      />
    </Sheet>
  );
}
