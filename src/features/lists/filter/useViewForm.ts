import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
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
  z
    .object({
      name: z
        .string()
        .trim()
        .min(1, t('filter.views.nameMissing'))
        .max(
          LONGEST_VIEW_NAME,
          t('filter.views.nameTooLong', { limit: LONGEST_VIEW_NAME }),
        )
        .refine(name => !viewNamed(rivals, name), t('filter.views.nameTaken')),
      query: z
        .string()
        .trim()
        .max(LONGEST_QUERY, {
          error: t('filter.tooLong', { limit: LONGEST_QUERY }),
          abort: true,
        })
        .superRefine((query, context) => {
          const [fault] = filterOf(parse(query), { now: 0 }).faults;
          if (fault) context.addIssue(faultText(fault));
        }),
      alerts: z.boolean().optional(),
    })
    .transform(view =>
      canAlert(view.query) ? view : { ...view, alerts: false },
    );

/** The form behind saving and editing a view. The name may not be that of one of `rivals`. */
export const useViewForm = (
  defaultValues: Pick<SavedView, 'name' | 'query' | 'alerts'>,
  rivals: readonly SavedView[],
) => useForm({ defaultValues, resolver: zodResolver(schemaFor(rivals)) });
