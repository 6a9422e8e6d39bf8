import type { Query } from '../graph';
import { ciFragment } from './checks';
import type {
  CensusQuery,
  CensusQueryVariables,
  FindRepoQuery,
  FindRepoQueryVariables,
  ListQuery,
  ListQueryVariables,
  ProbeQuery,
  ProbeQueryVariables,
} from './types.generated';

export const probeQuery: Query<ProbeQuery, ProbeQueryVariables> =
  /* GraphQL */ `
    query Probe($repos: [ID!]!, $pulls: [ID!]!, $statuses: Boolean!) {
      viewer {
        login
      }
      repos: nodes(ids: $repos) {
        ... on Repository {
          pr: pullRequests(
            first: 1
            orderBy: { field: UPDATED_AT, direction: DESC }
          ) {
            nodes {
              updatedAt
            }
          }
          issue: issues(
            first: 1
            orderBy: { field: UPDATED_AT, direction: DESC }
          ) {
            nodes {
              updatedAt
            }
          }
        }
      }
      pulls: nodes(ids: $pulls) {
        ... on PullRequest {
          mergeable
          ...Ci @include(if: $statuses)
        }
      }
    }
    ${ciFragment}
  `;

export const listQuery: Query<ListQuery, ListQueryVariables> = /* GraphQL */ `
  query List(
    $prRepos: [ID!]!
    $issueRepos: [ID!]!
    $prStates: [PullRequestState!]
    $issueStates: [IssueState!]
    $first: Int!
    $after: String
  ) {
    pr: nodes(ids: $prRepos) {
      ... on Repository {
        items: pullRequests(
          states: $prStates
          first: $first
          after: $after
          orderBy: { field: UPDATED_AT, direction: DESC }
        ) {
          totalCount
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            id
            number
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
          orderBy: { field: UPDATED_AT, direction: DESC }
        ) {
          totalCount
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            id
            number
            updatedAt
          }
        }
      }
    }
  }
`;

const factsFragment = /* GraphQL */ `
  fragment Facts on Repository {
    id
    fullName: nameWithOwner
    isFork
    isArchived
  }
`;

export const censusQuery: Query<CensusQuery, CensusQueryVariables> =
  /* GraphQL */ `
    query Census($ids: [ID!]!, $labels: Boolean!, $after: String) {
      nodes(ids: $ids) {
        ... on Repository {
          ...Facts
          pr: pullRequests(states: OPEN, first: 1) {
            totalCount
          }
          issue: issues(states: OPEN, first: 1) {
            totalCount
          }
          labels(first: 100, after: $after) @include(if: $labels) {
            pageInfo {
              hasNextPage
              endCursor
            }
            nodes {
              id
              name
              color
              description
            }
          }
        }
      }
    }
    ${factsFragment}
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
