import type { Exchange } from '../http/exchange';
import { spend } from '../http/quota';
import { json, notFound, problem } from '../http/replies';
import {
  allowListRefusal,
  canSee,
  SSO_MESSAGE,
  TOKEN_REFUSED,
} from '../http/tokens';
import type { FakeResponse } from '../http/types';
import { iso, sha1 } from '../world/ids';
import { repoBody, userBody } from './bodies';
import { listIssues } from './issues';
import { pageOf } from './page';
import { listTeams, requestedReviewers } from './teams';

const REPO_PATH =
  /^\/(?:repos\/([^/]+\/[^/]+)|repositories\/(\d+))(\/issues|\/pulls\/(\d+)\/requested_reviewers)?$/;

function watchList(exchange: Exchange): FakeResponse {
  const { github, request, token } = exchange;
  if (!token?.watchList) {
    return problem(403, TOKEN_REFUSED);
  }
  const watched = github.repos.filter(
    repo => repo.watched && canSee(token, repo),
  );
  const listed = watched.filter(repo => !repo.ssoHidden);
  const reply = pageOf(request.url, listed, repo => repoBody(exchange, repo));
  const hidden = new Set(
    watched.filter(repo => repo.ssoHidden).map(repo => repo.ownerId),
  );
  if (hidden.size > 0) {
    reply.headers['x-github-sso'] =
      `partial-results; organizations=${Array.from(hidden).join(',')}`;
  }
  return reply;
}

function repository(exchange: Exchange): FakeResponse {
  const { github, request, site, token } = exchange;
  const [, name, serial, rest = '', number] =
    REPO_PATH.exec(request.path) ?? [];
  const repo = name
    ? github.findRepo(name)
    : github.repos.find(known => known.serial === Number(serial));
  if (!repo || !canSee(token, repo)) {
    return notFound();
  }
  if (name && name.toLowerCase() !== repo.fullName.toLowerCase()) {
    const { search } = new URL(request.url);
    const url = `${site.api}/repositories/${repo.serial}${rest}${search}`;
    return json(301, { message: 'Moved Permanently', url }, { location: url });
  }
  if (repo.blocked) {
    return json(451, {
      message: 'Repository access blocked',
      block: { reason: 'dmca', created_at: iso(repo.createdAt) },
    });
  }
  if (repo.ssoHidden) {
    return problem(403, SSO_MESSAGE, {
      'x-github-sso': `required; url=${site.web}/orgs/${repo.owner}/sso?authorization_request=A1`,
    });
  }
  const refusal = allowListRefusal(repo);
  if (refusal) {
    return problem(403, refusal);
  }
  if (number) {
    return requestedReviewers(exchange, repo, Number(number));
  }
  return rest
    ? listIssues(exchange, repo)
    : json(200, repoBody(exchange, repo));
}

function route(exchange: Exchange): FakeResponse {
  const { request, site, token } = exchange;
  if (request.method !== 'GET') {
    return notFound();
  }
  if (!/^\/user(\/subscriptions|\/teams)?$/.test(request.path)) {
    return repository(exchange);
  }
  if (!token) {
    return problem(401, 'Requires authentication');
  }
  if (request.path === '/user/teams') {
    return listTeams(exchange);
  }
  return request.path === '/user'
    ? json(200, userBody(site, token.login))
    : watchList(exchange);
}

export function answerRest(exchange: Exchange): FakeResponse {
  const { request, bucket } = exchange;
  const reply = route(exchange);
  if (reply.status === 200) {
    const etag = `W/"${sha1(`${request.token} ${request.url} ${reply.body}`)}"`;
    const caching = { etag, 'cache-control': 'private, max-age=60' };
    if (request.headers['if-none-match'] === etag) {
      return { status: 304, headers: caching, body: '' };
    }
    Object.assign(reply.headers, caching);
  }
  spend(bucket, 1);
  return reply;
}
