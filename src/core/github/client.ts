import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import pLimit, { type LimitFunction } from 'p-limit';
import { largest } from '../model/collections';
import { parseJson } from '../model/json';
import { LIMITS } from '../model/limits';
import { TrackerError, type ProblemKind } from '../model/problem';
import type { Bases, Bucket } from '../model/server';
import type { Clock } from '../ports';
import { sameAddress, sameOrigin } from './hosts';
import { RateGuard } from './rate';

const TIMEOUT_MS = 20_000;
/** Batches are sized to stay under this. */
export const USUAL_LONGEST_MS = 6000;

export const IP_ALLOW_LIST = /IP allow list/;

export interface ClientOptions {
  bases: Bases;
  token: string;
  now: Clock;
  adapter?: AxiosAdapter;
  /** Shared by the clients that are open on one server, so that a limit which one meets stops them all. */
  rate?: RateGuard;
  /** Likewise, so that they send one request at a time. */
  lock?: LimitFunction;
  signal?: AbortSignal;
  deadline?: number;
}

export interface Reply {
  /** Undefined for 204 and 304. */
  body: unknown;
  status: number;
  header(name: string): string | undefined;
}

type Request = Pick<AxiosRequestConfig, 'method' | 'headers' | 'data'> & {
  url: string;
};

function problemOf({ status, header }: Reply, text: string): ProblemKind {
  if (status >= 500) return 'serverError';
  if (status === 404 || status === 410) return 'notFound';
  if (status === 403 && header('x-github-sso')) return 'sso';
  if (IP_ALLOW_LIST.test(text)) return 'ipAllowList';
  return status < 400 ? 'moved' : 'refused';
}

/** 511 is the status made for login pages, though most answer 200. */
const isLoginPage = (status: number, text: string) =>
  status === 511 || (status < 500 && /^\s*</.test(text));

/** Where redirects led. XMLHttpRequest and Node each have their own place for it. */
function finalUrl({ request }: AxiosResponse) {
  const { responseURL, res } = (request ?? {}) as {
    responseURL?: string;
    res?: { responseUrl?: string };
  };
  return responseURL ?? res?.responseUrl;
}

/** On Android `loaded` stands still, so the text that has arrived is measured too. */
function received({ loaded, event }: AxiosProgressEvent) {
  const { target } = (event ?? {}) as { target?: { responseText?: string } };
  return Math.max(loaded, target?.responseText?.length ?? 0);
}

/** Talks to one server, and turns every failure into a `TrackerError`. */
export class Client {
  readonly bases: Bases;
  readonly rate: RateGuard;
  requests = 0;
  /** Whether the server has given any usable answer. */
  answered = false;
  /** The server's clock at its last usable answer, in whole seconds. A browser hides it, which leaves 0. */
  serverTime = 0;
  /** How long each request took. */
  readonly durations: number[] = [];
  /** Learnt from the first refusal, so that it is asked for only once. */
  lacksClosedBy = false;
  private readonly http: AxiosInstance;
  private readonly lock: LimitFunction;
  private readonly options: Pick<ClientOptions, 'now' | 'signal' | 'deadline'>;

  constructor({
    bases,
    token,
    adapter,
    rate,
    lock,
    ...options
  }: ClientOptions) {
    this.bases = bases;
    this.options = options;
    this.lock = lock ?? pLimit(1);
    this.rate = rate ?? new RateGuard(options.now);
    this.http = axios.create({
      adapter,
      headers: {
        Accept: 'application/vnd.github+json',
        Authorization: `Bearer ${token}`,
      },
      // Node would otherwise keep the token on a redirect to a subdomain.
      sensitiveHeaders: ['Authorization'],
      responseType: 'text',
      transformResponse: [],
      validateStatus: () => true,
      withCredentials: false,
    });
  }

  get(url: string, etag?: string) {
    const headers = etag ? { 'If-None-Match': etag } : {};
    return this.lock(() => this.send({ url, headers }));
  }

