export { FilterBar } from './FilterBar';
export { useListView, type ListView } from './useListView';
export { groupTitle } from './wording';
