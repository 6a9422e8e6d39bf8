import { ITEM_STATES, SECTIONS } from '../../../core/model/item';
import {
  SUPPLIED_VIEWS,
  type Layout,
  type SavedView,
} from '../../../core/model/settings/views';
import {
  examplesOf,
  type Choice,
  type Facet,
  type Fault,
  type GroupHeader,
} from '../../../core/query';
import { t } from '../../../i18n';
import { withEmoji } from '../../../shared/item';

export function groupTitle({ by, name }: GroupHeader): string {
  const section = SECTIONS.find(known => by === 'section' && known === name);
  if (section) {
    return t(`filter.sections.${section}`);
  }
  return name ? withEmoji(name) : t('filter.noLabel');
}

export const faultText = (fault: Fault): string =>
  t(`filter.faults.${fault.kind}`, {
    key: 'key' in fault ? fault.key : '',
    value: 'value' in fault ? fault.value : '',
    examples: fault.kind === 'choice' ? examplesOf(fault.key).join(', ') : '',
  });

export function valueText(facet: Facet, value: string): string {
  const state = ITEM_STATES.find(known => facet === 'state' && known === value);
  return state ? t(`filter.states.${state}`) : withEmoji(value);
}

export function chipText(
  name: Facet,
  { mode, values, excluded }: Choice,
): string {
  const facet = t(`filter.facets.${name}`);
  const [first] = values;
  const count = values.length + excluded.length;
  if (first === undefined) {
    return facet;
  }
  if (count > 1) {
    return t('filter.chip.many', { facet, count });
  }
  const value = valueText(name, first);
  return t(`filter.chip.${mode === 'none' ? 'notOne' : 'one'}`, {
    facet,
    value,
  });
}

export const sortText = ({ field, ascending }: Layout): string =>
  t('filter.sort.summary', {
    field: t(`filter.sort.fields.${field}`),
    order: t(`filter.sort.orders.${field}.${ascending ? 'up' : 'down'}`),
  });

export function viewName({ id, name }: SavedView): string {
  const supplied = SUPPLIED_VIEWS.find(view => view.id === id);
  return supplied && !name ? t(`filter.views.supplied.${supplied.id}`) : name;
}

export function viewSummary({
  query,
  layout,
}: Pick<SavedView, 'query' | 'layout'>) {
  const arrangement = layout
    ? [sortText(layout), t(`filter.sort.groupings.${layout.grouping}`)]
    : [];
  return [query.trim() || t('filter.views.everything'), ...arrangement].join(
    ' · ',
  );
}
