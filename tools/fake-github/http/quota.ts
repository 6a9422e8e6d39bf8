import type { HeaderMap } from './types';

export type BucketName = 'core' | 'graphql';

export const HOURLY_LIMIT = 5000;
const HOUR = 3_600_000;

export interface Bucket {
  name: BucketName;
  remaining: number;
  resetAt: number;
}

/** Primary rate limits, one for each user and bucket. */
export class Quotas {
  private readonly buckets = new Map<string, Bucket>();

  bucket(login: string, name: BucketName, time: number): Bucket {
    const key = `${name} ${login}`;
    let bucket = this.buckets.get(key);
    if (!bucket || bucket.resetAt <= time) {
      bucket = { name, remaining: HOURLY_LIMIT, resetAt: time + HOUR };
      this.buckets.set(key, bucket);
    }
    return bucket;
  }
}

export function spend(bucket: Bucket, amount: number): void {
  bucket.remaining = Math.max(0, bucket.remaining - amount);
}

export function rateHeaders({ name, remaining, resetAt }: Bucket): HeaderMap {
  return {
    'x-ratelimit-limit': String(HOURLY_LIMIT),
    'x-ratelimit-remaining': String(remaining),
    'x-ratelimit-used': String(HOURLY_LIMIT - remaining),
    'x-ratelimit-reset': String(Math.ceil(resetAt / 1000)),
    'x-ratelimit-resource': name,
  };
}
