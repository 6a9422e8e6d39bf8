// A list is made in this order: parse, filter, sort, group.
export { parse } from './parse';
export { filterItems, filterOf, type Filter } from './filter';
export { examplesOf, type QueryFault } from './filter/faults';
export type { FilterContext } from './filter/terms';
export { ME } from './filter/valueTests';
export { TextSearch } from './filter/textSearch';
export { orderedSections, withoutHidden } from './sections';
export { sortedBy } from './sort';
export { createSorter } from './sorter';
export { groupItems, waitGroup, WAITS } from './group';
export { toEntries, type GroupHeader, type ListEntry } from './entries';

// What edits a query.
export { caretAfterEdit } from './edit/caret';
export {
  facetOptions,
  labelOptions,
  type FacetOption,
} from './edit/facetOptions';
export {
  FACETS,
  hasValue,
  readChoice,
  termsBeside,
  toggleValue,
  writeChoice,
  type Facet,
  type FacetChoice,
  type MatchMode,
} from './edit/facets';
export { optionRows, type OptionRow } from './edit/optionRows';
export { withLabel } from './edit/labelTerms';
export { complete, type Suggestion } from './edit/suggestions';
export { tally } from './edit/tally';
export { whileTyping } from './edit/typing';

export { familyOf, wholeFamily } from './families';
export { fold } from './fold';
export { unescapeName } from './wildcards';
export {
  chosenView,
  layoutOf,
  wholeQuery,
  withGroupToggled,
  withLayout,
  withNextView,
  withView,
} from './listState';
export {
  ALL_VIEW,
  newViewId,
  placeView,
  putView,
  removeView,
  shareIn,
  viewsToRestore,
} from './views';
