import { compact } from 'es-toolkit/array';
import { ITEM_STATES, SECTIONS } from '../../../core/model/item';
import type { Layout, SavedView } from '../../../core/model/settings/views';
import { TURNS } from '../../../core/model/turn';
import {
  examplesOf,
  ME,
  unescapeName,
  waitGroup,
  WAITS,
  type Facet,
  type FacetChoice,
  type FacetOption,
  type GroupHeader,
  type QueryFault,
  type Suggestion,
} from '../../../core/query';
import { t } from '../../../i18n';
import { withEmoji } from '../../../shared/item';

export function groupTitle({ by, name, family }: GroupHeader): string {
  const section = SECTIONS.find(known => by === 'section' && known === name);
  const turn = TURNS.find(known => by === 'reason' && known === name);
  const wait = WAITS.find(on => by === 'reason' && waitGroup(on) === name);
  if (section) return t(`filter.sections.${section}`);
  if (turn) return t(`lists.turns.${turn}`);
  if (wait) return t(`filter.waits.${wait}`);
  if (name) return withEmoji(name);
  if (family) return t('filter.family.none', { name: family });
  return t(
    `filter.none.${by === 'label' || by === 'milestone' ? by : 'reason'}`,
  );
}

export const faultText = (fault: QueryFault): string =>
  t(`filter.faults.${fault.kind}`, {
    key: 'key' in fault ? fault.key : '',
    value: 'value' in fault ? fault.value : '',
    examples: fault.kind === 'choice' ? examplesOf(fault.key).join(', ') : '',
  });

function valueText(facet: Facet, value: string): string {
  const state = ITEM_STATES.find(known => facet === 'state' && known === value);
  return state ? t(`filter.states.${state}`) : withEmoji(unescapeName(value));
}

export const optionText = (facet: Facet, { value, name }: FacetOption) =>
  value === ME && name !== ME
    ? t('filter.picker.me', { name })
    : valueText(facet, name);

export const suggestionText = ({ label, count }: Suggestion) =>
  withEmoji(unescapeName(label)) + (count === null ? '' : ` · ${count}`);

export function chipText(
  name: Facet,
  { mode, values, excluded }: FacetChoice,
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

export const layoutText = (layout: Layout) =>
  compact([
    sortText(layout),
    t(`filter.sort.groupings.${layout.grouping}`),
    layout.family,
  ]).join(' · ');

export const viewSummary = ({ query, layout, alerts }: SavedView) =>
  compact([
    query.trim() || t('filter.views.everything'),
    layout && layoutText(layout),
    alerts && t('filter.views.alerting'),
  ]).join(' · ');
