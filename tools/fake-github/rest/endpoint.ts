import type { Exchange } from '../http/exchange';
import { spend } from '../http/quota';
import { json, notFound, problem } from '../http/replies';
import { canSee, SSO_MESSAGE, TOKEN_REFUSED } from '../http/tokens';
import type { FakeResponse, HeaderMap } from '../http/types';
import { iso, sha1 } from '../world/ids';
import type { Repo } from '../world/repo';
import { repoBody, userBody } from './bodies';

function linkHeader(address: URL, page: number, last: number): HeaderMap {
  const relations = {
    ...(page > 1 && { prev: page - 1 }),
    ...(page < last && { next: page + 1, last }),
    ...(page > 1 && { first: 1 }),
  };
  const link = Object.entries(relations).map(([relation, target]) => {
    address.searchParams.set('page', String(target));
    return `<${address.href}>; rel="${relation}"`;
  });
  return link.length > 0 ? { link: link.join(', ') } : {};
}

function watchList({ github, request, site, token }: Exchange): FakeResponse {
  if (!token?.watchList) {
    return problem(403, TOKEN_REFUSED);
  }
  const address = new URL(request.url);
  const size = Math.min(
    Number(address.searchParams.get('per_page')) || 30,
    100,
  );
  const page = Number(address.searchParams.get('page')) || 1;
  const watched = github.repos.filter(
    repo => repo.watched && canSee(token, repo),
  );
  const listed = watched.filter(repo => !repo.ssoHidden);
  const hidden = Array.from(
    new Set(watched.filter(repo => repo.ssoHidden).map(repo => repo.ownerId)),
  );
  const rows = listed.slice((page - 1) * size, page * size);
  return json(
    200,
    rows.map(repo => repoBody(site, repo)),
    {
      ...linkHeader(address, page, Math.ceil(listed.length / size)),
      ...(hidden.length > 0 && {
        'x-github-sso': `partial-results; organizations=${hidden.join(',')}`,
      }),
    },
  );
}

function repository({ site, token }: Exchange, repo?: Repo): FakeResponse {
  if (!repo || !canSee(token, repo)) {
    return notFound();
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
  return json(200, repoBody(site, repo));
}

function route(exchange: Exchange): FakeResponse {
  const { github, request, site, token } = exchange;
  if (request.method !== 'GET') {
    return notFound();
  }
  if (request.path === '/user' || request.path === '/user/subscriptions') {
    if (!token) {
      return problem(401, 'Requires authentication');
    }
    return request.path === '/user'
      ? json(200, userBody(site, token.login))
      : watchList(exchange);
  }
  const serial = Number(/^\/repositories\/(\d+)$/.exec(request.path)?.[1]);
  const name = /^\/repos\/([^/]+\/[^/]+)$/.exec(request.path)?.[1];
  if (!name) {
    return repository(
      exchange,
      github.repos.find(repo => repo.serial === serial),
    );
  }
  const repo = github.findRepo(name);
  const moved = repo && repo.fullName.toLowerCase() !== name.toLowerCase();
  if (moved && canSee(token, repo)) {
    const url = `${site.api}/repositories/${repo.serial}`;
    return json(301, { message: 'Moved Permanently', url }, { location: url });
  }
  return repository(exchange, repo);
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
