import type { Exchange } from '../http/exchange';
import type { Token } from '../http/tokens';
import type { Cost } from './cost';
import type { Spoiler } from './spoiler';

export interface IssueFilters {
  since?: string | null;
  createdBy?: string | null;
  assignee?: string | null;
  mentioned?: string | null;
  states?: string[] | null;
  labels?: string[] | null;
}

/** Every argument that the fake understands; the schema says which field takes which. */
export interface Args {
  first?: number | null;
  last?: number | null;
  after?: string | null;
  before?: string | null;
  id?: string;
  ids?: string[];
  type?: string;
  query?: string;
  owner?: string;
  name?: string;
  number?: number;
  size?: number;
  author?: string | null;
  since?: string | null;
  states?: string[] | null;
  labels?: string[] | null;
  itemTypes?: string[] | null;
  includeClosedPrs?: boolean;
  orderBy?: { field: string; direction: 'ASC' | 'DESC' } | null;
  filterBy?: IssueFilters | null;
}

export interface Context extends Exchange {
  token: Token;
  cost: Cost;
  spoiler: Spoiler;
  emptyTimelines: boolean;
}

/** The fields of one GraphQL type, read from a `Source`. */
export type Fields<Source> = Record<
  string,
  (source: Source, args: Args, context: Context) => unknown
>;