  post(url: string, data: object) {
    return this.lock(() => this.send({ url, method: 'POST', data }));
  }

  private async send(request: Request, confirmed = false): Promise<Reply> {
    if (!sameOrigin(request.url, this.bases.apiBase)) {
      throw new TrackerError('moved');
    }
    const bucket = request.url === this.bases.graphBase ? 'graphql' : 'rest';
    const response = await this.exchange(request, bucket);
    const { status, data: text, headers } = response;
    const header = (name: string) => {
      const value: unknown = headers[name];
      return typeof value === 'string' ? value : undefined;
    };
    if (text.length > LIMITS.replyBytes) throw new TrackerError('tooLarge');
    const reply = { status, header, body: parseJson(text) };
    this.rate.read(reply, bucket);
    if (isLoginPage(status, text)) throw new TrackerError('notGitHub');
    // The platform follows redirects, and may drop the token on the way.
    const answeredAt = finalUrl(response) || request.url;
    if (!sameOrigin(answeredAt, request.url)) throw new TrackerError('moved');

    const empty = status === 304 || status === 204;
    if (empty || (status < 300 && reply.body !== undefined)) {
      this.answered = true;
      this.serverTime = Date.parse(header('date') ?? '') || 0;
      return reply;
    }
    if (status < 300) throw new TrackerError('badReply');
    if (status === 429 || (status === 403 && this.rate.isLimit(reply, text))) {
      throw this.rate.limited(bucket);
    }
    if (status < 500 && !sameAddress(answeredAt, request.url)) {
      throw new TrackerError('moved');
    }
    if (status === 401 && !confirmed) {
      const userUrl = `${this.bases.apiBase}/user`;
      if (request.url === userUrl) throw new TrackerError('tokenRejected');
      // A valid token gets a stray 401 now and then.
      await this.send({ url: userUrl });
      return this.send(request, true);
    }
    throw new TrackerError(problemOf(reply, text), `HTTP ${status}`);
  }

  private async exchange(
    request: Request,
    bucket: Bucket,
  ): Promise<AxiosResponse<string>> {
    const { now, signal, deadline = Infinity } = this.options;
    const startedAt = now();
    const timeout = Math.min(TIMEOUT_MS, deadline - startedAt);
    // A request that the deadline cuts off is charged for, and gives nothing.
    const needed = Math.min(largest(this.durations) * 1.25, USUAL_LONGEST_MS);
    if (signal?.aborted || timeout <= needed) throw new TrackerError('stopped');
    if (this.rate.isPaused(bucket)) throw new TrackerError('rateLimited');
    this.requests += 1;
    const download = new AbortController();
    let firstPartAt: number | undefined;
    let cutOff: ProblemKind | undefined;
    const cut = (reason: ProblemKind) => {
      cutOff ??= reason;
      download.abort();
    };
    const abort = () => cut('stopped');
    const tooSlow = timeout < TIMEOUT_MS ? 'stopped' : 'timeout';
    signal?.addEventListener('abort', abort);
    try {
      const response = await this.http.request<string | null>({
        ...request,
        timeout,
        signal: download.signal,
        onDownloadProgress: progress => {
          // XMLHttpRequest has no limit of its own, and would hold all that a server sends.
          if (received(progress) > LIMITS.replyBytes) cut('tooLarge');
          // On iOS and in Node, `timeout` starts over with each part that arrives.
          firstPartAt ??= now();
          if (now() - firstPartAt > timeout) cut(tooSlow);
        },
      });
      return { ...response, data: response.data ?? '' };
    } catch (error) {
      if (cutOff) throw new TrackerError(cutOff);
      if (!axios.isAxiosError(error)) throw new TrackerError('unexpected');
      if (error.code !== 'ECONNABORTED' && error.code !== 'ETIMEDOUT') {
        throw new TrackerError('unreachable');
      }
      throw new TrackerError(tooSlow);
    } finally {
      this.durations.push(now() - startedAt);
      signal?.removeEventListener('abort', abort);
    }
  }
}
