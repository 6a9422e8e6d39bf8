export type ProblemKind =
  | 'unreachable'
  | 'timeout'
  /** Something answered, but not GitHub's API: a login page or a proxy. */
  | 'notGitHub'
  | 'tokenRejected'
  | 'tokenMissing'
  | 'keychain'
  | 'rateLimited'
  | 'refused'
  | 'pullsRefused'
  | 'issuesRefused'
  | 'sso'
  | 'ipAllowList'
  | 'notFound'
  | 'moved'
  | 'serverError'
  | 'badReply'
  | 'tooLarge'
  | 'itemTooLarge'
  | 'tooManyItems'
  | 'itemsUnreadable'
  | 'storage'
  | 'duplicateAccount'
  | 'badRepositoryName'
  | 'badValue'
  | 'stopped'
  | 'unexpected';

/** The ways in which GitHub keeps something from a valid token. */
export const REFUSALS: ProblemKind[] = [
  'refused',
  'notFound',
  'sso',
  'ipAllowList',
];

export interface Problem {
  kind: ProblemKind;
  /** Device time at which it first occurred. */
  since: number;
}

/** The core's one error. It never wraps a request, because that would hold the token. */
export class TrackerError extends Error {
  readonly kind: ProblemKind;

  constructor(kind: ProblemKind, detail?: string) {
    super(detail ? `${kind}: ${detail}` : kind);
    this.name = 'TrackerError';
    this.kind = kind;
  }
}

export const kindOf = (error: unknown): ProblemKind =>
  error instanceof TrackerError ? error.kind : 'unexpected';

/** For a `catch`: gives undefined for these problems, and throws any other. */
export const ignoring =
  (...kinds: ProblemKind[]) =>
  (error: unknown) => {
    if (!kinds.includes(kindOf(error))) throw error;
    return undefined;
  };

/** Keeps the age of a problem that goes on. */
export const ongoing = (
  previous: Problem | null | undefined,
  kind: ProblemKind,
  now: number,
): Problem => (previous?.kind === kind ? previous : { kind, since: now });
