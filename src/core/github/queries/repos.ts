import type { Query } from '../graph';
import type {
  ExistQuery,
  ExistQueryVariables,
  FindRepoQuery,
  FindRepoQueryVariables,
  ReposQuery,
  ReposQueryVariables,
} from './types.generated';

export const factsFragment = /* GraphQL */ `
  fragment Facts on Repository {
    id
    databaseId
    fullName: nameWithOwner
    isFork
    isArchived
  }
`;

export const labelFragment = /* GraphQL */ `
  fragment LabelFields on Label {
    id
    name
    color
    description
  }
`;

export const reposQuery: Query<ReposQuery, ReposQueryVariables> =
  /* GraphQL */ `
    query Repos(
      $ids: [ID!]!
      $prRepos: [ID!]!
      $issueRepos: [ID!]!
      $labels: Boolean!
      $after: String
    ) {
      nodes(ids: $ids) {
        ... on Repository {
          ...Facts
          labels(first: 100, after: $after) @include(if: $labels) {
            pageInfo {
              hasNextPage
              endCursor
            }
            nodes {
              ...LabelFields
            }
          }
        }
      }
      pr: nodes(ids: $prRepos) {
        ... on Repository {
          items: pullRequests(states: OPEN, first: 1) {
            totalCount
          }
        }
      }
      issue: nodes(ids: $issueRepos) {
        ... on Repository {
          items: issues(states: OPEN, first: 1) {
            totalCount
          }
        }
      }
    }
    ${factsFragment}
    ${labelFragment}
  `;

export const findRepoQuery: Query<FindRepoQuery, FindRepoQueryVariables> =
  /* GraphQL */ `
    query FindRepo($owner: String!, $name: String!) {
      repository(owner: $owner, name: $name) {
        ...Facts
      }
    }
    ${factsFragment}
  `;

/** A field takes 100 ids, so five of them make one request do the work of five. */
export const existQuery: Query<ExistQuery, ExistQueryVariables> =
  /* GraphQL */ `
    query Exist($a: [ID!]!, $b: [ID!]!, $c: [ID!]!, $d: [ID!]!, $e: [ID!]!) {
      a: nodes(ids: $a) {
        ...Existence
      }
      b: nodes(ids: $b) {
        ...Existence
      }
      c: nodes(ids: $c) {
        ...Existence
      }
      d: nodes(ids: $d) {
        ...Existence
      }
      e: nodes(ids: $e) {
        ...Existence
      }
    }
    fragment Existence on Node {
      id
      ... on Minimizable {
        isMinimized
      }
    }
  `;
