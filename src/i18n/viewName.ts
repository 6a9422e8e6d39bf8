import { SUPPLIED_VIEWS, type SavedView } from '../core/model/settings/views';
import { t } from '.';

/** A supplied view that has not been renamed follows the language. */
export function viewName({ id, name }: Pick<SavedView, 'id' | 'name'>): string {
  const supplied = SUPPLIED_VIEWS.find(view => view.id === id);
  return supplied && !name ? t(`filter.views.supplied.${supplied.id}`) : name;
}
