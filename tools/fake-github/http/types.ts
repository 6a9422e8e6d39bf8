export type HeaderMap = Record<string, string>;

export interface FakeRequest {
  method: string;
  /** Absolute. */
  url: string;
  headers?: HeaderMap;
  body?: string | null;
  /** How many milliseconds the caller waits for the slow server. */
  timeout?: number;
}

export interface FakeResponse {
  /** 0 when no answer comes; `failure` then says why. */
  status: number;
  /** Names are in lower case. */
  headers: HeaderMap;
  body: string;
  failure?: 'timeout' | 'offline';
}

/** One line of the request log. Faults and hooks see it before it has an answer. */
export interface LoggedRequest {
  /** Its place in the log, from 1. */
  index: number;
  time: number;
  method: string;
  url: string;
  /** Without the host's API prefix: `/user`, `/graphql`. */
  path: string;
  headers: HeaderMap;
  token: string | null;
  operation: string | null;
  query: string | null;
  variables: Record<string, unknown>;
  requestBody: string;
  /** GraphQL points; 0 for REST. */
  points: number;
  /** How long the caller waited; 0 unless the server is slow. */
  ms: number;
  /** It took too long, so the server answered 502 or the caller stopped waiting. */
  cutOff: boolean;
  status: number;
  responseBody: string;
}
