import { Work } from './graphql/work';
import { answerAvatar } from './http/avatars';
import { PREFLIGHT } from './http/cors';
import { FaultRule, type Fault, type FaultOptions } from './http/faults';
import { logEntry } from './http/logEntry';
import { Quotas, type Bucket, type BucketName } from './http/quota';
import { noAnswer } from './http/replies';
import { respond } from './http/respond';
import { siteOf } from './http/site';
import { isTooSlow, replyTime } from './http/timing';
import type { Token } from './http/tokens';
import type { FakeRequest, FakeResponse, LoggedRequest } from './http/types';
import { World, type WorldOptions } from './world/world';

/** How long a caller that sets no time-out waits. */
const DEFAULT_TIMEOUT = 60_000;

export interface FakeGitHubOptions extends WorldOptions {
  /** The login of the first token; `me` unless given. */
  login?: string;
  /** The first token, which has the `repo` scope; `ghp_fake` unless given. */
  token?: string;
  /** Enterprise Server 3.15: no `closedByPullRequestsReferences`. */
  oldSchema?: boolean;
  /** False for a server with no limits, and so no rate headers. */
  rateLimits?: boolean;
  /** GraphQL gives avatars as `data:` addresses, for a host that does not resolve. */
  inlineAvatars?: boolean;
  /** Makes it the slow server. Called with each reply's time, to let that much pass. */
  slow?: (milliseconds: number) => unknown;
}

/** A world that answers requests as GitHub does. */
export class FakeGitHub extends World {
  readonly login: string;
  readonly token: string;
  oldSchema: boolean;
  rateLimits: boolean;
  readonly inlineAvatars: boolean;
  /** How many of a search's matches can be paged through. */
  searchCap = 1000;
  /** A query that holds a search is `FORBIDDEN` as a whole. */
  searchRefused = false;
  /** What a search does with hits in `ssoHidden` repositories. */
  ssoSearchHits: 'forbidden' | 'dropped' = 'forbidden';
  /** `requestedReviewer` is null where it is a team. */
  nullTeamReviewers = false;
  /** `submittedAt` is null on submitted reviews too. */
  nullSubmittedAt = false;
  /** REST gives node ids in their legacy form. */
  legacyRestIds = false;
  /** A query for more pull requests by id than this gets a 502. */
  maxPullsById = Infinity;
  /** In an answer with more timelines than this, all of them are empty. */
  maxTimelines = Infinity;
  slow: FakeGitHubOptions['slow'];
  /** Every API request since `clearLog`. Preflights and avatars are left out. */
  requests: LoggedRequest[] = [];
  /** Awaited before each API request is answered. */
  beforeRequest?: (request: LoggedRequest) => unknown;
  private readonly tokens = new Map<string, Token>();
  private readonly quotas = new Quotas();
  private rules: FaultRule[] = [];
  private readonly lateChanges = new Map<() => unknown, number>();

  constructor(options: FakeGitHubOptions = {}) {
    super(options);
    this.login = options.login ?? 'me';
    this.token = this.addToken(options.token ?? 'ghp_fake');
    this.slow = options.slow;
    this.oldSchema = options.oldSchema ?? false;
    this.rateLimits = options.rateLimits ?? true;
    this.inlineAvatars = options.inlineAvatars ?? false;
  }

  /** Adds or replaces a token, and gives its value back. */
  addToken(value: string, options: Partial<Omit<Token, 'value'>> = {}): string {
    this.tokens.set(value, {
      value,
      login: this.login,
      scopes: ['repo'],
      checks: 'readable',
      watchList: true,
      teams: true,
      issues: true,
      ...options,
    });
    return value;
  }

  revokeToken(value = this.token): void {
    this.tokens.delete(value);
  }

  /** The live bucket: assign to its `remaining` or `resetAt`. */
  quota(name: BucketName, login = this.login): Bucket {
    return this.quotas.bucket(login, name, this.time());
  }

  fail(fault: Fault, options: FaultOptions = {}): FaultRule {
    const rule = new FaultRule(fault, options);
    this.rules.push(rule);
    return rule;
  }

  failAlways(fault: Fault, options: FaultOptions = {}): FaultRule {
    return this.fail(fault, { ...options, times: Infinity });
  }

  clearFaults(): void {
    this.rules = [];
  }

  /** A change that is dated now, but that no request sees for `milliseconds`, as on a replica that lags. */
  showLate(milliseconds: number, change: () => unknown): void {
    const time = this.now();
    this.lateChanges.set(() => this.at(time, change), time + milliseconds);
  }

  /** Empties the log and gives what it added up to. */
  clearLog(): { requests: number; points: number } {
    const { usage } = this;
    this.requests = [];
    return usage;
  }

  get usage(): { requests: number; points: number } {
    const points = this.requests.reduce((sum, entry) => sum + entry.points, 0);
    return { requests: this.requests.length, points };
  }

  /** Rejects only when the fake itself falls short, as on a field that it lacks. */
  async handle(incoming: FakeRequest): Promise<FakeResponse> {
    const url = new URL(incoming.url);
    const unlogged =
      incoming.method.toUpperCase() === 'OPTIONS'
        ? PREFLIGHT
        : answerAvatar(url);
    if (unlogged) {
      return unlogged;
    }
    const site = siteOf(url);
    const request = logEntry(incoming, {
      index: this.requests.length + 1,
      time: this.now(),
      path: site.path ?? url.pathname,
    });
    this.requests.push(request);
    await this.beforeRequest?.(request);

    for (const [apply, dueAt] of this.lateChanges) {
      if (dueAt <= this.now()) {
        this.lateChanges.delete(apply);
        apply();
      }
    }
    this.rules = this.rules.filter(rule => rule.active);
    const token = this.tokens.get(request.token ?? '');
    const bucketName = site.path === '/graphql' ? 'graphql' : 'core';
    const exchange = {
      github: this,
      request,
      site,
      token,
      bucket: this.quota(bucketName, token?.login ?? ''),
      rules: this.rules.filter(rule => rule.offer(request)),
      work: new Work(),
    };
    let response = respond(exchange);
    request.cutOff = isTooSlow(exchange);
    if (this.slow) {
      const needed = replyTime(exchange, response);
      request.ms = Math.min(needed, incoming.timeout || DEFAULT_TIMEOUT);
      if (request.ms < needed) {
        request.cutOff = true;
        response = noAnswer('timeout');
      }
      await this.slow(request.ms);
    }
    request.status = response.status;
    request.responseBody = response.body;
    return response;
  }
}
