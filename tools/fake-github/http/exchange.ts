import type { FakeGitHub } from '../fakeGitHub';
import type { Work } from '../graphql/work';
import type { FaultRule } from './faults';
import type { Bucket } from './quota';
import type { Site } from './site';
import type { Token } from './tokens';
import type { LoggedRequest } from './types';

/** All that is known while one request is being answered. */
export interface Exchange {
  github: FakeGitHub;
  request: LoggedRequest;
  site: Site;
  token: Token | undefined;
  bucket: Bucket;
  /** The faults that match this request. */
  rules: FaultRule[];
  work: Work;
}
