import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import {
  LONGEST_QUERY,
  LONGEST_VIEW_NAME,
  type SavedView,
} from '../../../core/model/settings/views';
import { filterOf, fold, parse } from '../../../core/query';
import { t } from '../../../i18n';
import { viewName } from '../../../i18n/viewName';
import { faultText } from './wording';

export const viewNamed = (views: readonly SavedView[], name: string) =>
  views.find(view => fold(viewName(view)) === fold(name.trim()));

/** A sync tells whether an item is in a view without reading its stored text. */
export const canAlert = (query: string) =>
  filterOf(parse(query), { now: 0 }).sought.length === 0;

const schemaFor = (rivals: readonly SavedView[]) =>
  v.pipe(
    v.object({
      name: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(t('filter.views.nameMissing')),
        v.maxLength(
          LONGEST_VIEW_NAME,
          t('filter.views.nameTooLong', { limit: LONGEST_VIEW_NAME }),
        ),
        v.check(name => !viewNamed(rivals, name), t('filter.views.nameTaken')),
      ),
      query: v.pipe(
        v.string(),
        v.trim(),
        v.maxLength(
          LONGEST_QUERY,
          t('filter.tooLong', { limit: LONGEST_QUERY }),
        ),
        v.rawCheck(({ dataset, addIssue }) => {
          if (dataset.issues) return;
          const [fault] = filterOf(parse(dataset.value), { now: 0 }).faults;
          if (fault) addIssue({ message: faultText(fault) });
        }),
      ),
      alerts: v.optional(v.boolean()),
    }),
    v.transform(view =>
      canAlert(view.query) ? view : { ...view, alerts: false },
    ),
  );

/** The form behind saving and editing a view. The name may not be that of one of `rivals`. */
export const useViewForm = (
  defaultValues: Pick<SavedView, 'name' | 'query' | 'alerts'>,
  rivals: readonly SavedView[],
) => useForm({ defaultValues, resolver: valibotResolver(schemaFor(rivals)) });
