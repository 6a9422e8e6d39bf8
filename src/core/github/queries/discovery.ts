import type { Query } from '../graph';
import { ciFragment, countsFragment } from './checks';
import { factsFragment, labelFragment } from './repos';
import type {
  ListQuery,
  ListQueryVariables,
  ProbeQuery,
  ProbeQueryVariables,
  SearchQuery,
  SearchQueryVariables,
} from './types.generated';

/** What moves no update time, asked alongside a search or a probe. */
const pollFragment = /* GraphQL */ `
  fragment Poll on Query {
    viewer {
      login
    }
    polled: nodes(ids: $polled) {
      ... on Comment {
        updatedAt
      }
      ... on PullRequest {
        mergeable
        isInMergeQueue
        ...Ci @include(if: $statuses)
      }
    }
    labels: nodes(ids: $labels) {
      ...LabelFields
    }
  }
  ${ciFragment}
  ${countsFragment}
  ${labelFragment}
`;

/** The two kinds are asked apart, because a refusal of one would null the whole repository. */
export const probeQuery: Query<ProbeQuery, ProbeQueryVariables> =
  /* GraphQL */ `
    query Probe(
      $prRepos: [ID!]!
      $issueRepos: [ID!]!
      $polled: [ID!]!
      $labels: [ID!]!
      $statuses: Boolean!
    ) {
      pr: nodes(ids: $prRepos) {
        ... on Repository {
          items: pullRequests(
            first: 1
            orderBy: { field: UPDATED_AT, direction: DESC }
          ) {
            nodes {
              updatedAt
            }
          }
        }
      }
      issue: nodes(ids: $issueRepos) {
        ... on Repository {
          items: issues(
            first: 1
            orderBy: { field: UPDATED_AT, direction: DESC }
          ) {
            nodes {
              updatedAt
            }
          }
        }
      }
      ...Poll
    }
    ${pollFragment}
  `;

export const listQuery: Query<ListQuery, ListQueryVariables> = /* GraphQL */ `
  query List(
    $prRepos: [ID!]!
    $issueRepos: [ID!]!
    $prStates: [PullRequestState!]
    $issueStates: [IssueState!]
    $order: IssueOrderField!
    $first: Int!
    $after: String
  ) {
    pr: nodes(ids: $prRepos) {
      ... on Repository {
        items: pullRequests(
          states: $prStates
          first: $first
          after: $after
          orderBy: { field: $order, direction: DESC }
        ) {
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            id
            number
            closed
            updatedAt
          }
        }
      }
    }
    issue: nodes(ids: $issueRepos) {
      ... on Repository {
        items: issues(
          states: $issueStates
          first: $first
          after: $after
          orderBy: { field: $order, direction: DESC }
        ) {
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            id
            number
            closed
            updatedAt
          }
        }
      }
    }
  }
`;

const singleSearchQuery = /* GraphQL */ `
  query Search(
    $polled: [ID!]!
    $labels: [ID!]!
    $statuses: Boolean!
    $first: Int!
    $query0: String!
    $after0: String
  ) {
    hits0: search(type: ISSUE, query: $query0, first: $first, after: $after0) {
      ...Hits
    }
    ...Poll
  }
  fragment Hits on SearchResultItemConnection {
    issueCount
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      __typename
      ... on Issue {
        id
        number
        closed
        updatedAt
        repository {
          ...Facts
        }
      }
      ... on PullRequest {
        id
        number
        closed
        updatedAt
        repository {
          ...Facts
        }
      }
    }
  }
  ${pollFragment}
  ${factsFragment}
`;

type SearchData = SearchQuery & Record<`hits${number}`, SearchQuery['hits0']>;
type SharedVariables = Omit<SearchQueryVariables, 'query0' | 'after0'>;

/** GraphQL has no loops, so the numbered variables and field are repeated for each search. */
export const searchQuery = (
  count: number,
): Query<SearchData, SharedVariables> =>
  singleSearchQuery.replace(/\$query0:[^)]+|hits0:[^}]+}/g, part =>
    Array.from({ length: count }, (_, index) =>
      part.replaceAll('0', String(index)),
    ).join(' '),
  );
