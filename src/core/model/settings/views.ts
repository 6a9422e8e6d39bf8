import * as v from 'valibot';
import { SECTIONS } from '../item';
import { setting } from './setting';

export const LONGEST_QUERY = 1000;
export const LONGEST_VIEW_NAME = 40;

export const SORT_FIELDS = [
  'updated',
  'created',
  'waiting',
  'title',
  'unread',
  'comments',
  'size',
  'number',
  'repo',
  'ci',
] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export const GROUPINGS = [
  'section',
  'reason',
  'repo',
  'label',
  'author',
  'milestone',
  'none',
] as const;
export type Grouping = (typeof GROUPINGS)[number];

const query = v.pipe(v.string(), v.maxLength(LONGEST_QUERY));

const layout = v.object({
  field: v.picklist(SORT_FIELDS),
  ascending: v.boolean(),
  grouping: v.picklist(GROUPINGS),
  /** Limits the groups by label to one family, such as `kind/`. */
  family: v.optional(v.string()),
});
export type Layout = v.InferOutput<typeof layout>;

const savedView = v.object({
  id: v.string(),
  /** Empty for a supplied view that goes by its translated name. */
  name: v.pipe(v.string(), v.maxLength(LONGEST_VIEW_NAME)),
  query,
  /** Null to keep the tab's own. */
  layout: v.nullable(layout),
  /** Alert when an item enters it. */
  alerts: v.optional(v.boolean()),
});
export type SavedView = v.InferOutput<typeof savedView>;

const listState = v.object({
  /** What is typed. It narrows the view. */
  query,
  viewId: v.string(),
  layout,
  /** A change to the open view's own layout, which lasts until another view is chosen. */
  viewLayout: v.nullable(layout),
  /** Ids of the collapsed groups. */
  collapsed: v.array(v.string()),
});
export type ListState = v.InferOutput<typeof listState>;

const byReason = {
  field: 'waiting',
  ascending: false,
  grouping: 'reason',
} as const;

export const SUPPLIED_VIEWS = [
  { id: 'all', name: '', query: '', layout: null },
  { id: 'myTurn', name: '', query: 'is:my-turn', layout: byReason },
  { id: 'waiting', name: '', query: 'is:waiting', layout: byReason },
  { id: 'unread', name: '', query: 'is:unread', layout: null },
] as const;

const list = setting(listState, {
  query: '',
  viewId: 'all',
  layout: { field: 'updated', ascending: false, grouping: 'section' },
  viewLayout: null,
  collapsed: [],
});

export const viewSettings = {
  prList: list,
  issueList: list,
  savedViews: setting(v.array(savedView), [...SUPPLIED_VIEWS]),
  sectionOrder: setting(v.array(v.picklist(SECTIONS)), [...SECTIONS]),
  hiddenSections: setting(v.array(v.picklist(SECTIONS)), []),
};
