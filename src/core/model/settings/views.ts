import { z } from 'zod';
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

const query = z.string().max(LONGEST_QUERY);

const layout = z.object({
  field: z.literal(SORT_FIELDS),
  ascending: z.boolean(),
  grouping: z.literal(GROUPINGS),
  /** Limits the groups by label to one family, such as `kind/`. */
  family: z.string().optional(),
});
export type Layout = z.infer<typeof layout>;

const savedView = z.object({
  id: z.string(),
  /** Empty for a supplied view that goes by its translated name. */
  name: z.string().max(LONGEST_VIEW_NAME),
  query,
  /** Null to keep the tab's own. */
  layout: layout.nullable(),
  /** Alert when an item enters it. */
  alerts: z.boolean().optional(),
});
export type SavedView = z.infer<typeof savedView>;

const listState = z.object({
  /** What is typed. It narrows the view. */
  query,
  viewId: z.string(),
  layout,
  /** A change to the open view's own layout, which lasts until another view is chosen. */
  viewLayout: layout.nullable(),
  /** Ids of the collapsed groups. */
  collapsed: z.array(z.string()),
});
export type ListState = z.infer<typeof listState>;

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
  savedViews: setting(z.array(savedView), [...SUPPLIED_VIEWS]),
  sectionOrder: setting(z.array(z.literal(SECTIONS)), [...SECTIONS]),
  hiddenSections: setting(z.array(z.literal(SECTIONS)), []),
};
