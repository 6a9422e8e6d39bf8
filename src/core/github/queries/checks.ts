import type { Query } from '../graph';
import type { ChecksQuery, ChecksQueryVariables } from './types.generated';

export const countsFragment = /* GraphQL */ `
  fragment Counts on StatusCheckRollupContextConnection {
    checkRunCountsByState {
      state
      count
    }
    statusContextCountsByState {
      state
      count
    }
  }
`;

/**
 * By way of the last commit, because the shortcut on a pull request is newer than some Enterprise servers.
 * One node is asked for to learn whether the token may read checks.
 */
export const ciFragment = /* GraphQL */ `
  fragment Ci on PullRequest {
    commits(last: 1) {
      nodes {
        commit {
          abbreviatedOid
          statusCheckRollup {
            contexts(first: 1) {
              ...Counts
              nodes {
                __typename
              }
            }
          }
        }
      }
    }
  }
`;

export const checkListFragment = /* GraphQL */ `
  fragment CheckList on PullRequest {
    checks: commits(last: 1) {
      nodes {
        commit {
          abbreviatedOid
          checkSuites(last: 50) {
            nodes {
              status
              conclusion
              workflowRun {
                event
              }
            }
          }
          statusCheckRollup {
            contexts(first: 100, after: $checksAfter) {
              ...Counts
              pageInfo {
                hasNextPage
                endCursor
              }
              nodes {
                ...Check
              }
            }
          }
        }
      }
    }
  }
  fragment Check on StatusCheckRollupContext {
    __typename
    ... on StatusContext {
      context
      state
      description
      targetUrl
      createdAt
    }
    ... on CheckRun {
      name
      status
      conclusion
      title
      permalink
      startedAt
      completedAt
      checkSuite {
        app {
          id
        }
        workflowRun {
          event
          workflow {
            name
          }
        }
      }
    }
  }
`;

export const checksQuery: Query<ChecksQuery, ChecksQueryVariables> =
  /* GraphQL */ `
    query Checks($ids: [ID!]!, $checksAfter: String) {
      nodes(ids: $ids) {
        ...CheckList
      }
    }
    ${checkListFragment}
    ${countsFragment}
  `;
