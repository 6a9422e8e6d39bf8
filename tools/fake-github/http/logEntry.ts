import * as v from 'valibot';
import type { FakeRequest, LoggedRequest } from './types';

const graphqlBody = v.object({
  query: v.string(),
  operationName: v.nullish(v.string()),
  variables: v.nullish(v.record(v.string(), v.unknown())),
});

function readGraphql(body: string) {
  try {
    return v.parse(graphqlBody, JSON.parse(body));
  } catch {
    // The GraphQL endpoint answers 400 to a request with no query.
    return undefined;
  }
}

export function logEntry(
  request: FakeRequest,
  place: Pick<LoggedRequest, 'index' | 'time' | 'path'>,
): LoggedRequest {
  const headers = Object.fromEntries(
    Object.entries(request.headers ?? {}).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
  const requestBody = request.body ?? '';
  const call = place.path === '/graphql' ? readGraphql(requestBody) : undefined;
  return {
    ...place,
    method: request.method.toUpperCase(),
    url: request.url,
    headers,
    token: headers.authorization?.replace(/^(bearer|token) /i, '') ?? null,
    operation:
      call?.operationName ?? call?.query.match(/\bquery\s+(\w+)/)?.[1] ?? null,
    query: call?.query ?? null,
    variables: call?.variables ?? {},
    requestBody,
    points: 0,
    ms: 0,
    cutOff: false,
    status: 0,
    responseBody: '',
  };
}
