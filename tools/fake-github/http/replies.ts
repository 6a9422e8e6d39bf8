import type { FakeResponse, HeaderMap } from './types';

export function json(
  status: number,
  value: unknown,
  headers: HeaderMap = {},
): FakeResponse {
  return {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
    body: JSON.stringify(value),
  };
}

export function html(status: number, title: string): FakeResponse {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
  };
}

export function problem(
  status: number,
  message: string,
  headers?: HeaderMap,
): FakeResponse {
  const documentation_url = 'https://docs.github.com/rest';
  return json(
    status,
    { message, documentation_url, status: String(status) },
    headers,
  );
}

export const notFound = () => problem(404, 'Not Found');

export const badGateway = () => html(502, '502 Bad Gateway');

export const noAnswer = (failure: FakeResponse['failure']): FakeResponse => ({
  status: 0,
  headers: {},
  body: '',
  failure,
});

export const badCredentials = () => problem(401, 'Bad credentials');

const RATE_LIMITED = 'API rate limit exceeded for user ID 1.';

export const restRateLimited = () => problem(403, RATE_LIMITED);

export const graphqlRateLimited = () =>
  json(200, { errors: [{ type: 'RATE_LIMITED', message: RATE_LIMITED }] });
