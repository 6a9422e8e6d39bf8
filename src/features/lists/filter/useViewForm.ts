import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  LONGEST_QUERY,
  LONGEST_VIEW_NAME,
  type SavedView,
} from '../../../core/model/settings/views';
import { fold } from '../../../core/query';
import { t } from '../../../i18n';
import { viewName } from './wording';

export const viewNamed = (views: readonly SavedView[], name: string) =>
  views.find(view => fold(viewName(view)) === fold(name.trim()));

/** The form behind saving and editing a view. The name may not be that of one of `rivals`. */
export const useViewForm = (
  values: Pick<SavedView, 'name' | 'query'>,
  rivals: readonly SavedView[],
) =>
  useForm({
    values,
    resolver: zodResolver(
      z.object({
        name: z
          .string()
          .trim()
          .min(1, t('filter.views.nameMissing'))
          .max(
            LONGEST_VIEW_NAME,
            t('filter.views.nameTooLong', { limit: LONGEST_VIEW_NAME }),
          )
          .refine(
            name => !viewNamed(rivals, name),
            t('filter.views.nameTaken'),
          ),
        query: z
          .string()
          .trim()
          .max(LONGEST_QUERY, t('filter.tooLong', { limit: LONGEST_QUERY })),
      }),
    ),
  });
