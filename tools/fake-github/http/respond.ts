import { answerGraphql } from '../graphql/endpoint';
import { answerRest } from '../rest/endpoint';
import { CORS_HEADERS } from './cors';
import type { Exchange } from './exchange';
import { faultReply, isNodeFault } from './faults';
import { rateHeaders } from './quota';
import {
  badCredentials,
  badGateway,
  graphqlRateLimited,
  html,
  restRateLimited,
} from './replies';
import { isTooSlow } from './timing';
import type { FakeResponse, HeaderMap } from './types';

function serve(exchange: Exchange): FakeResponse {
  const { github, request, site, token, bucket } = exchange;
  if (site.path === null) {
    return html(404, 'Page not found');
  }
  if (request.token !== null && !token) {
    return badCredentials();
  }
  const isGraphql = bucket.name === 'graphql';
  if (github.rateLimits && bucket.remaining === 0) {
    return isGraphql ? graphqlRateLimited() : restRateLimited();
  }
  const reply = isGraphql ? answerGraphql(exchange) : answerRest(exchange);
  return isTooSlow(exchange) ? badGateway() : reply;
}

/** Headers that GitHub itself adds, and a proxy's page or a refused token's answer lacks. */
function accountHeaders(exchange: Exchange, reply: FakeResponse): HeaderMap {
  const { github, token, bucket } = exchange;
  const isPage = reply.headers['content-type']?.startsWith('text/html');
  if (!token || isPage || reply.status === 401) {
    return {};
  }
  return {
    ...(github.rateLimits && rateHeaders(bucket)),
    ...(token.scopes && { 'x-oauth-scopes': token.scopes.join(', ') }),
  };
}

export function respond(exchange: Exchange): FakeResponse {
  const rule = exchange.rules.find(({ fault }) => !isNodeFault(fault));
  if (rule) {
    rule.hits++;
  }
  if (rule?.fault === 'rateLimited' || rule?.fault === 'graphqlRateLimited') {
    exchange.bucket = { ...exchange.bucket, remaining: 0 };
  }
  const reply = (rule && faultReply(rule.fault)) ?? serve(exchange);
  const { body } = reply;
  return {
    ...reply,
    headers: {
      date: new Date(exchange.github.time()).toUTCString(),
      ...CORS_HEADERS,
      ...accountHeaders(exchange, reply),
      ...reply.headers,
    },
    body: rule?.fault === 'cutOff' ? body.slice(0, body.length / 2) : body,
  };
}
