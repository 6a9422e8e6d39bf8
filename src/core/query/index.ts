export type { Fault } from './clauses';
export {
  FACETS,
  facetOptions,
  hasValue,
  readChoice,
  toggleValue,
  writeChoice,
  type Choice,
  type Facet,
  type FacetOption,
  type MatchMode,
} from './facets';
export { examplesOf } from './filters';
export { Finder, type Scope } from './finder';
export { fold } from './fold';
export { arrange, type GroupHeader, type ListEntry } from './arrange';
export type { Slices } from './slices';
export { sortedBy } from './sorts';
export { caretAfterEdit, type Suggestion } from './suggestions';
export type { Reading } from './textSearch';
export {
  ALL_VIEW,
  currentView,
  labelFilterPatch,
  layoutOf,
  listKey,
  missingViews,
  newViewId,
  placeView,
  putView,
  removeView,
  withGroupToggled,
  withLayout,
  withView,
} from './views';
